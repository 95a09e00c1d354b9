const STREET_KIND =
  'Street|St|Avenue|Ave|Road|Rd|Boulevard|Blvd|Lane|Ln|Drive|Dr|Court|Ct|Place|Pl|Terrace|Way|Close|Crescent|Gardens|Square';
/** Without capitals to go by, only these kinds are sure, and only after a word that can be a name. */
const SURE_KIND = 'street|st|avenue|ave|rd|blvd|boulevard|(?:road|lane)(?! (?:trip|rage|road))';
const NOT_A_NAME = String.raw`(?:the|an?|my|his|her|our|that|one|way|main|min(?:ute)?s?|hours?|[ap]m|on|in|at|and|for|of)\b`;
const STREET = String.raw`(?:(?:[A-Z][A-Za-z'’]*\.?|\d{1,3}(?:st|nd|rd|th)) ){1,3}(?:${STREET_KIND})|(?:(?!${NOT_A_NAME})[A-Za-z]{3,} (?:${SURE_KIND})|main st(?:reet)?)`;
const FLAT = String.raw`\.?,? (?:(?:[Aa]pt|[Aa]partment|[Uu]nit|[Ff]lat|[Ss]uite)\.? ?#?|#)\d{1,4}[A-Za-z]?`;
const POSTCODE = String.raw`,?(?: [A-Z][a-z]+,?){0,2} (?:[A-Z]{1,2}\d[A-Z\d]? \d[A-Z]{2}|[A-Z]{2} \d{5})`;
const ENGLISH = String.raw`(?<![\w:$£€])\d{1,5}[A-Za-z]?,?\s(?:${STREET})\b(?: [NS][EW]\b)?(?:${FLAT})?(?:${POSTCODE})?`;

/** 로 and 동 also end everyday words, whose number is followed by what it counts. */
const COUNTS_NOTHING = String.raw`(?![\d:%]|[.,~-]\d|\s?(?:대\s?\d|[만천백억원번시분초개명살년월일주달차회점등배잔병장통프퍼킬])|[a-zA-Z])(?=[^가-힣]|[에으로이입인예의까앞근쪽은는을를]|$)`;
const NUMBER = String.raw`\d{1,4}(?:-\d{1,4})?`;
const EVERYDAY_RO = String.raw`(?<!으|그대|이대|제대|맘대|마음대|실제|별|따|서|바|새|주|스스|문자|카드|전화)`;
const KOREAN_PLACES = {
  road: String.raw`[가-힣]{2,8}(?:${EVERYDAY_RO}로(?: ?\d{1,3}번?[가-힣]?길)?|길)\s?${NUMBER}(?:번지|${COUNTS_NOTHING})`,
  lot: String.raw`[가-힣]{1,6}\d?[동리가]\s?(?:${NUMBER}\s?번지|\d{1,4}-\d{1,4}(?<!\D\d-\d)${COUNTS_NOTHING})`,
  flat: String.raw`\d{1,4}동\s?\d{1,4}호`,
};
const KOREAN = String.raw`(?:${KOREAN_PLACES.road}|${KOREAN_PLACES.lot})(?:,?\s${KOREAN_PLACES.flat})?|${KOREAN_PLACES.flat}`;

/** A house and its street. A city or a district alone finds nobody, and stays. */
export const STREET_ADDRESS = new RegExp(`${ENGLISH}|${KOREAN}`, 'g');
