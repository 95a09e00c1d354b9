import {
  LIMITS,
  type Case,
  type CheckIn,
  type EarlierStep,
  type MakingUp,
  type ReconciliationStep,
} from '@couple-verdict/contract';
import { OTHER_SIDE } from '../../../judge/ruling';
import { DAY_MS, MINUTE_MS, shifted } from '../../../platform/time';
import { isAt, type Party } from './party';
import type { JointRecord, PartyRecord, StepPlace } from './tables';

/** After the verdict. One that comes late at night leaves today's steps for the morning. */
const DUE_AFTER_MS: Record<ReconciliationStep['when'], number> = {
  today: 3 * 60 * MINUTE_MS,
  thisWeek: 6 * DAY_MS,
};

export function checkInDue(verdictAt: Date | string): Date {
  return shifted(new Date(verdictAt), LIMITS.checkInDays * DAY_MS);
}

export function isOwnStep({ side }: Party, { who }: ReconciliationStep): boolean {
  return who === side || who === 'both';
}

/** Until there is a partner to tick theirs, the owner keeps the whole list. */
export function canTick(party: Party, step: ReconciliationStep): boolean {
  return isOwnStep(party, step) || !party.otherId;
}

export function tickAt(
  { joint }: Party,
  place: StepPlace,
): JointRecord['doneSteps'][number] | undefined {
  return joint?.doneSteps.find(isAt(place));
}

/** A step's rewording, like a proposal, stands in the record of one of the two at most. */
function wordsOfEither(
  { side, own, other }: Party,
  wordsIn: (record: PartyRecord) => string | null | undefined,
): MakingUp['proposedRule'] {
  const [ownWords, othersWords] = [own, other].map((record) => record && wordsIn(record));
  if (ownWords) return { text: ownWords, by: side };
  return othersWords ? { text: othersWords, by: OTHER_SIDE[side] } : null;
}

export function rewordingAt(party: Party, place: StepPlace): MakingUp['proposedRule'] {
  return wordsOfEither(party, ({ rewordings }) => rewordings.find(isAt(place))?.text);
}

export function proposalOf(party: Party): MakingUp['proposedRule'] {
  return party.otherId ? wordsOfEither(party, ({ proposedRule }) => proposedRule) : null;
}

function earlierSteps(party: Party): EarlierStep[] {
  const { earlier } = party;
  if (!earlier) return [];
  return earlier.steps.flatMap(({ who, action }, position) => {
    const place = { verdictId: earlier.id, position };
    const tick = tickAt(party, place);
    const words = action && (rewordingAt(party, place)?.text ?? action);
    return tick ? [{ who, action: words, doneAt: tick.doneAt }] : [];
  });
}

/** A new verdict brings new steps, so it is asked about anew. */
function checkInOf(record: PartyRecord | null, verdictId: string): CheckIn | null {
  if (record?.checkIn?.verdictId !== verdictId) return null;
  const { helped, answeredAt } = record.checkIn;
  return { helped, answeredAt };
}

export function viewMakingUp(party: Party | null): Pick<Case, 'ticks' | 'makingUp'> {
  if (!party) return { ticks: null, makingUp: null };
  const { id: verdictId, createdAt, detail } = party.verdict;
  const { rule, ruleAgreedAt } = party.joint ?? {};
  return {
    ticks: detail.steps.map((step, position) => ({
      done: tickAt(party, { verdictId, position }) !== undefined,
      canTick: canTick(party, step),
    })),
    makingUp: {
      steps: detail.steps.map((step, position) => ({
        dueAt: shifted(new Date(createdAt), DUE_AFTER_MS[step.when]).toISOString(),
        doneAt: tickAt(party, { verdictId, position })?.doneAt ?? null,
        reworded: rewordingAt(party, { verdictId, position }),
        canReword: isOwnStep(party, step),
      })),
      earlierSteps: earlierSteps(party),
      isTogether: party.otherId !== null,
      rule: rule && ruleAgreedAt ? { text: rule, agreedAt: ruleAgreedAt.toISOString() } : null,
      proposedRule: proposalOf(party),
      checkIn: {
        dueAt: checkInDue(createdAt).toISOString(),
        own: checkInOf(party.own, verdictId),
        other: checkInOf(party.other, verdictId),
      },
    },
  };
}
