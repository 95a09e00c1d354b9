import { hearCase, type HearingRequest } from '../src/judge/hearing';
import type { Ruling } from '../src/judge/ruling';
import type { LanguageModel } from '../src/model/languageModel';
import { stopwatch } from './meter';

interface TimedHearing {
  ruling: Ruling | null;
  /** Seconds until the facts could be read. */
  firstPart: number;
  whole: number;
}

export async function timeHearing(
  model: LanguageModel,
  request: HearingRequest,
): Promise<TimedHearing> {
  const elapsed = stopwatch();
  let firstPart: number | undefined;
  const ruling = await hearCase(model, {
    ...request,
    onProgress(_stage, { facts }) {
      if (facts) firstPart ??= elapsed();
    },
  });
  return { ruling, firstPart: firstPart ?? elapsed(), whole: elapsed() };
}
