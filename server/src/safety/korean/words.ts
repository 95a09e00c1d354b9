import { oneOf } from '../signs';

// People leave spaces out, so every space in a Korean phrase is optional.

/** Up to `most` characters of the same sentence. */
export function gap(most: number): string {
  return `[^.]{0,${most}}`;
}

export const WORD_START = '(?<![가-힣])';
/** An optional particle, and the space after it. */
export const PARTICLE = '(?:[을를이가은는도만]|까지)? ';
export const PARTNER = oneOf(`
  남자 친구|여자 친구|남친|여친|남편|아내|와이프|신랑|애인|오빠|배우자|집사람|약혼자|동거남|동거녀|그 사람|걔|상대방
`);
export const ME = `(?:저를|나를|${WORD_START}[절날])`;
export const IF_I_LEAVE = oneOf('헤어지|헤어질|이혼|떠나면|그만 만나|나가면|나가겠|안 만나 주');
