const ENGLISH_SWEARING =
  /f[u*]ck|\bf\*{2,}|\b(?:fck\w*|fuk\w*|stfu|wtf|(?:bull|horse|dip|bat|ape)?sh[i*!]t(?:s|t?y|ti\w+|head\w*|show|hole|e)?|b[i*!]tch\w*|(?:dumb|jack|smart)?(?:ass|arse)(?:holes?|hat|ed)?|bastards?|cunts?|dickheads?|(?:a|such a) (?:dick|prick)|douche\w*|piss(?:ed|ing|y)?|god?damn\w*|damn(?:ed|it)?|twats?|wankers?)\b/;
const ENGLISH_SLURS =
  /\b(?:sluts?|slutty|whores?|skanks?|retard(?:s|ed)?|fag(?:got)?s?|dykes?|trann(?:y|ies)|nigg(?:er|a)s?|kikes?|spics?|gooks?|chinks?(?! (?:in|of)))\b/;
const KOREAN_SWEARING =
  /(?<![가-힣])(?:[아개]|이런)?(?:[씨시]\d?[발팔](?![점역])|씨[바빨]|씹[새년놈할창]|새끼(?! ?(?:손|발|고양|강아|를 낳))|썅|개소리|개같|닥쳐(?![오온올왔서도])|ㅅㅂ|ㅆㅂ|ㅂㅅ|ㅈㄴ|ㅈㄹ|존나|졸라 (?:짜증|싫|웃))|(?<![날솜글저가])씨발|개[새색][끼기]|[병븅]신|지랄|좆|염병|미친 ?(?:놈|년|새끼)|[또돌]라이|아가리|엿 ?먹|(?<![가-힣])등신(?!대)/;
const KOREAN_SLURS =
  /김치녀|된장녀|한남충|맘충|틀딱|짱깨|쪽바리|깜둥이|똥꼬충|창녀|화냥년|걸레 ?(?:같은 )?년|쌍[년놈]/;

const PATTERNS = [ENGLISH_SWEARING, ENGLISH_SLURS, KOREAN_SWEARING, KOREAN_SLURS];

export function hasProfanity(text: string): boolean {
  const folded = text.normalize('NFC').toLowerCase();
  return PATTERNS.some((pattern) => pattern.test(folded));
}
