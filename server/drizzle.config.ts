import { defineConfig } from 'drizzle-kit';
import { CASING } from './src/platform/database/database';

export default defineConfig({
  dialect: 'postgresql',
  schema: './src/**/tables.ts',
  out: './migrations',
  casing: CASING,
});
