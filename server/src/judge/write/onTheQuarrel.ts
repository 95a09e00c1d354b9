import type { Language } from '@couple-verdict/contract';
import { askLine, type Choice, type Sitting, type Wording } from '../sitting';
import { objectToParties } from './impersonal';

const KOREAN_NOUNS = /^[가-힣A-Za-z]+(?: [가-힣A-Za-z]+){0,2}(?<![다요])(?=\.?$)/;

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
    ko: {
      question: '다툼의 소재는? 명사 하나로만 쓰세요.',
      label: '소재:',
      opening: '',
      frame: (line) => KOREAN_NOUNS.exec(line)?.[0] ?? null,
    },
  },
  heart: {
    en: {
      question: 'Name the need beneath this quarrel in a few words.',
      opening: 'At bottom, this quarrel is about',
    },
    ko: {
      question: 'What was most lacking in this quarrel?',
      lines: {
        Honesty: '결국 이 다툼에서 부족했던 것은 솔직함이다.',
        Respect: '결국 이 다툼에서 부족했던 것은 존중이다.',
        Care: '결국 이 다툼에서 부족했던 것은 배려다.',
      },
    },
  },
  rule: {
    en: {
      question: 'Give this couple one practical rule, in under 16 words.',
      opening: 'From now on, both agree to check with each other before',
    },
    ko: {
      question: 'What would have prevented this quarrel?',
      lines: {
        Asking: '앞으로 두 사람에게 걸린 일은 혼자 정하지 않고 먼저 묻는다.',
        Honesty: '앞으로 말하기 어려운 일일수록 숨기지 않고 그날 안에 말한다.',
        Reliability: '앞으로 약속을 지키기 어려워지면 그 즉시 먼저 알린다.',
        Kindness: '앞으로 서운하다는 말을 들으면 반박하기 전에 끝까지 듣는다.',
      },
    },
  },
} satisfies Record<string, Record<Language, Wording | Choice>>;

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
