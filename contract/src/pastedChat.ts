import { TEXT_LIMITS } from './limits';
import { isSameName } from './partyNames';
import { placeAsTyped, plainlyTyped, singleSpaced } from './plainTyping';

export interface PastedLine {
  /** Null for the writer's own words around the paste. */
  speaker: string | null;
  /** `YYYY-MM-DD`. */
  day: string | null;
  /** `HH:mm`. */
  time: string | null;
  /** An exact substring of the paste. */
  text: string;
}

export interface PastedChat {
  /** In the order that they first speak. */
  speakers: string[];
  lines: PastedLine[];
}

const CLOCK = String.raw`(?:(?:오전|오후|[ap]m) ?)?\d{1,2}:\d\d(?::\d\d)?(?: ?[ap]\.?m\.?)?`;
const MONTH = '(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]{0,6}';
const DATE = `(?:${[
  String.raw`\d{4}년 ?\d{1,2}월 ?\d{1,2}일`,
  String.raw`\d{1,4}[./-] ?\d{1,2}(?:[./-] ?\d{1,4})?\.?`,
  String.raw`${MONTH} \d{1,2}, \d{4}`,
  String.raw`\d{1,2} ${MONTH} \d{4}`,
].join('|')})`;
const STAMP = `${DATE},?(?: at)? ${CLOCK}`;
const NAME_LENGTH = `{1,${TEXT_LIMITS.chatSpeaker.max}}`;
const NAME = `[^:]${NAME_LENGTH}`;

interface Format {
  header: RegExp;
  /** The numbers of the header's groups. */
  speaker: number;
  stamp: number;
}

function format(header: string, first: 'speaker' | 'stamp'): Format {
  const [speaker, stamp] = first === 'speaker' ? [1, 2] : [2, 1];
  return { header: new RegExp(`^${header}`, 'i'), speaker, stamp };
}

const MESSENGER_FORMATS = Object.values({
  kakaoTalkPc: format(String.raw`\[(.${NAME_LENGTH}?)\] ?\[(${CLOCK})\]`, 'speaker'),
  kakaoTalkPhoneExport: format(`(${STAMP}|${CLOCK}), (${NAME}):`, 'stamp'),
  whatsAppIos: format(String.raw`\[(${STAMP}|${CLOCK})\] (${NAME}):`, 'stamp'),
  whatsAppAndroid: format(`(${STAMP}|${CLOCK}) [-–] (${NAME}):`, 'stamp'),
  whatsAppWeb: format(String.raw`\[(${CLOCK}), ${DATE}\] (${NAME}):`, 'stamp'),
  typedWithTime: format(String.raw`(${NAME}) [(\[](${CLOCK})[)\]] ?:`, 'speaker'),
});

const BULLET = '(?:[-–•>*] )?';
const BOLD = String.raw`(?:\*\*)?`;
const TYPED_NAME = String.raw`(?:[^\s:：,.?!"“]{1,20} ){0,2}[^\s:：,?!"“]{1,20}?`;

/** Prose has these shapes too, so they count only when people take turns. */
const PLAIN_FORMATS = Object.values({
  kakaoTalkPhoneCopy: format(String.raw`\[([^:\[\]]{1,30})\](?= )`, 'speaker'),
  typed: format(`${BULLET}${BOLD}(${TYPED_NAME})${BOLD} ?[:：](?![/)(])${BOLD}`, 'speaker'),
});
const HEADING =
  /^(?:edit|update|eta|tl;? ?dr|p\.?s\.?|note|context|background|info|question|example|reason|problem|issue|point|day|step|first(?:ly)?|second(?:ly)?|also|(?:mon|tues|wednes|thurs|fri|satur|sun)day|(?:my|his|her|their) (?:side|view|point)|(?:the|what|for|here's) .*|.* (?:said|says|asked|replied|wrote|texted|was|is)|상황|배경|요약|결론|질문|문제|이유|참고|추가|첫째|둘째|.요일|.*(?:입장|주장|생각))? ?#?\d*$/i;

const WEEKDAY = '(?:[a-z]{3,6}day|.요일)';
const SYSTEM_LINE = new RegExp(
  `^(?:${[
    `-{0,30} ?(?:${WEEKDAY},? )?${DATE}(?:,? ${WEEKDAY})? ?-{0,30}$`,
    String.raw`\[?${STAMP}(?:$|[\]:,]| [-–] )`,
    '(?:저장한 날짜|date saved) ?:',
    '.{1,80}카카오톡 대화$',
    'kakaotalk chats with ',
    String.raw`talk_.{1,40}\.txt$`,
    String.raw`.{1,60}님[이을] (?:들어왔|나갔|초대했)습니다\.?$`,
  ].join('|')})`,
  'i',
);
const SYSTEM_MESSAGE =
  /^(?:messages and calls are end-to-end encrypted|<media omitted>$|(?:image|video|audio|sticker|gif) omitted$)/i;
const BLANK = /[\s\u200e\u200f\ufeff]/;

interface Span {
  start: number;
  end: number;
}

type Turn = Span & Omit<PastedLine, 'text' | 'day'>;
type Row = Turn & { kind: 'message' | 'system' | 'blank' | 'words' };

/** Reads a chat pasted from KakaoTalk or WhatsApp, or typed as "Name: text". Prose gives null. */
export function parsePastedChat(text: string): PastedChat | null {
  const stamped = readChat(text, MESSENGER_FORMATS);
  if (countMessages(stamped) >= 2) return stamped;

  const plain = readChat(text, PLAIN_FORMATS);
  const voices = plain.speakers.length;
  const someoneSpeaksAgain = countMessages(plain) > voices;
  const namesWriter = plain.speakers.some((speaker) => /^(?:me|나|저)$/i.test(speaker));
  return voices >= 2 && (someoneSpeaksAgain || namesWriter) ? plain : null;
}

function countMessages({ lines }: PastedChat): number {
  return lines.filter((line) => line.speaker !== null).length;
}

function readChat(text: string, formats: Format[]): PastedChat {
  let start = 0;
  const rows = text.split('\n').map((line) => {
    const row = readRow(text, trim(text, { start, end: start + line.length }), formats);
    start += line.length + 1;
    return row;
  });
  const names = [...new Set(rows.flatMap((row) => row.speaker ?? []))];
  const firstSpelling = (speaker: string | null): string | null =>
    names.find((name) => speaker !== null && isSameName(name, speaker)) ?? null;
  const lines = joinRows(rows)
    .map(({ speaker, time, ...span }) => ({
      speaker: firstSpelling(speaker),
      day: null,
      time,
      text: slice(text, trim(text, span)),
    }))
    .filter((line) => line.text !== '' && !SYSTEM_MESSAGE.test(line.text));
  return { speakers: [...new Set(lines.flatMap((line) => line.speaker ?? []))], lines };
}

function readRow(text: string, span: Span, formats: Format[]): Row {
  const typed = slice(text, span);
  const line = singleSpaced(typed);
  for (const { header, speaker: speakerGroup, stamp } of formats) {
    const match = header.exec(line);
    const speaker = match?.[speakerGroup]?.trim();
    if (!match || !speaker) continue;
    const time = readTime(match[stamp] ?? '');
    const splitsClock = /\d:$/.test(match[0]) && /\d/.test(line.charAt(match[0].length));
    if (time === null && (splitsClock || HEADING.test(plainlyTyped(speaker)))) continue;
    const start = span.start + placeAsTyped(typed, match[0].length);
    return { kind: 'message', speaker, time, start, end: span.end };
  }
  const kind = line === '' ? 'blank' : SYSTEM_LINE.test(line) ? 'system' : 'words';
  return { kind, speaker: null, time: null, ...span };
}

/**
 * Words straight under a message are more of that message, and a blank line starts narration.
 * So do words under the last message: crediting the writer's comment to their partner is the
 * worse mistake.
 */
function joinRows(rows: Row[]): Turn[] {
  const lastMessage = rows.map((row) => row.kind).lastIndexOf('message');
  const turns: Turn[] = [];
  let open: Turn | null = null;
  for (const [index, { kind, ...turn }] of rows.entries()) {
    if (kind === 'blank' || kind === 'system') {
      open = null;
    } else if (kind === 'words' && open) {
      open.end = turn.end;
    } else {
      turns.push(turn);
      open = index === lastMessage ? null : turn;
    }
  }
  return turns;
}

function readTime(stamp: string): string | null {
  const [, hours, minutes] = /(\d{1,2}):([0-5]\d)/.exec(stamp) ?? [];
  if (hours === undefined || Number(hours) > 23) return null;
  let hour = Number(hours);
  if (/오후|p\.?m/i.test(stamp)) hour = (hour % 12) + 12;
  if (/오전|a\.?m/i.test(stamp)) hour %= 12;
  return `${String(hour).padStart(2, '0')}:${minutes}`;
}

function trim(text: string, { start, end }: Span): Span {
  while (start < end && BLANK.test(text.charAt(start))) start += 1;
  while (end > start && BLANK.test(text.charAt(end - 1))) end -= 1;
  return { start, end };
}

function slice(text: string, { start, end }: Span): string {
  return text.slice(start, end);
}
