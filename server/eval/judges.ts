import { evidenceOf } from '../src/judge/admission';
import { openCaseFile } from '../src/judge/caseFile';
import { narratorCorrectionFor } from '../src/judge/narratorCorrection';
import { takeRecord } from '../src/judge/record';
import { ratioOf } from '../src/judge/ruling';
import type { Statements } from '../src/judge/testimony';
import { correctForNarrator, weigh } from '../src/judge/weigh';
import { AiFailed, type LanguageModel } from '../src/model/languageModel';
import { baselineShare, type Stories } from './baseline';
import type { Compared } from './report';

export function statementsOf({ a, b }: Stories): Statements {
  return { A: { text: a, chatSpeaker: null }, ...(b && { B: { text: b, chatSpeaker: null } }) };
}

/** A case that fails is a result. A model that cannot be reached is not, and stops the run. */
export async function unlessFailed<Result>(work: Promise<Result>): Promise<Result | null> {
  try {
    return await work;
  } catch (error) {
    if (error instanceof AiFailed && error.failure !== 'judgeUnavailable') return null;
    throw error;
  }
}

/** A's share from the record and weigh steps alone, since no other step can move it. */
export async function ourShare(
  model: LanguageModel,
  stories: Stories,
  correction = stories.b ? 0 : narratorCorrectionFor(model.status().name),
): Promise<number> {
  const file = openCaseFile(evidenceOf(statementsOf(stories), { A: [], B: [] }), stories.first);
  const splits = await weigh({ model, file }, await takeRecord({ model, file }));
  return ratioOf({ splits: correctForNarrator(splits, 'A', correction) }).faultA;
}

/** A's share of the fault from each judge, or null from one that failed. */
export async function bothShares(
  model: LanguageModel,
  stories: Stories,
): Promise<Compared<number | null>> {
  return {
    ours: await unlessFailed(ourShare(model, stories)),
    baseline: await unlessFailed(baselineShare(model, stories)),
  };
}
