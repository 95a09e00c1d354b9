import type { Language } from '@couple-verdict/contract';
import { askLine, type Sitting, type Wording } from '../sitting';
import { objectToThirdPerson } from '../write/impersonal';

export interface Scene {
  story: string;
  attempt: number;
}

/** Each replay begins its reactions differently. */
const REACTION_OPENINGS: Record<Language, string[]> = {
  en: ['Seriously? I feel so', 'Wow, that is so', 'Honestly, I am just'],
  ko: ['나 지금 너무', '진짜? 나 정말', '솔직히 나 많이'],
};

const REACTION: Record<Language, (deed: string, by: string) => Omit<Wording, 'opening'>> = {
  en: (deed, by) => ({
    question: `Write ${by}'s hurt text at that moment, in under 10 words.`,
    label: `(On you ${deed})`,
  }),
  ko: (deed) => ({
    question: '그 순간 속상해서 보낸 문자를 반말로 짧게 쓰세요.',
    label: `(네가 ${deed}에 대한 답장)`,
    // A few words of feeling have no room for an event.
    frame: (line) => (line.split(' ').length <= 6 ? line.replace(/서\.{2,}$/, '') : null),
  }),
};

/** Whoever said the hurtful thing could have owned it. Whoever was hurt could have asked to talk. */
const KINDER: Record<Language, { question: string; owning: string; asking: string }> = {
  en: {
    question: 'Write a kinder text for that moment, in under 12 words.',
    owning: "I'm sorry, you must be feeling",
    asking: "I'm hurt and I don't want to fight, can we",
  },
  ko: {
    question: '그 순간에 보낼 수 있었던 다정한 문자를 반말로 짧게 쓰세요.',
    owning: '미안해, 네가 얼마나',
    asking: '싸우고 싶지 않아, 우리 차분히 이야기',
  },
};

const REGENERATING_TEMPERATURE = 0.6;

function askMessage(
  sitting: Sitting,
  { story, attempt }: Scene,
  wording: Wording,
): Promise<string | null> {
  return askLine(sitting, story, {
    ...wording,
    step: 'replay',
    words: 18,
    temperature: attempt === 0 ? 0 : REGENERATING_TEMPERATURE,
    seed: attempt,
    object: objectToThirdPerson,
  });
}

export function askReaction(
  sitting: Sitting,
  scene: Scene,
  { reactsTo, by }: { reactsTo: string; by: string },
  place: number,
): Promise<string | null> {
  const openings = REACTION_OPENINGS[sitting.language];
  const opening = openings[(scene.attempt + place) % openings.length] ?? '';
  return askMessage(sitting, scene, { ...REACTION[sitting.language](reactsTo, by), opening });
}

export function askKinder(
  sitting: Sitting,
  scene: Scene,
  wasHurtful: boolean,
): Promise<string | null> {
  const { question, owning, asking } = KINDER[sitting.language];
  return askMessage(sitting, scene, { question, opening: wasHurtful ? owning : asking });
}
