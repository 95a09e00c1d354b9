import { conjugate, isConjunction, isNot, oneOf, verbAfter, type Word } from './englishWords';

const isNegated = oneOf('didnt doesnt dont wouldnt wont hasnt hadnt havent wasnt isnt werent');
const isHelper = oneOf('did does do had has have was is am are were been');
const isBe = oneOf('was is am are were been be wasnt isnt');
const isConduct = oneOf('late rude drunk mean cold');
/** Feeling, thinking, waiting and asking are no deeds, however hurtful the sentence around them. */
const isState = oneOf(`feeling thinking knowing wanting needing seeing understanding finding waking
  hating loving liking guessing hoping wishing believing noticing realising realizing seeming
  crying caring meaning minding having wondering hearing learning worrying deserving expecting
  waiting asking begging reminding living supposing receiving enjoying appreciating trusting
  figuring imagining remembering preferring`);
const NO_DEED = /^(?:(?:going|used?|gets?|got) to|get (?:it|this|that|the)|look\w* forward)$/;
const isOnset = oneOf('start starts started began begins end ends ended');
const endsDeed = oneOf('because since but so which although though cause bc until when');
const MOST_WORDS = 22;

/** Past tenses that the tagger takes for adjectives. */
const MISREAD = new Map(
  Object.entries({
    lost: 'losing',
    left: 'leaving',
    put: 'putting',
    broke: 'breaking',
    woke: 'waking',
  }),
);

function isVerb(word: Word | undefined): boolean {
  if (!word || !/^(?!to$)[a-z]+$/.test(word.text) || word.tags.includes('Modal')) return false;
  return word.tags.includes('Verb') || MISREAD.has(word.key) || word.key.endsWith('ed');
}

function gerundOf({ key }: Word): string | undefined {
  if (MISREAD.has(key) || /[aeiouy].*ing$/.test(key)) return MISREAD.get(key) ?? key;
  return conjugate(key, 'Gerund');
}

/** Turns the verb at `at` and its helpers into one -ing form. Null when it is no deed's. */
function turnVerb(words: Word[], at: number): Word[] | null {
  let verb = at;
  let negation = isNegated(words[at]) ? 'not ' : '';
  while (isHelper(words[verb]) || isNegated(words[verb])) {
    const next = verbAfter(words, isNot(words[verb + 1]) ? verb + 1 : verb);
    const isPassive = isBe(words[verb]) && !/ing$|^been$/.test(words[next]?.key ?? '');
    if (isPassive || !(isVerb(words[next]) || isNegated(words[verb]))) break;
    if (words.slice(verb, next).some(isNot)) negation = 'not ';
    verb = next;
  }
  // "Started shouting" and "ended up shouting" are both "shouting".
  const begun = words[verb + 1]?.key === 'up' ? verb + 2 : verb + 1;
  if (isOnset(words[verb]) && words[begun]?.tags.includes('Gerund')) verb = begun;
  const word = words[verb];
  if (!word || !isVerb(word)) return null;
  if (isBe(word) && !words.slice(verb, verb + 5).some(isConduct)) return null;
  const key = isBe(word) ? 'being' : gerundOf(word);
  if (!key || NO_DEED.test(`${word.key} ${words[verb + 1]?.key}`)) return null;
  const turned = { ...word, key, text: negation + key, gap: words[at]?.gap ?? ' ', tags: [] };
  return words.toSpliced(at, verb - at + 1, turned);
}

/** The words up to their reason, their aside or the next subject. None when that is too long. */
export function firstThought(words: Word[]): Word[] {
  const reason = words.findIndex((word, at) => {
    const next = words[at + 1];
    const opensClause =
      word.key === 'and' && (next?.mention?.form === 'subject' || word.gap.includes(','));
    const isIdiom = word.key === 'so' && word.gap === ' ' && next?.mention?.form !== 'subject';
    return at > 1 && ((endsDeed(word) && !isIdiom) || opensClause || /[(;]|\s[-–—]/.test(word.gap));
  });
  const deed = words.slice(0, reason < 0 ? undefined : reason).filter(({ text }) => text);
  if (deed.length <= MOST_WORDS) return deed;
  const end = deed.findLastIndex(
    (word, at) =>
      at <= MOST_WORDS && ((isConjunction(word) && word.key !== 'so') || word.gap.includes(',')),
  );
  return deed.slice(0, Math.max(0, end));
}

/**
 * What follows a subject, as a phrase such as "not answering my calls". The reason given for it is
 * left off, and a negation never is. Null when the words tell of no deed.
 */
export function deedAfter(clause: Word[], subject: number): Word[] | null {
  const verb = verbAfter(clause, subject);
  const start = clause.slice(subject, verb).some(isNot) ? subject + 1 : verb;
  let words = verb < 0 ? null : turnVerb(firstThought(clause.slice(start)), verb - start);
  if (!words?.length || isState(words[verb - start])) return null;
  for (let at = 1; at < words.length && words[at]?.mention?.form !== 'subject'; at++) {
    const isJoined = /^(?:and|then)$/.test(words[at - 1]?.key ?? '') || words[at]?.gap === ', ';
    const isFinite =
      words[at]?.tags.includes('PastTense') === true ||
      MISREAD.has(words[at]?.key ?? '') ||
      isNegated(words[at]) ||
      (isVerb(words[at]) && words[at]?.key.endsWith('s'));
    if (isJoined && isFinite)
      words = turnVerb(words, at) ?? words.slice(0, words[at]?.gap === ', ' ? at : at - 1);
  }
  const isEmpty = words.length <= 1 || (words.length <= 3 && words.at(-1)?.key === 'so');
  return isEmpty ? null : words;
}
