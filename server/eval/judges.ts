import type { Side } from '@couple-verdict/contract';
import { takeRecord } from '../src/judge/record/facts';
import { readAccount, type Statements } from '../src/judge/testimony';
import { scaleFor, shareOf, type Seat } from '../src/judge/weigh/scale';
import { weighSeat } from '../src/judge/weigh/weigh';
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

export async function seatOf(model: LanguageModel, text: string, side: Side = 'A'): Promise<Seat> {
  const account = readAccount(side, { text, chatSpeaker: null }, []);
  const sitting = { model, language: account.language };
  return weighSeat(sitting, await takeRecord(sitting, account));
}

/** A's share from the record and the weighing alone, since no other step can move it. */
async function ourShare(model: LanguageModel, { a, b }: Stories): Promise<number> {
  const own = await seatOf(model, a);
  return shareOf(scaleFor(model.status().name), own, b ? await seatOf(model, b, 'B') : undefined);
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
