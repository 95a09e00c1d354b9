// In a story, the words after a message are either more of it or the writer's own.

/** What one says to a judge or about one's partner, and not to them. */
const TO_THE_READER = new RegExp(
  [
    String.raw`\b(?:am|was) i (?:in the )?(?:wrong|right|overreacting|the a|being)|\baita\b`,
    String.raw`\bwho(?:['’]s| is| was) (?:more )?(?:in the )?(?:wrong|right|at fault|to blame)`,
    String.raw`\bmy (?:boyfriend|girlfriend|partner|husband|wife|bf|gf)\b`,
    String.raw`^(?:and )?(?:then|after that|since then|later|now|so),? s?he\b`,
    '누가 .{0,10}잘못|누구 잘못|제가 .{0,30}(?:가요|나요|까요)|(?:남친|여친|남자친구|여자친구|남편|아내)[이가은는]',
  ].join('|'),
  'i',
);
const THIRD_PERSON = /\b(?:s?he|him|her)\b|(?:습니다|[어네]요)[.\s]*$/i;
const SECOND_PERSON = /\b(?:you|your|u|ur)\b|(?:^|\s)(?:너[는도가랑한\s]|넌|[네니]가|당신|자기야)/i;

export interface Setting {
  /** The header has a time, so a messenger wrote it. */
  isStamped: boolean;
  /** The header has a line to itself, so a blank line closes every message. */
  standsAbove: boolean;
  afterBlank: boolean;
  /** What follows the words: a message at once, a message after a blank line, or none. */
  before: 'message' | 'gap' | 'end';
}

export function isNarration(
  words: string,
  { isStamped, standsAbove, afterBlank, before }: Setting,
): boolean {
  if (!afterBlank) {
    if (before !== 'end') return false;
    return (
      TO_THE_READER.test(words) ||
      (!isStamped && THIRD_PERSON.test(words) && !SECOND_PERSON.test(words))
    );
  }
  if (TO_THE_READER.test(words) || (words.endsWith(':') && before !== 'end')) return true;
  if (standsAbove ? before !== 'end' : isStamped && before === 'message') return false;
  return !(isStamped || standsAbove) || !SECOND_PERSON.test(words) || THIRD_PERSON.test(words);
}
