import { existsSync, readFileSync } from 'node:fs';
import { npm } from './npm.mjs';

const packagesIn = (lockfile) =>
  existsSync(lockfile) ? JSON.parse(readFileSync(lockfile, 'utf8')).packages : {};

export function installMissingPackages() {
  const installed = packagesIn('node_modules/.package-lock.json');
  const complete = Object.entries(packagesIn('package-lock.json'))
    .filter(([path, { optional }]) => path.includes('node_modules') && !optional)
    .every(([path, { version }]) => installed[path]?.version === version);
  if (complete) return;
  console.error('Installing packages…');
  npm('ci --include=dev --ignore-scripts --no-audit --no-fund');
}
