import type { Language, Mode, ReconciliationStep, Side } from '@couple-verdict/contract';
import { deedOf, GRAVE } from '../record/gravity';
import { courtDeed, type RecordedAct } from '../record/issues';
import { isClose, OTHER_SIDE, placeholderOf, ratioOf, type Ruling } from '../ruling';
import type { IssueLines, Lines } from './lines';
import { PHRASES, type Degree } from './phrases';

export interface Circumstances {
  language: Language;
  tone: Mode;
  heard: Side[];
  keptBack: boolean;
  acts: RecordedAct[];
}

type Paper = Pick<
  Ruling,
  | 'issues'
  | 'considerations'
  | 'headline'
  | 'judgment'
  | 'orders'
  | 'steps'
  | 'summary'
  | 'questions'
>;

const WIDE_MARGIN = 25;

function degreeOf(faultA: number): Degree {
  const margin = Math.abs(faultA - 50);
  if (margin === 0) return 'even';
  return isClose(faultA) ? 'slightly' : margin <= WIDE_MARGIN ? 'more' : 'mostly';
}

function sentences(...parts: (string | null | false | undefined)[]): string {
  return parts.filter(Boolean).join(' ');
}

function namesOf(side: Side): [party: string, other: string] {
  return [placeholderOf(side), placeholderOf(OTHER_SIDE[side])];
}

/** Sets the model's lines in the court's forms. Every word of the decision follows from the splits. */
export function composePaper(
  lines: Lines,
  { language, tone, heard, keptBack, acts }: Circumstances,
): Paper {
  const phrases = PHRASES[language];
  const { issues, heart, rule } = lines;
  const topic = lines.topic ?? phrases.someTopic;
  const [main] = issues as [IssueLines];
  const [heavier, lighter] = namesOf(main.side);
  const { faultA } = ratioOf({ splits: issues.map(({ split }) => split) });
  const degree = degreeOf(faultA);
  const finding = phrases.finding[tone][degree](heavier);

  function question(issue: IssueLines): string {
    const [party, other] = namesOf(issue.side);
    const deed = issue.act && courtDeed(issue.act);
    if (!deed) return phrases.issue.conduct(party, other, topic);
    return issue.act?.doer ? phrases.issue.act(party, deed) : phrases.issue.unowned(deed);
  }

  function consideration({ side, act, opinion, guess }: IssueLines): string {
    const [party, other] = namesOf(side);
    if (!act) return phrases.onTheWhole(party);
    if (!act.doer) return sentences(phrases.turnsOn(act.fact), opinion);
    const isAdmitted = act.account.sides.writer === side;
    const harmless = acts.filter(
      ({ doer, gravity, fact }) =>
        doer === side &&
        gravity < 0 &&
        !acts.some((each) => each.fact === fact && each.gravity > GRAVE),
    );
    const excuse = harmless.findLast(({ fact }) => fact < act.fact) ?? harmless[0];
    return sentences(
      phrases.against(party, act.fact, isAdmitted ? null : other),
      opinion,
      excuse ? phrases.inFavour(party, excuse.fact) : isAdmitted && phrases.admitted(party),
      guess && phrases.guess(party, guess),
    );
  }

  /** A party with no act on the record gets a request to make, not an apology. */
  function stepFor(side: Side): ReconciliationStep {
    const place = issues.findIndex((issue) => issue.side === side);
    const { act, promise } = issues[place] ?? {};
    const [, other] = namesOf(side);
    const step = { who: side, when: 'today', issue: Math.max(1, place + 1) } as const;
    if (!act) {
      const line = phrases.request[place === 0 ? 'offer' : 'line'](topic);
      return { ...step, action: phrases.request.action(other, topic), line };
    }
    const owned = act.doer ? act : null;
    return {
      ...step,
      action: phrases.apology.action(other, owned && courtDeed(owned), topic),
      line: sentences(phrases.apology.line(owned && deedOf(owned, 'I', 'you'), topic), promise),
    };
  }

  function orderFor(side: Side): string {
    const isCharged = issues.some((issue) => issue.side === side && issue.act);
    const { apologise, listen } = phrases.order;
    return isCharged ? apologise(...namesOf(side), topic) : listen(...namesOf(side));
  }

  const sides = [main.side, OTHER_SIDE[main.side]];
  const [mainDeed, secondDeed] = issues.map(({ act }) => act && courtDeed(act));
  const together: ReconciliationStep = {
    who: 'both',
    when: 'thisWeek',
    issue: 1,
    action: phrases.together.action(topic),
    line: phrases.together.line(rule, topic),
  };
  const isOwned = main.act?.doer && degree !== 'even';

  return {
    issues: issues.map(question),
    considerations: issues.map(consideration),
    headline: isOwned && mainDeed ? phrases.headline(finding, mainDeed) : `${finding}.`,
    judgment: [
      sentences(
        `${finding}.`,
        mainDeed && secondDeed
          ? phrases.outweighs(mainDeed, secondDeed, degree)
          : phrases.restsOn(main.act?.fact),
        issues.length === 1 && phrases.lesserShare(lighter, degree !== 'mostly'),
        heart,
      ),
      sentences(
        isClose(faultA) && phrases.closeCall,
        heard.length === 1 && phrases.oneSide,
        keptBack && phrases.keptBack,
      ),
    ].filter(Boolean),
    orders: [...sides.map(orderFor), ...(rule ? [rule] : [])],
    steps: [...sides.map(stepFor), together],
    summary: lines.topic ? phrases.summary(topic) : '',
    questions: heard.length === 1 ? phrases.questions(topic) : [],
  };
}
