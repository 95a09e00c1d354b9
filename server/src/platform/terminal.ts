/** A cause that the operator can fix. It is printed as one line, with no stack. */
export class OperatorError extends Error {}

/** Words for the person who runs the server, apart from the log. */
export function tell(line: string): void {
  process.stdout.write(`${line}\n`);
}

export async function runCommand(command: () => Promise<void>): Promise<void> {
  // A closed pipe or terminal loses what is printed, and must not end the work.
  for (const output of [process.stdout, process.stderr]) output.on('error', () => undefined);
  try {
    await command();
  } catch (error) {
    const { code, message } = error as NodeJS.ErrnoException;
    if (!(error instanceof OperatorError || String(code).startsWith('ERR_PARSE_ARGS'))) throw error;
    process.stderr.write(`${message}\n`);
    process.exit(1);
  }
}

export function closeOnSignal(server: { close(): Promise<void> }): void {
  let closing: Promise<void> | undefined;
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => {
      closing ??= server.close().then(() => process.exit(0));
    });
  }
}
