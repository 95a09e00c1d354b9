import type { Language } from '@couple-verdict/contract';
import { tightened, type Ink } from './ink';
import { heightOf, LINE_HEIGHT, type Box } from './picture';
import type { LineReading, Reading, Recognise } from './recognition';

/** A reading this confident needs no second opinion. */
const SURE = 91;
/** How much surer the other language must be to overrule the chat's own. */
const HOME_ADVANTAGE = 25;
const HANGUL = /[가-힣ㄱ-ㅣ]/;
/** Two capitals are more often a Hangul syllable. */
const LATIN_WORD = /^(?:[A-Za-z]{3,}|[A-Za-z][a-z]|OK|TV|PC|DM)\d*[.,!?]*$/;
/** What an emoji's remains are read as, at either end of a line. */
const STRAY_SYMBOLS = /^(?:[&“”«»©®@#=^_{}\\¢°·ㆍ] )+|(?: [&“”«»©®@#=^_{}\\¢°·ㆍ<>]+)+$/g;

/** The Korean engine has no Latin letters, so words such as "ok" are taken from the English one. */
async function withLatinWords(
  recognise: Recognise,
  ink: Ink,
  line: Box,
  english: LineReading,
): Promise<string | null> {
  const readKorean = async (left: number, right: number): Promise<Reading> => {
    const box = tightened(ink, { ...line, left, right });
    return box ? recognise(ink, box, 'ko') : { text: '', confidence: 0 };
  };
  const parts: string[] = [];
  let done = line.left;
  for (const word of english.words) {
    if (word.confidence < 75 || !LATIN_WORD.test(word.text)) continue;
    if ((await readKorean(word.left, word.right)).confidence > word.confidence - 5) continue;
    parts.push((await readKorean(done, word.left - 1)).text, word.text);
    done = word.right + 1;
  }
  if (parts.length === 0) return null;
  return [...parts, (await readKorean(done, line.right)).text].join(' ').trim();
}

/** In a phone's typeface, "I" is a bare stroke, and some small letters are their capitals' shape. */
function mended(text: string, line: Box): string {
  const hasNoTallLetter = heightOf(line) < 0.62 * LINE_HEIGHT && /^[cosuvwxz ]+$/i.test(text);
  return (hasNoTallLetter ? text.toLowerCase() : text)
    .replace(STRAY_SYMBOLS, '')
    .replace(/(?<=^|[ ("])[|l](?=$|[ ,.?!]|['’](?:m|ll|ve|d)\b)/g, 'I')
    .replace(/^([ckosuvwxz])\1$/i, (pair, letter: string) => (pair[1] === letter ? pair : letter))
    .replace(/\.*…[.…]*/g, '...')
    .replace(/[‘’]/g, "'");
}

export async function readLine(
  recognise: Recognise,
  ink: Ink,
  line: Box,
  language: Language,
): Promise<Reading> {
  const own = await recognise(ink, line, language);
  const fitsScript = language === 'en' || HANGUL.test(own.text);
  // English that is this much less sure is still English.
  if (fitsScript && own.confidence >= (language === 'en' ? SURE - HOME_ADVANTAGE : SURE))
    return { ...own, text: mended(own.text, line) };

  const other = await recognise(ink, line, language === 'en' ? 'ko' : 'en');
  const [english, korean] = language === 'en' ? [own, other] : [other, own];
  const lead = korean.confidence - english.confidence;
  const isKorean =
    HANGUL.test(korean.text) &&
    (language === 'ko' ? lead > -HOME_ADVANTAGE : lead > HOME_ADVANTAGE && korean.confidence > 75);
  const isWordless = language === 'ko' && lead > 0;
  if (!isKorean && !isWordless) return { ...english, text: mended(english.text, line) };
  const text = (await withLatinWords(recognise, ink, line, english)) ?? korean.text;
  return { ...korean, text: mended(text, line) };
}

export async function languageOf(recognise: Recognise, ink: Ink, line: Box): Promise<Language> {
  const [english, korean] = await Promise.all([
    recognise(ink, line, 'en'),
    recognise(ink, line, 'ko'),
  ]);
  return korean.confidence > english.confidence && HANGUL.test(korean.text) ? 'ko' : 'en';
}
