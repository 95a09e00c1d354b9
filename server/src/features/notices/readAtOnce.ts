import { LIMITS, plainDisclosure, type SafetyKind } from '@couple-verdict/contract';
import { AiFailed } from '../../model/languageModel';
import { ApiError } from '../../platform/http/apiError';
import { SECOND_MS } from '../../platform/time';
import { readDangerKind } from '../../safety/reading';
import type { Services } from '../services';

/**
 * Reads a text that no hearing will, while its writer waits. This use of the model skips the queue,
 * so it has a limit of its own. When the model cannot be asked, the plain words decide.
 */
export async function readAtOnce(
  { model, rateLimits }: Services,
  subject: string,
  text: string,
): Promise<SafetyKind | null> {
  if (model?.status().state !== 'ready') return plainDisclosure(text);
  const signal = AbortSignal.timeout(LIMITS.longPollSeconds * SECOND_MS);
  try {
    await rateLimits.spend('readingsAtOnce', subject);
    return await readDangerKind(model, text, signal);
  } catch (error) {
    if (error instanceof ApiError || error instanceof AiFailed || signal.aborted)
      return plainDisclosure(text);
    throw error;
  }
}
