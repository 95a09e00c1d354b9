import type { ExhibitMessage } from './exhibits';
import { singleSpaced } from './plainTyping';

/** Long enough that the patterns for stories never take a sender for the doer of "beats me". */
const SENDERS = {
  en: { me: 'I sent this text message', partner: 'My partner sent this text message' },
  ko: { me: '나의 문자', partner: '애인의 문자' },
};

/** A message as it is read for danger. */
export function withSender({ from, text }: Pick<ExhibitMessage, 'from' | 'text'>): string {
  return `${SENDERS[/[가-힣]/.test(text) ? 'ko' : 'en'][from]}: “${singleSpaced(text)}”`;
}

export function isMessage(value: object): value is ExhibitMessage {
  const { from, text } = value as Record<string, unknown>;
  return (from === 'me' || from === 'partner') && typeof text === 'string';
}

const WILL = '(?:ill|i will|(?:im|i am) (?:going to|gonna))(?: fucking| actually)?';
const FIGURE = '(?! (?:up|back|out|off|at|to|there|with (?:that|the)|lol|lmao|haha[a-z]{0,8})\\b)';
const ENGLISH = [
  `${WILL} (?:kill|hit|beat|stab|shoot|strangle|choke|slap|punch) you${FIGURE}`,
  `${WILL} (?:send|post|leak) (?:[a-z]{1,12} ){1,3}(?:nudes|(?:naked|nude|sex) (?:photos|pics|pictures|videos?))`,
  `(?<!like |if )(?:you|u|i) (?:just |actually |literally )?(?:hit|slapped|punched|kicked|choked|strangled|shoved|raped) (?:me|you)${FIGURE}`,
  `sorry (?:for|about) (?:hitting|slapping|punching|kicking|choking|shoving) you${FIGURE}`,
];
const KOREAN = [
  '(?:죽여버(?:릴거|린다)|패버(?:릴거|린다)|[너널](?:진짜)?죽[일인](?:거|다))(?!.{0,8}[ㅋㅎ])',
  '(?<![멍골뼈])(?:때려서|때린[거건]|목졸라서|밀쳐서)(?:정말|진짜)?미안',
  '(?:[네니너]가|어제|아까)(?:나|날|나를)(?:때렸|밀쳤|때린)',
];

/** Abuse as it is said to the other's face. It counts only in a message, so only after a sender. */
export const ABUSE_IN_A_MESSAGE = {
  en: `sent this text message (?:.{0,200}? )?(?:${ENGLISH.join('|')})`,
  ko: `의문자:.{0,200}?(?:${KOREAN.join('|')})`,
};
