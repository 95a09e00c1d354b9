import pino, { type DestinationStream, type Logger } from 'pino';

export type Log = Logger;

interface LoggedError {
  type: string;
  code?: unknown;
  at?: string;
  cause?: LoggedError;
}

/** Messages are dropped whole: libraries put bound values, prompts and addresses in them. */
function withoutMessage(error: unknown): LoggedError {
  if (!(error instanceof Error)) return { type: typeof error };
  const { stack = '', message, cause } = error;
  const messageStart = stack.indexOf(message);
  return {
    type: error.constructor.name,
    code: 'code' in error ? error.code : undefined,
    at: messageStart < 0 ? undefined : stack.slice(messageStart + message.length).trim(),
    cause: cause ? withoutMessage(cause) : undefined,
  };
}

/** Log errors as `log.error({ error }, 'what failed')`. */
export function createLog(level: string, destination: DestinationStream = process.stderr): Log {
  return pino({ level, base: undefined, serializers: { error: withoutMessage } }, destination);
}
