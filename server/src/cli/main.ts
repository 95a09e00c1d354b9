#!/usr/bin/env node
import { backup, restore } from './commands/backup';
import { serve } from './commands/serve';
import { sql } from './commands/sql';
import { OperatorError, runCommand, tell } from '../platform/terminal';

interface Command {
  usage: string;
  run(args: string[]): Promise<void>;
}

const COMMANDS = new Map<string, Command>([
  ['serve', { run: serve, usage: '[--lan]: serve the app and its API (the default)' }],
  ['backup', { run: backup, usage: '<file>: save the whole database to a new file' }],
  ['restore', { run: restore, usage: '<file>: load a backup into an empty database' }],
  ['sql', { run: sql, usage: '"<statement>": run one SQL statement on the database' }],
]);

await runCommand(async () => {
  const args = process.argv.slice(2);
  if (args.includes('--help') || args.includes('-h')) {
    return COMMANDS.forEach(({ usage }, name) => tell(`couple-verdict ${name} ${usage}`));
  }
  const [name = 'serve', ...rest] = args[0]?.startsWith('-') ? ['serve', ...args] : args;
  const command = COMMANDS.get(name);
  if (!command) throw new OperatorError(`There is no command "${name}". Try --help.`);
  await command.run(rest);
});
