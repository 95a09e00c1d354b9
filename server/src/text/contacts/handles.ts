const LETTER = String.raw`\wÀ-ž`;
const EMAIL_SHAPES = {
  latin: String.raw`(?<![${LETTER}.%+-])(?:\w')?[${LETTER}.%+-]{1,64}(?:[@＠]| [@＠] )[a-z\d-]{1,63}(?:\.[a-z\d-]{1,63}){0,4}\.[a-z]{2,24}`,
  withHangulDomain: String.raw`[\w.-]{1,64}[@＠][가-힣]{2,12}(?:\.[a-z]{2,24}){0,2}`,
};
export const EMAIL = new RegExp(Object.values(EMAIL_SHAPES).join('|'), 'gi');
const TIME_OR_PLACE = String.raw`\d{1,4}(?:[:.]\d\d)?(?:[ap]m|ish)?|home|work|school|night|noon|midnight|lunch|dinner`;
/** "@7pm", "@home" and "me@home" are shorthand. */
export const HANDLE = new RegExp(
  String.raw`(?<!\w)[@＠](?!(?:${TIME_OR_PLACE})(?![\w.]*\w))(?:[${LETTER}][${LETTER}.-]{0,30}[${LETTER}]|[가-힣]{2,12}\w{0,20})`,
  'gi',
);

const PROFILE_SITES = [
  '(?:instagram|facebook|fb|twitter|x|tiktok|snapchat|youtube|linkedin|reddit|threads|onlyfans)[.]com',
  '(?:open|story|pf|qr)[.]kakao[.]com',
  'blog[.]naver[.]com',
  '(?:t|m|wa|line|signal)[.]me',
  'threads[.]net|bsky[.]app|linktr[.]ee|discord[.]gg|instagr[.]am',
];
export const PROFILE_LINK = new RegExp(
  String.raw`(?<![\w-])(?:https?://)?(?:(?:www|m|vm)\.)?(?:${PROFILE_SITES.join('|')})/[\w@./?=&%+-]*[\w/]`,
  'gi',
);

const MESSENGER = String.raw`(?:카카오톡|카카오|카톡|인스타그램|인스타|라인|텔레그램|텔레|디스코드|디코|트위터|틱톡|페북|\b(?:kakao(?: ?talk)?|katalk|insta(?:gram)?|ig|snap(?:chat)?|line|telegram|whatsapp|wechat|discord|twitter|tiktok|facebook))`;
const CALLED_ID = String.raw`\s?(?:아이디|계정|(?:id|handle|username)\b)`;
const LINKING = String.raw`(?:[은는이가]|\sis)?\s?[:=]?\s{0,2}['"‘“]?`;
/** Where nothing calls it an id, or "is" may lead to plain English, only its shape tells. */
const UNLIKE_A_WORD = String.raw`(?=[a-z]*(?:[\d_]|\.[a-z]))`;
const ID = String.raw`[a-z_][\w.-]{1,30}\w`;
/** The words that announce it stay, as the group `label`. */
export const MESSENGER_ID = new RegExp(
  String.raw`(?<label>${MESSENGER}(?:${CALLED_ID}(?!\sis)${LINKING}|(?:${CALLED_ID})?${LINKING}${UNLIKE_A_WORD}))(?<![a-z])${ID}`,
  'gi',
);
