import { TEXT_LIMITS } from '../limits';
import { CLOCK } from './clocks';
import { DATE, FULL_DATE } from './dates';

/** How one messenger opens a message. */
export interface Format {
  header: RegExp;
  /** What the header's groups hold, in order. */
  groups: ('speaker' | 'date' | 'clock')[];
  /** A message may stand in double quotes, as in a CSV file. */
  quotes?: true;
}

/** A space in `source` stands for a tab too. */
export const lineStart = (source: string): RegExp =>
  new RegExp(`^(?:${source.replace(/ /g, String.raw`\s`)})`, 'i');

function format(header: string, ...groups: Format['groups']): Format {
  return { header: lineStart(header), groups };
}

const NAME_LENGTH = `{1,${TEXT_LIMITS.chatSpeaker.max}}`;
const NAME = `(.${NAME_LENGTH}?)`;
/** Not the colon of a smiley, a link or a clock. */
const COLON = String.raw` ?[:：](?![)(/\d])`;
/** Between a date and its clock. */
export const AT = '[,،.]?(?: (?:at|à|às|a las?|um|om|alle|pukul))?[ T]';
const STAMP = `(?:(${DATE})${AT})?(${CLOCK})`;
const FULL_STAMP = `(${FULL_DATE})${AT}(${CLOCK})`;
const stampFirst = (header: string): Format => format(header, 'date', 'clock', 'speaker');
const nameFirst = (header: string): Format => format(header, 'speaker', 'date', 'clock');

/** The message follows on the same line. */
export const STAMPED = Object.values<Format>({
  whatsAppAndroid: stampFirst(`${STAMP} [-–] ${NAME}${COLON}`),
  whatsAppWeb: format(
    String.raw`\[(${CLOCK}),? (${FULL_DATE})\] ${NAME}${COLON}`,
    'clock',
    'date',
    'speaker',
  ),
  whatsAppIosAndTelegram: stampFirst(String.raw`\[${STAMP}\] ${NAME}${COLON}`),
  kakaoTalkPc: format(String.raw`\[${NAME}\] ?\[(${CLOCK})\]`, 'speaker', 'clock'),
  kakaoTalkCsv: { ...stampFirst(`"?${FULL_STAMP}"?[,;](?! )"?${NAME}"?[,;]`), quotes: true },
  kakaoTalkPhone: stampFirst(`${STAMP}, ${NAME}${COLON}`),
  line: { ...stampFirst(String.raw`${STAMP}\t${NAME}\t`), quotes: true },
  oldWhatsApp: stampFirst(`${FULL_STAMP}:? (?![-–] )${NAME}${COLON}`),
  typedWithTime: format(
    String.raw`([^:]${NAME_LENGTH}) [(\[](${CLOCK})[)\]] ?:`,
    'speaker',
    'clock',
  ),
});

const SHORT_NAME = String.raw`((?:[^\s:：,.?!"“]{1,20} ){0,2}[^\s:：,?!"“]{1,20}?)`;

/** The message follows on the lines below. */
export const STAMPED_ABOVE = Object.values({
  telegram: nameFirst(String.raw`${NAME}, \[${STAMP}\]:?$`),
  // "Today at" stands in the date's place, and gives no day.
  discord: nameFirst(String.raw`${NAME} (?:—|–|-{1,2}) (?:(${DATE}|\D{2,24}?)${AT})??(${CLOCK})$`),
  weChat: nameFirst(`${SHORT_NAME} ${FULL_STAMP}$`),
});

/** LINE on a computer. Nothing marks the name's end, so this takes its first word. */
export const SPACED = [format(String.raw`(${CLOCK}) (\S${NAME_LENGTH})(?= )`, 'clock', 'speaker')];

const BULLET = '(?:[-–•>*] )?';
const BOLD = String.raw`(?:\*\*)?`;

/** Prose has these shapes too, so they count only when people take turns. */
export const PLAIN = Object.values({
  kakaoTalkPhoneCopy: format(String.raw`\[([^:\[\]]{1,30})\](?= )`, 'speaker'),
  weChatMail: format(`${SHORT_NAME} (${CLOCK})$`, 'speaker', 'clock'),
  boldName: format(String.raw`\*\*${SHORT_NAME}\*\*$`, 'speaker'),
  typed: format(`${BULLET}${BOLD}${SHORT_NAME}${BOLD} ?[:：](?![/)(])${BOLD}`, 'speaker'),
});

/** What opens a line of prose where a name would open a message. */
export const HEADING =
  /^(?:edit|update|eta|tl;? ?dr|p\.?s\.?|note|context|background|info|question|example|reason|problem|issue|point|day|step|first(?:ly)?|second(?:ly)?|also|(?:mon|tues|wednes|thurs|fri|satur|sun|to|yester)day|(?:my|his|her|their) (?:side|view|point)|(?:the|what|for|here's) .*|.* (?:said|says|asked|replied|wrote|texted|was|is)|(?:.* )?(?:at|on|by|around|about|until|since)|상황|배경|요약|결론|질문|문제|이유|참고|추가|첫째|둘째|어제|오늘|.요일|.*(?:입장|주장|생각))? ?#?\d*$/i;
