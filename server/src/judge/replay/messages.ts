import type { Language } from '@couple-verdict/contract';
import { askLine, type Sitting, type Wording } from '../sitting';
import { objectToThirdPerson } from '../write/impersonal';

export interface Scene {
  story: string;
  attempt: number;
}

/** Each replay begins its reactions differently. */
const REACTION_OPENINGS: Record<Language, string[]> = {
  en: ['Seriously? I', 'Wow, that', 'I feel so'],
  ko: ['나 지금 너무', '진짜? 나는', '그건 너무'],
};

const REACTION: Record<Language, (deed: string, by: string) => Omit<Wording, 'opening'>> = {
  en: (deed, by) => ({
    question: `Write ${by}'s hurt text at that moment, in under 10 words.`,
    label: `(On you ${deed})`,
  }),
  ko: (deed) => ({
    question: '그 순간 속상해서 보낸 문자를 반말로 짧게 쓰세요.',
    label: `(네가 ${deed}에 대한 답장)`,
  }),
};

const KINDER: Record<Language, (said: string) => Wording> = {
  en: (said) => ({
    question: `One of the two said "${said}". What kinder thing could that same person have said, in under 15 words?`,
    label: 'They could have said:',
    opening: "I'm sorry, I know",
  }),
  ko: (said) => ({
    question: `"${said}" 대신 그 사람이 할 수 있었던 다정한 말을 반말로 짧게 쓰세요.`,
    opening: '미안해, 네가 얼마나',
  }),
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

export function askKinder(sitting: Sitting, scene: Scene, said: string): Promise<string | null> {
  return askMessage(sitting, scene, KINDER[sitting.language](said));
}
