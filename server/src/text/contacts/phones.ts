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
/** With a time after it, "01.02.2026" has a phone number's shape. */
const DATE = String.raw`[0-3]\d[-./][0-3]\d[-./]20\d\d \d`;
const MONEY_BEFORE = String.raw`(?<![$£€₩]|\d\.)`;
const MONEY_AFTER = String.raw`(?!\.\d| ?(?:원(?![래하한해])|만 ?원|달러|won\b(?!['’])|dollars|pounds))`;
export const PHONE = new RegExp(
  String.raw`(?<!\d|\b[0-3]\d[-./](?=[0-3]\d[-./]20\d\d ))(?!${DATE})(?:${Object.values(SURE_PHONES).join('|')}|${MONEY_BEFORE}(?:${Object.values(LIKELY_PHONES).join('|')})${MONEY_AFTER})(?!\d)`,
  'g',
);
