import type { Case, MakingUp, Verdict, VerdictDetail } from '@couple-verdict/contract';

export const CASE_ID = '6f1c2a4e-8b0d-4c57-9a31-2d7e5f60b142';
const STORY =
  'We booked a table for seven. I sat there from seven and heard nothing until ten to eight. I went home and let six calls ring out.';

const DETAIL: VerdictDetail = {
  language: 'en',
  headline: 'Being late could not be helped. Fifty minutes of silence could.',
  issues: [
    'Whether the partner should have sent word of the delay.',
    'Whether leaving and refusing calls was a fair response.',
  ],
  facts: [
    {
      text: 'Dinner was set for 19:00. The partner first wrote at 19:50.',
      status: 'onlyA',
      sources: [
        { side: 'A', quote: 'I sat there from seven and heard nothing until ten to eight.' },
      ],
    },
    {
      text: 'The submitter went home and left six calls unanswered.',
      status: 'onlyA',
      sources: [{ side: 'A', quote: 'I went home and let six calls ring out.' }],
    },
  ],
  splits: [
    { faultA: 15, weight: 60 },
    { faultA: 65, weight: 40 },
  ],
  considerations: [
    'A meeting can hold someone up. It seldom prevents a one-line message (fact 1).',
    'Leaving was understandable. Six refused calls answered silence with silence (fact 2).',
  ],
  judgment: [
    'The partner began the harm and bears more of it. The submitter made it last the night.',
  ],
  orders: [
    'Fault is apportioned: the submitter 35%, the partner 65%.',
    'The partner shall book the dinner again.',
  ],
  steps: [
    {
      who: 'B',
      when: 'today',
      issue: 1,
      action: 'Apologise for the silence',
      line: 'I left you at that table without a word. I’m sorry.',
    },
    {
      who: 'A',
      when: 'today',
      issue: 2,
      action: 'Own the refused calls',
      line: 'I felt forgotten, and then I shut you out.',
    },
    {
      who: 'both',
      when: 'thisWeek',
      issue: 1,
      action: 'Agree on a ten-minute rule',
      line: 'If one of us will be ten minutes late, we text first. Deal?',
    },
  ],
  questions: ['When did you first know that you would be late?'],
  model: 'sample',
  promptVersion: '1',
  narratorCorrection: 0,
};

export function sampleVerdict(
  changes: Partial<Verdict> = {},
  detail: Partial<VerdictDetail> = {},
): Verdict {
  return {
    id: `verdict-${changes.version ?? 1}`,
    caseId: CASE_ID,
    version: 1,
    amended: false,
    faultA: 35,
    faultB: 65,
    // The app reads the detail, not these plain renderings of it.
    ...{ issues: '', facts: '', considerations: '', judgment: '', order: '', reconciliation: [] },
    detail: { ...DETAIL, ...detail },
    createdAt: '2027-01-06T12:00:00.000Z',
    ...changes,
  };
}

/** Nothing is done yet, and the dates count from now. */
export function makingUp(side = 'A', changes: Partial<MakingUp> = {}): MakingUp {
  const inDays = (days: number): string => new Date(Date.now() + days * 86_400_000).toISOString();
  return {
    steps: DETAIL.steps.map(({ who, when }) => ({
      dueAt: inDays(when === 'today' ? 0 : 6),
      doneAt: null,
      reworded: null,
      canReword: who === side || who === 'both',
    })),
    earlierSteps: [],
    isTogether: false,
    rule: null,
    proposedRule: null,
    checkIn: { dueAt: inDays(3), own: null, other: null },
    ...changes,
  };
}

/** A first ruling, as its owner sees it. */
export function judgedCase(changes: Partial<Case> = {}): Case {
  return {
    id: CASE_ID,
    caseNo: '2027-0142',
    title: 'Late to our anniversary',
    story: STORY,
    summary: 'The two disagree about a late arrival at dinner.',
    partnerStatement: null,
    mayPublish: null,
    exhibits: [],
    mayPublishExhibits: null,
    labelA: 'Me',
    labelB: 'Partner',
    mode: 'normal',
    visibility: 'private',
    state: 'judged',
    role: 'owner',
    owner: { jurorNo: 4821, gender: 'female', ageBand: '20s' },
    hidden: false,
    verdict: sampleVerdict(),
    firstRatio: null,
    safety: null,
    failure: null,
    progress: null,
    invite: null,
    ticks: DETAIL.steps.map(() => ({ done: false, canTick: true })),
    makingUp: makingUp(),
    heldWords: null,
    earlierCaseId: null,
    amendment: null,
    factNotes: null,
    can: { retry: false, amend: false, invite: true, replay: true, publish: true, vote: false },
    replayCount: 0,
    voteCount: 0,
    createdAt: '2027-01-06T12:00:00.000Z',
    ...changes,
  };
}

export function caseWithoutVerdict(changes: Partial<Case>): Case {
  const can = {
    retry: changes.state === 'failed',
    amend: false,
    invite: false,
    replay: false,
    publish: !changes.safety,
    vote: false,
  };
  return judgedCase({ verdict: null, summary: null, ticks: null, makingUp: null, can, ...changes });
}

/** Heard from both sides. The partner of a private case gets neither the story nor its quotes. */
export function finalCase(changes: Partial<Case> = {}): Case {
  const isPartner = changes.role === 'partner';
  const fromStory = {
    side: 'A',
    quote: isPartner ? null : 'We booked a table for seven.',
  } as const;
  const fromAnswer = { side: 'B', quote: 'I said that morning that it might run long.' } as const;
  return judgedCase({
    state: 'final',
    story: isPartner ? null : STORY,
    partnerStatement: `${fromAnswer.quote} My phone was locked away until the meeting ended.`,
    mayPublish: changes.role === 'juror' ? null : false,
    firstRatio: { faultA: 20, faultB: 80 },
    verdict: sampleVerdict(
      { version: 2 },
      {
        questions: [],
        facts: [
          { text: 'Dinner was set for 19:00.', status: 'agreed', sources: [fromStory] },
          {
            text: 'The two differ on whether a warning was given.',
            status: 'disputed',
            sources: [fromStory, fromAnswer],
          },
          {
            text: 'The partner says that the meeting was expected to overrun.',
            status: 'onlyB',
            sources: [fromAnswer],
          },
        ],
      },
    ),
    ticks: DETAIL.steps.map(({ who }) => ({
      done: false,
      canTick: who !== (isPartner ? 'A' : 'B'),
    })),
    makingUp: makingUp(isPartner ? 'B' : 'A', { isTogether: true }),
    factNotes: changes.role === 'juror' ? null : [],
    can: {
      retry: false,
      amend: false,
      invite: false,
      replay: true,
      publish: !isPartner,
      vote: changes.role === 'juror',
    },
    ...changes,
  });
}
