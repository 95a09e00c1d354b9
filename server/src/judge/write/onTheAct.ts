import type { Language, Mode } from '@couple-verdict/contract';
import { deedOf } from '../record/gravity';
import type { RecordedAct } from '../record/issues';
import { askLine, type Choice, type Sitting, type Wording } from '../sitting';
import { asPromise } from '../../text/turning/koreanEndings';
import { objectToParties, objectToThirdPerson } from './impersonal';

/** Each reply is begun with the deed and the decision, so that the model only finishes a thought. */
type Wordings<Details extends unknown[] = []> = Record<
  Language,
  (deed: string, ...details: Details) => Wording | Choice
>;

const harmDoneBy = (deed: string): string => `${deed}\n\nWhat did this act damage most?`;

const OPINION: Record<Mode, Wordings> = {
  normal: {
    en: (deed) => ({
      question: 'Judge this one act in under 12 words.',
      label: `On ${deed}:`,
      opening: 'That showed a lack of',
    }),
    ko: (deed) => ({
      question: harmDoneBy(deed),
      lines: {
        Trust: '이는 연인 사이의 신뢰를 해치는 행동이다.',
        Feelings: '이는 연인의 마음을 가볍게 여긴 행동이다.',
        Dignity: '이는 연인의 자존심에 상처를 주는 행동이다.',
      },
    }),
  },
  blunt: {
    en: (deed) => ({
      question: 'Condemn this one act harshly, in under 12 words.',
      label: `On ${deed}:`,
      opening: 'Spare the court the excuses: that was plain',
    }),
    ko: (deed) => ({
      question: harmDoneBy(deed),
      lines: {
        Trust: '변명은 필요 없다. 신뢰를 제 발로 걷어찬 행동이다.',
        Feelings: '변명은 필요 없다. 연인의 마음은 안중에도 없었다.',
        Dignity: '변명은 필요 없다. 연인을 대놓고 깔본 행동이다.',
      },
    }),
  },
};

const GUESS: Wordings = {
  en: (deed) => ({
    question: 'Give the most charitable reason for this one act, in under 12 words.',
    label: `On ${deed}:`,
    opening: 'It may have come from',
  }),
  ko: (deed) => ({
    question: `${deed}\n\nWhat is the most charitable reason for this act?`,
    lines: {
      Stress: '지치고 여유가 없어서 그랬을 수 있다.',
      Ignorance: '그것이 얼마나 상처가 되는지 몰랐을 수 있다.',
      Fear: '다툼이 두려워서 그랬을 수 있다.',
    },
  }),
};

const PROMISE: Wordings<[doer: string, wasProvoked: boolean]> = {
  en: (deed, doer, wasProvoked) => ({
    question: `Write ${doer}'s apology text, with one concrete promise in under 12 words.`,
    label: `I'm sorry for ${deed}.`,
    // Begun plainly, the lesser party's promise mends the other's fault.
    opening: wasProvoked ? "Next time I'm upset, I'll" : "Next time I'll",
  }),
  ko: (deed) => ({
    question: '잘못한 사람의 다짐을 짧은 한 문장으로 쓰세요.',
    label: `${deed}, 정말 미안해.`,
    opening: '앞으로는 내가 꼭',
    frame: asPromise,
  }),
};

const SOMEONE: Record<Language, [doer: { name: string }, other: { name: string }]> = {
  en: [{ name: 'one' }, { name: 'a partner' }],
  ko: [{ name: '자신' }, { name: '연인' }],
};

function askImpersonally(
  sitting: Sitting,
  act: RecordedAct,
  wordings: Wordings,
): Promise<string | null> {
  const wording = wordings[sitting.language](deedOf(act, ...SOMEONE[sitting.language]));
  return askLine(sitting, act.story, {
    ...wording,
    step: 'write',
    words: 16,
    object: objectToParties,
  });
}

export function askOpinion(sitting: Sitting, act: RecordedAct, tone: Mode): Promise<string | null> {
  return askImpersonally(sitting, act, OPINION[tone]);
}

/** The best case of someone who has not been heard. */
export function askGuess(sitting: Sitting, act: RecordedAct): Promise<string | null> {
  return askImpersonally(sitting, act, GUESS);
}

export function askPromise(
  sitting: Sitting,
  act: RecordedAct,
  wasProvoked: boolean,
): Promise<string | null> {
  const doer = act.account.nouns[act.clause.doer === 'partner' ? 'partner' : 'writer'];
  const wording = PROMISE[sitting.language](deedOf(act, 'I', 'you'), doer, wasProvoked);
  return askLine(sitting, act.story, {
    ...wording,
    step: 'write',
    words: 18,
    object: objectToThirdPerson,
  });
}
