import { assemble, disassembleCompleteCharacter, hasBatchim } from 'es-hangul';

const LEAD_IN = /^(?:그런데|근데|그래서|그리고|그러고는|암튼|아무튼|아니|알고 보니) /;
const CLOSING = /[\s.,!~…ㄱ-ㅣ;^]*$/;
const AFTER_TENSE =
  /(.)(?:어요?|습니다|음|다|거든요?|고요|구요|는데요|죠|네요|잖아요?|더라(?:고요?|구요?)?|답니다)$/;
const OTHER_ENDINGS: [RegExp, string][] = [
  [/ (?:거(?:예요|에요|야|임|고요|죠)|겁니다)$/, ' 것이다'],
  [/고 (?:함|합니다|해요|하네요)$/, '고 한다'],
  [/하더라(?:고요?|구요?)?$/, '했다'],
  [/더라(?:고요?|구요?)?$/, '더라고 한다'],
  [/아니(?:에요|야)$|아닙니다$|아님$/, '아니다'],
  [/(?:이에요|예요|입니다|이고요)$/, '이다'],
  [/(?<!니)다$/, '다'],
];

const DEED_ENDINGS: [RegExp, string][] = [
  [/ (?:거였\S*|거(?:예요|에요|야|임)|겁니다)$/, ' 것'],
  [/(?<=고|["”]|안|못) (?:함|합니다|해요|하네요|하더라\S*)$/, ' 한 것'],
  [/(?<=[가-힣])더라(?:고요?|구요?)?$/, '던 것'],
  [/(?<=["”'’])이?라면서요$/, '라고 한 것'],
];
/** These tell what the writer knew, felt or lacked. */
const STATE =
  /(?:몰랐|알았|싶었|좋았|[같많]았|속상했|서운했|힘들었|났|못 [가-힣]+|수가? 없었|[이아]었|[니]?였)던 것$/;
const FEWEST_WORDS = 3;

/** Every past tense closes its syllable with ㅆ, as 있 does. */
function closesWithSs(syllable: string): boolean {
  return /[가-힣]/.test(syllable) && disassembleCompleteCharacter(syllable)?.jongseong === 'ㅆ';
}

function bare(text: string): string {
  return text
    .replace(LEAD_IN, '')
    .replace(CLOSING, '')
    .replace(/(?<=[있없])(?=더라(?:고요?|구요?)?$)/, '었');
}

function reworded(words: string, endings: [RegExp, string][]): string | null {
  const [ending, replacement] = endings.find(([pattern]) => pattern.test(words)) ?? [];
  return ending && replacement ? words.replace(ending, replacement) : null;
}

/** Ends a sentence in the plain written style. Null when its ending is none that turns safely. */
export function inCourtStyle(sentence: string): string | null {
  const words = bare(sentence);
  const [, stem = ''] = AFTER_TENSE.exec(words) ?? [];
  const isTensed = closesWithSs(stem) || stem === '없';
  const plain = isTensed ? words.replace(AFTER_TENSE, '$1다') : reworded(words, OTHER_ENDINGS);
  return plain && `${plain}.`;
}

/** A clause as a noun phrase that ends in 것, or null when it tells of no deed. */
export function asDeed(clause: string): string | null {
  const words = bare(clause);
  const lastWord = /[가-힣]*$/.exec(words)?.[0] ?? '';
  const past = [...lastWord].findLastIndex(
    (syllable) => closesWithSs(syllable) && !'있겠'.includes(syllable),
  );
  const deed =
    past < 0 || lastWord.startsWith('거였')
      ? reworded(words, DEED_ENDINGS)
      : `${words.slice(0, words.length - lastWord.length + past + 1)}던 것`;
  return deed && deed.split(' ').length > FEWEST_WORDS && !STATE.test(deed) ? deed : null;
}

/** Ends a promise as a text to a partner would: 챙기겠습니다 reads 챙길게. */
export function asPromise(sentence: string): string | null {
  const words = bare(sentence).replace(/해야겠/, '하겠');
  const [, start, stem] = /^(.*)([가-힣])(?<!야)겠(?:다|어요?|습니다)$/.exec(words) ?? [];
  if (stem) return `${start}${hasBatchim(stem) ? `${stem}을` : assemble([stem, 'ㄹ'])}게.`;
  return /(?:게요?|거야)$/.test(words) ? `${words.replace(/요$/, '')}.` : null;
}

/** Ends a sentence in the past as a text to a partner would. */
export function asTexted(sentence: string): string | null {
  const plain = inCourtStyle(sentence)?.slice(0, -2) ?? '';
  return closesWithSs(plain.slice(-1)) ? `${plain}잖아` : null;
}
