export type Gender = 'male' | 'female';

interface PartnerWord {
  /** What a question calls them. A small model tells "the boyfriend" from the writer far better. */
  noun: string;
  gender: Gender | null;
  en: string;
  ko: string;
}

const PARTNER: PartnerWord = {
  noun: "the writer's partner",
  gender: null,
  en: 'partner|spouse',
  ko: '애인',
};
const WORDS: PartnerWord[] = [
  { noun: 'the boyfriend', gender: 'male', en: 'boyfriend|bf', ko: '남자 ?친구|남친' },
  { noun: 'the girlfriend', gender: 'female', en: 'girlfriend|gf', ko: '여자 ?친구|여친' },
  { noun: 'the husband', gender: 'male', en: 'husband|hubby', ko: '남편|신랑|예랑이' },
  { noun: 'the wife', gender: 'female', en: 'wife', ko: '아내|와이프|집사람' },
  { noun: 'the fiancée', gender: 'female', en: 'fianc[eé]e', ko: '약혼녀' },
  { noun: 'the fiancé', gender: null, en: 'fianc[eé]', ko: '약혼자' },
  PARTNER,
];

export const ENGLISH_PARTNER = WORDS.map(({ en }) => en).join('|');
/** "친구 남편" and "전 남친" are somebody else. */
export const KOREAN_PARTNER = `(?<![가-힣]|(?:^| )(?:전|친구|언니|동생|누나|형|걔)의? )(?:${WORDS.map(({ ko }) => ko).join('|')})`;

const SOMEONE_ELSES = String.raw`(?<!(?:\b(?:his|her|their|a|ex)|['’]s)[ -])`;

/** The word that a statement first uses for the writer's partner. */
export function partnerWordIn(text: string): PartnerWord {
  const found = WORDS.map((word) => ({
    word,
    at: text.search(new RegExp(`${SOMEONE_ELSES}\\b(?:${word.en})(?![a-zé])|${word.ko}`, 'i')),
  })).filter(({ at }) => at >= 0);
  return found.sort((one, other) => one.at - other.at)[0]?.word ?? PARTNER;
}
