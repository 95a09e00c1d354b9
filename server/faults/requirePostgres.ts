import { runCommand } from '../src/platform/terminal';
import { findPostgres } from '../src/testing/localPostgres';

/** Without PostgreSQL the run ends at once, with one line and not with dozens of failures. */
export function setup(): Promise<void> {
  return runCommand(async () => void findPostgres());
}
