import {
  errorReplySchema,
  type ErrorCode,
  type ErrorReply,
  type SafetyNotice,
} from '@couple-verdict/contract';
import { AxiosError, isAxiosError } from 'axios';

/** The server's codes, and the two ways in which it gives no answer. */
export type FailureCode = ErrorCode | 'unreachable' | 'timeout';

export class ApiError extends Error {
  readonly code: FailureCode;
  readonly status: number | null;
  readonly fields: Record<string, string>;
  readonly safety: SafetyNotice | null;
  readonly accountDeleted: boolean;

  constructor(code: FailureCode, status: number | null = null, reply?: ErrorReply) {
    super(reply?.error.message ?? code);
    this.code = code;
    this.status = status;
    this.fields = reply?.error.fields ?? {};
    this.safety = reply?.safety ?? null;
    this.accountDeleted = reply?.accountDeleted ?? false;
  }

  /** The same request might succeed if it is sent again. */
  get retryable(): boolean {
    return this.status === null || this.status >= 500;
  }
}

export function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  if (!isAxiosError(error)) return new ApiError('internal');
  if (!error.response) {
    return new ApiError(error.code === AxiosError.ETIMEDOUT ? 'timeout' : 'unreachable');
  }
  // A proxy in front of the server answers in its own format.
  const reply = errorReplySchema.safeParse(error.response.data).data;
  return new ApiError(reply?.error.code ?? 'unavailable', error.response.status, reply);
}
