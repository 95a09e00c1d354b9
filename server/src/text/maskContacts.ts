export const CONTACT_MASK = '•••';

const MAY_HOLD_CONTACT = /[@＠]|\d{3}|\+\d|[０-９]|공일공/;

const EMAIL =
  /(?<![\w.%+-])[\w.%+-]{1,64}(?:[@＠]| [@＠] )[a-z\d-]{1,63}(?:\.[a-z\d-]{1,63}){0,4}\.[a-z]{2,24}/gi;
/** "@7pm" is a time and "me@home" is shorthand. */
const HANDLE =
  /(?<!\w)[@＠](?!\d{1,4}(?:[:.]\d\d)?(?:[ap]m|ish)?(?![\w.]*\w))(?:\w[\w.]{0,30}\w|[가-힣]{2,12})/gi;

const GAP = String.raw`(?: ?[-.‐-―−_/·] ?| {1,2})?`;
const PHONE_SHAPES = {
  international: String.raw`(?:\(?\+|00(?=[1-9]))\d(?:[-.‐-― ()]{0,3}\d){7,14}`,
  korean: String.raw`\(?(?:0|82${GAP})(?:1[016-9]|2|[3-6][1-5]|70|50\d)\)?${GAP}\d{3,4}${GAP}\d{4}`,
  koreanInWords: String.raw`공일공(?:${GAP}[공영일이삼사오육칠팔구\d]){8}`,
  british: String.raw`\(?0[1-37-8](?:\d{3}\)?${GAP}\d{3}${GAP}\d{3}|\d{2}\)?${GAP}\d{3}${GAP}\d{4}|\d\)?${GAP}\d{4}${GAP}\d{4}|\d{2} \d{4} \d{3})`,
  american: String.raw`(?:1${GAP})?\(?[2-9]\d{2}\)?${GAP}\d{3}${GAP}\d{4}`,
  // A range such as 500-1000 ends in a round number.
  local: String.raw`[2-9]\d{2}-(?!\d\d[05]0)\d{4}`,
};
const MONEY_BEFORE = String.raw`(?<![\d$£€₩]|\d\.)`;
const MONEY_AFTER = String.raw`(?!\d|\.\d| ?(?:원(?!래)|만 ?원|달러|won\b(?!['’])|dollars|pounds))`;
const PHONE = new RegExp(
  `${MONEY_BEFORE}(?:${Object.values(PHONE_SHAPES).join('|')})${MONEY_AFTER}|[０-９](?:[-－ ]?[０-９]){8,12}`,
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
