import type { AiFailure } from '@couple-verdict/contract';
import { toApiError } from './apiError';
import { i18n } from '../locales';

export function errorMessage(error: unknown): string {
  return i18n.t(`errors.code.${toApiError(error).code}`);
}

export function aiFailureMessage(failure: AiFailure): string {
  return i18n.t(`errors.ai.${failure}`);
}
