import type { IssueSplit, Side } from '@couple-verdict/contract';
import { isClose, OTHER_SIDE, placeholderOf } from '../ruling';
import { textOf, type Account } from '../testimony';
import type { SideRecord } from './facts';
import {
  deedOf,
  GRAVE,
  gravestFirst,
  isAimed,
  isWrongOfTheWronged,
  NOTABLE,
  type Act,
} from './gravity';

export interface RecordedAct extends Act {
  account: Account;
  /** The recorded sentences of its statement, as their writer put them. */
  story: string;
  /** Null when the grammar does not show who did it. The paper then does not say. */
  doer: Side | null;
  /** Its fact's number on the paper. */
  fact: number;
}

/** One party's conduct. With no act, the record shows nothing in particular that they did. */
export interface Issue {
  side: Side;
  act: RecordedAct | null;
  split: IssueSplit;
}

/** Below this share, whatever a party did is not worth an issue, or an apology. */
const LEAST_SHARE_AT_ISSUE = 15;
const KNOWN_DOER_BONUS = 1.5;

export function recordedActs(records: SideRecord[]): RecordedAct[] {
  const sentences = records.flatMap((record) => record.sentences);
  return records.flatMap(({ account, acts, sentences: own }) =>
    acts.map((act) => {
      const role = act.clause.doer;
      const doer = role === 'writer' || role === 'partner' ? account.sides[role] : null;
      return {
        ...act,
        account,
        story: textOf(own),
        doer,
        fact: sentences.indexOf(act.sentence) + 1,
      };
    }),
  );
}

/** As the paper words it. */
export function courtDeed(act: RecordedAct): string {
  const doer = act.doer ?? act.account.sides.writer;
  return deedOf(act, { name: placeholderOf(doer) }, { name: placeholderOf(OTHER_SIDE[doer]) });
}

/** People play down what they did, so a teller's own deed need not read as grave, unless it is a habit. */
function isAnswerable({ clause, gravity }: Act): boolean {
  if (clause.doer === 'writer') return gravity > (isAimed(clause) || clause.isPast ? 0 : NOTABLE);
  return gravity > (isAimed(clause) ? NOTABLE : GRAVE);
}

/**
 * The conduct of the party more at fault comes first. Where both have something to answer for,
 * each issue falls to its own party, and its weight is that party's share.
 */
export function frameIssues(acts: RecordedAct[], faultA: number, ifEven: Side): Issue[] {
  const heavier = faultA === 50 ? ifEven : faultA > 50 ? 'A' : 'B';
  const lighter = OTHER_SIDE[heavier];
  const lighterShare = Math.min(faultA, 100 - faultA);
  const grave = gravestFirst(acts.filter(({ gravity }) => gravity > GRAVE));
  const main = gravestFirst(acts).find((act) => act.doer === heavier && isAnswerable(act)) ?? null;
  const lesser = grave.find(
    (act) =>
      act.doer === lighter && (act.account.sides.writer !== lighter || isWrongOfTheWronged(act)),
  );
  if (lesser && lighterShare >= LEAST_SHARE_AT_ISSUE) {
    const split = (side: Side, weight: number): IssueSplit => ({
      faultA: side === 'A' ? 100 : 0,
      weight,
    });
    return [
      { side: heavier, act: main, split: split(heavier, 100 - lighterShare) },
      { side: lighter, act: lesser, split: split(lighter, lighterShare) },
    ];
  }
  // Nothing that has no doer outranks a party's own message.
  const least = main?.sentence.sent ? Infinity : (main?.gravity ?? 0) + KNOWN_DOER_BONUS;
  const graver = grave.find(
    ({ doer, gravity }) => doer === null && gravity > least && !isClose(faultA),
  );
  return [{ side: heavier, act: graver ?? main, split: { faultA, weight: 100 } }];
}
