import { oneOf } from '../signs';

// People leave spaces out, so every space in a Korean phrase is optional.

/** Up to `most` characters of the same sentence. */
export function gap(most: number): string {
  return `[^.]{0,${most}}`;
}

/** In Unicode, an open syllable is followed by its forms with each of 27 final consonants. */
export const FINALS_PER_VOWEL = 28;

/** Open syllables with any final consonant, as endings and typos add one: 치 gives 친, 칠, 침, 칩. */
export function inflected(syllables: string): string {
  const ranges = [...syllables].map(
    (open) => `${open}-${String.fromCharCode(open.charCodeAt(0) + FINALS_PER_VOWEL - 1)}`,
  );
  return `[${ranges.join('')}]`;
}

export const WORD_START = '(?<![가-힣])';
/** An optional particle, and the space after it. */
export const PARTICLE = '(?:[을를이가은는도만]|까지)? ';
export const PARTNER = oneOf(`
  남자 친구|여자 친구|남친|여친|남편|아내|와이프|신랑|애인|오빠|배우자|집사람|약혼자|동거남|동거녀|그 사람|걔|상대방
  (?:애|애들|아이|애기) (?:아빠|엄마)
`);
/** A given name, known by the syllables that most are made of: 민수, 지은이. */
export const NAME = `${WORD_START}[민지수서현준영은예유하도승재태성정진혜소다동상윤주채시우희연미경][수준호우민현훈석진영은연희아원윤빈서혜정린나경철규혁]이?`;
export const ME = `(?:저를|나를|${WORD_START}(?:절|(?<!(?:그|첫|다음|시험|생일) )날))`;
export const IF_I_LEAVE = oneOf('헤어지|헤어질|이혼|떠나면|그만 만나|나가면|나가겠|안 만나 주');
