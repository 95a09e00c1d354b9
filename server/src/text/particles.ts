import { hasBatchim, josa } from 'es-hangul';

/** Each particle after a consonant and after a vowel, and what must follow for it to be one. */
const PARTICLES = [
  ['이', '가', '$'],
  ['은', '는', ''],
  ['을', '를', '$'],
  ['과', '와', ''],
  ['이었', '였', ''],
  ['이에요', '예요', ''],
  ['이', '', '[랑나라란며든야]'],
].map(([closed = '', open = '', next]) => ({
  closed,
  open,
  pattern: new RegExp(`^(?:${closed}|${open})(?=${next})`),
}));

const DIGIT_SOUNDS = '영일이삼사오육칠팔구';
const ENDS_IN_L = /(?:le?|\br)$/i;
const ENDS_IN_CONSONANT = /(?:[mn]|ng|[aeiou]n?ne|ck|[aeiou][bkp]|tt)$/i;

/** A syllable that ends as the name does when read aloud: es-hangul knows only Hangul. */
function lastSound(name: string): string {
  const spoken = name.replace(/[^가-힣a-z\d]+$/i, '');
  const last = spoken.slice(-1);
  if (/[가-힣]/.test(last)) return last;
  if (/\d/.test(last)) return DIGIT_SOUNDS.charAt(Number(last));
  if (ENDS_IN_L.test(spoken)) return '엘';
  return ENDS_IN_CONSONANT.test(spoken) ? '엔' : '이';
}

/** Makes the Korean ending written after a placeholder agree with the name that replaces it. */
export function fitParticle(name: string, written: string): string {
  if (written === '') return '';
  const ending = written.replace(/\([은는이가을를과와으]\)/, '');
  const sound = lastSound(name);
  if (/^으?로/.test(ending)) return ending.replace(/^으?로/, josa.pick(sound, '으로/로'));
  const particle = PARTICLES.find(({ pattern }) => pattern.test(ending));
  if (!particle) return ending;
  return ending.replace(particle.pattern, hasBatchim(sound) ? particle.closed : particle.open);
}
