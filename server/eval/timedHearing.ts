import { hearCase, type HearingRequest } from '../src/judge/hearing';
import type { Ruling } from '../src/judge/ruling';
import type { LanguageModel } from '../src/model/languageModel';
import { stopwatch } from './meter';

interface TimedHearing {
  ruling: Ruling | null;
  /** Seconds until the first issue could be read. */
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
    onProgress(_stage, { issues }) {
      // An issue that a retry takes back does not count.
      firstPart = issues ? (firstPart ?? elapsed()) : undefined;
    },
  });
  return { ruling, firstPart: firstPart ?? elapsed(), whole: elapsed() };
}
