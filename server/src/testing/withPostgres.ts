// Runs the command in its arguments with TEST_DATABASE_URL set to a throwaway PostgreSQL.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { runCommand } from '../platform/terminal';
import { startLocalPostgres } from './localPostgres';

await runCommand(async () => {
  const [command = '', ...commandArguments] = process.argv.slice(2);
  // Test files run side by side, each with its own pools.
  const postgres = await startLocalPostgres({ fsync: 'off', max_connections: 500 });
  try {
    const child = spawn(command, commandArguments, {
      stdio: 'inherit',
      env: { ...process.env, TEST_DATABASE_URL: postgres.url },
    });
    await once(child, 'exit');
    process.exitCode = child.exitCode ?? 1;
  } finally {
    await postgres.close();
  }
});
