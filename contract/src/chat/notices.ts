import { CLOCK } from './clocks';
import { DATE, FULL_DATE } from './dates';
import { AT, lineStart } from './formats';

const WEEKDAY = String.raw`(?:(?:mon|tue|wed|thu|fri|sat|sun)[a-z]{0,6}|.(?:요일|曜日)|星期.|[a-zäéá]{2,10}\.?(?=,))`;
const RULE = '[-—–]{0,40}';

/** A line that opens a day. Its group is the date. */
export const DIVIDER = lineStart(
  String.raw`${RULE} ?(?:${WEEKDAY},? )?(${FULL_DATE})(?:,? ${WEEKDAY}| ?[(（].{1,9}[)）])? ?${RULE}$`,
);

/** A line that the messenger wrote, with no sender. */
export const SYSTEM_LINE = lineStart(
  [
    String.raw`\[?${DATE}${AT}${CLOCK}(?:$|[\]:,]| [-–] )`,
    String.raw`${CLOCK}\t`,
    '(?:저장한 날짜|저장일시|date saved|saved on|保存日[時期]|儲存日期) ?[:：]',
    '.{1,80}(?:카카오톡 대화|with kakaotalk chats)$',
    'kakaotalk chats with ',
    String.raw`\[line\] `,
    '"?date"?[,; ]"?user"?[,; ]"?message"?$',
    String.raw`talk_.{1,40}\.txt$`,
    String.raw`.{1,60}님[이을] (?:들어왔|나갔|초대했)습니다\.?$`,
    String.raw`메시지가 삭제되었습니다\.$`,
    String.raw`option: .*\(\d+ votes?\)$`,
    '-{10,}$',
  ].join('|'),
);

const FILE = String.raw`\S.{0,120}\.[a-z][a-z\d]{1,4}`;
const MEDIA =
  'photo|image|picture|video(?: message| note)?|album|sticker|gif|file|audio|voice(?: message)?|location|contact|link|poll|animated sticker|사진|동영상|스티커|이모티콘|파일|음성 ?메시지|写真|動画|スタンプ|ファイル|ボイスメッセージ|图片|视频|语音|表情|动画表情|照片|影片|貼圖';

const ATTACHMENTS = [
  '<[^<>]{0,30}(?:m[eéí]di[aeo]|мед[иі]а|미디어|メディア|媒[体體]|影音|omitted|الوسائط|medya|मीडिया)[^<>]{0,30}>',
  `<[^<>:]{2,20}: ${FILE}>`,
  String.raw`(?:img|vid|ptt|aud|stk|doc)-\S+ \(.{2,30}\)`,
  String.raw`${FILE} \((?:file attached|파일 첨부됨|datei angehängt|archivo adjunto|fichier joint|arquivo anexado|file allegato)\)`,
  `(?:${FILE}.{0,20} )?(?:${MEDIA}|document|contact card) omitted`,
  String.raw`(?:이미지|비디오|오디오|문서|${MEDIA}) (?:생략|제외)됨`,
  String.raw`(?:bild|imagen|imagem|immagine|v[ií]d[eé]o|[aá]udio|image|sticker|gif|figurinha) (?:weggelassen|omitid[oa]|absente?|omis|ocultad[oa]|omess[oa])`,
  String.raw`\[ ?(?:[^\s\w]{1,8} )?(?:${MEDIA})(?: ?[:,] .{0,120})? ?\]`,
  String.raw`\[ ?(?:in reply to|forwarded from) .{1,80}\]`,
  String.raw`사진(?: \d+장)?|동영상|이모티콘|음성메시지|photo|\d+ photos|video|image|emoticons?|voice note|poll:|null`,
  `(?:파일|file): ${FILE}`,
  String.raw`(?:location: |지도: )\S.*`,
  'live location shared',
];
const DELETIONS = [
  'this message (?:was|has been) deleted|you deleted this message|waiting for this message.*',
  '.{1,60} (?:unsent|recalled) a message',
  '삭제된 메시지입니다|(?:이 )?메시지[가는를] 삭제(?:되었|했)습니다',
  'diese nachricht wurde gelöscht|du hast diese nachricht gelöscht',
  'se eliminó este mensaje|eliminaste este mensaje|este mensaje fue eliminado',
  'ce message a été supprimé|vous avez supprimé ce message',
  '(?:es[st]a mensagem foi|mensagem) apagada|você apagou es[st]a mensagem',
  'questo messaggio è stato eliminato|hai eliminato questo messaggio',
  'dit bericht is verwijderd|pesan ini (?:telah )?dihapus|данное сообщение удалено',
  'このメッセージは削除されました|.{0,60}撤回了一条消息|[这這此].{0,4}[已被]+[删刪]除',
];
const EVENTS = [
  String.raw`(?:missed|silenced) (?:group )?(?:voice|video) call(?:[.,] .{1,40})?`,
  String.raw`(?:voice|video) call[.,] (?:no answer|\d+ (?:sec|min|hr)).{0,30}`,
  '☎️? ?(?:call time|missed call|no answer|cancell?ed|통화|부재중|通話|不在着信).{0,30}',
  String.raw`(?:보이스톡|페이스톡) ?(?:해요|취소|부재중|응답 ?없음|[\d:]{4,8})|부재중 (?:음성|영상) ?통화`,
  'verpasster (?:sprach|video)anruf|(?:video)?llamada perdida|appel (?:vocal|vidéo) manqué',
  '.{0,40} (?:are|sind|están|sont|são) .{0,40}(?:end-to-end encrypted|ende-zu-ende|de extremo a extremo|de bout en bout|de ponta a ponta).*',
  '메시지와 통화는 종단간 암호화.*',
  'your security code with .{1,60} changed.*',
];
const NOTICE = new RegExp(
  `^(?:${[...ATTACHMENTS, ...DELETIONS, ...EVENTS].join('|')})[.。]?$`,
  'i',
);
/** Notices are short, and this keeps the pattern's work small. */
const LONGEST = 300;

/** Whether a message is an attachment, a deleted message or a call, and so nobody's words. */
export function isNotice(text: string): boolean {
  return (
    text.length <= LONGEST &&
    NOTICE.test(text.replace(/[\u200e\u200f]/g, '').replace(/\s{2,}|[^\S ]/g, ' '))
  );
}

const MARK =
  /(?:<[^<>]{0,40}(?:edit|수정|편집|bearbeitet|modifi|bewerkt|編集)[^<>]{0,20}>|<attached: [^<>]{1,130}>|\u200e<[^<>]{1,150}>|\((?:edited|수정됨)\)|(?:image|video|gif) omitted)$/i;

/** The length of what the messenger put after the sender's words, such as "(edited)". */
export function markLength(text: string): number {
  return /[>)d]$/.test(text) ? (MARK.exec(text.slice(-LONGEST))?.[0].length ?? 0) : 0;
}
