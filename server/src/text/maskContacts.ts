export const CONTACT_MASK = '•••';

const MAY_HOLD_CONTACT = /[@＠]|\d{3}|[+0]\d|[０-９]|공일공/;

const LETTER = String.raw`\wÀ-ž`;
const EMAIL_SHAPES = {
  latin: String.raw`(?<![${LETTER}.%+-])(?:\w')?[${LETTER}.%+-]{1,64}(?:[@＠]| [@＠] )[a-z\d-]{1,63}(?:\.[a-z\d-]{1,63}){0,4}\.[a-z]{2,24}`,
  withHangulDomain: String.raw`[\w.-]{1,64}[@＠][가-힣]{2,12}(?:\.[a-z]{2,24}){0,2}`,
};
const EMAIL = new RegExp(Object.values(EMAIL_SHAPES).join('|'), 'gi');
/** "@7pm" is a time and "me@home" is shorthand. */
const HANDLE = new RegExp(
  String.raw`(?<!\w)[@＠](?!\d{1,4}(?:[:.]\d\d)?(?:[ap]m|ish)?(?![\w.]*\w))(?:[${LETTER}][${LETTER}.-]{0,30}[${LETTER}]|[가-힣]{2,12}\w{0,20})`,
  'gi',
);

const GAP = String.raw`(?: ?[-.‐-―−ㅡ_/·]\s?|\s{1,2})?`;
const KOREAN_NUMBER = String.raw`(?:1[016-9]|2|[3-6][1-5]|70|50\d)\)?(?:~|${GAP})\d{3,4}(?:~|${GAP})\d{4}`;
/** No amount looks like these, so they are hidden whatever stands beside them. */
const SURE_PHONES = {
  korean: String.raw`\(?0${KOREAN_NUMBER}`,
  koreanInWords: String.raw`공일공(?:${GAP}[공영일이삼사오육칠팔구\d]){8}`,
  // As in Britain, Ireland, Australia and Japan.
  withLeadingZero: String.raw`\(?0[1-9](?:\d{2,3}\)?${GAP}\d{3}${GAP}\d{3}|\d{1,2}\)?${GAP}\d{3}${GAP}\d{4}|\d\)?${GAP}\d{4}${GAP}\d{4}|\)? \d{4} \d{4}|\d{2} \d{4} \d{3})`,
  inPairs: String.raw`0[1-9](?:(?: \d\d){4}|(?:\.\d\d){4})`,
  fullWidth: '[０-９](?:[-－ ]?[０-９]){8,12}',
};
const LIKELY_PHONES = {
  international: String.raw`(?:\(?\+|00(?=[1-9]))\d(?:[-.‐-― ()]{0,3}\d){7,14}`,
  koreanFromAbroad: String.raw`\(?82${GAP}${KOREAN_NUMBER}`,
  american: String.raw`(?:1${GAP})?\(?[2-9]\d{2}\)?${GAP}\d{3}${GAP}\d{4}`,
  // A range such as 500-1000 ends in a round number.
  local: String.raw`[2-9]\d{2}-(?!\d\d[05]0)\d{4}`,
  indian: String.raw`[6-9]\d{4} (?!\d{3}00)\d{5}`,
};
const MONEY_BEFORE = String.raw`(?<![$£€₩]|\d\.)`;
const MONEY_AFTER = String.raw`(?!\.\d| ?(?:원(?![래하한해])|만 ?원|달러|won\b(?!['’])|dollars|pounds))`;
const PHONE = new RegExp(
  String.raw`(?<!\d)(?:${Object.values(SURE_PHONES).join('|')}|${MONEY_BEFORE}(?:${Object.values(LIKELY_PHONES).join('|')})${MONEY_AFTER})(?!\d)`,
  'g',
);

/** Hides phone numbers, e-mail addresses and @handles. Dates, times, money and ratios stay. */
export function maskContacts(text: string): string {
  if (!MAY_HOLD_CONTACT.test(text)) return text;
  return text
    .replace(EMAIL, CONTACT_MASK)
    .replace(HANDLE, CONTACT_MASK)
    .replace(PHONE, CONTACT_MASK);
}
