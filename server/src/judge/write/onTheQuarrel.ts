import type { Language } from '@couple-verdict/contract';
import { askLine, type Sitting, type Wording } from '../sitting';
import { fitParticle } from '../../text/particles';
import { inCourtStyle } from '../../text/turning/koreanEndings';
import { objectToParties } from './impersonal';
import { koreanNoun } from './koreanNoun';

/** Only the title's words that stand in the story: "The Thesis Vault" gives "the thesis". */
function groundedTitle(title: string, story: string): string | null {
  const [phrase = ''] = title
    .toLowerCase()
    .replace(/^the /, '')
    .split(/ (?:of|and|the|a|in|at|for|to) |[:,.]/);
  const told = phrase
    .split(' ')
    .filter((word) => story.toLowerCase().includes(word))
    .join(' ');
  return told && phrase.includes(told) ? `the ${told}` : null;
}

/** Each opening speaks of both alike, so its end cannot swap the two. */
const WORDING = {
  topic: {
    en: {
      question: 'Give this story a neutral title of three words, naming the place or thing.',
      label: 'Title:',
      opening: 'The',
      frame: groundedTitle,
    },
    ko: koreanNoun('다툼의 소재는?', '소재:', (noun) => noun),
  },
  heart: {
    en: {
      question: 'Name the need beneath this quarrel in a few words.',
      opening: 'At bottom, this quarrel is about',
    },
    ko: koreanNoun(
      '두 사람에게 가장 부족했던 것은?',
      '부족했던 것:',
      (noun) => `결국 이 다툼에서 부족했던 것은 ${noun}${fitParticle(noun, '이었다')}.`,
    ),
  },
  rule: {
    en: {
      question: 'Give this couple one practical rule, in under 16 words.',
      opening: 'From now on, both agree to check with each other before',
    },
    ko: {
      question: 'Give this couple one practical rule, in five Korean words.',
      opening: '앞으로 두 사람은 반드시',
      frame: inCourtStyle,
    },
  },
} satisfies Record<string, Record<Language, Wording>>;

/** The topic is a few neutral words, such as "the dishes". */
export function askOfQuarrel(
  sitting: Sitting,
  story: string,
  kind: keyof typeof WORDING,
): Promise<string | null> {
  const wording = WORDING[kind][sitting.language];
  const words = kind === 'topic' ? 6 : 14;
  return askLine(sitting, story, { ...wording, step: 'write', words, object: objectToParties });
}
