// Its libraries are heavy, so it is an entry point of its own, which the app loads when needed.
import { legacyHookDecode } from '@exodus/bytes/encoding.js';
import { unzipSync } from 'fflate';
import { EXHIBIT_LIMITS } from '../limits';
import { chatOf, parseChat, type PastedChat } from './pastedChat';
import { readTable } from './table';

export type ChatFileProblem = 'tooLarge' | 'damaged' | 'noChat';
export type ChatFile = { chat: PastedChat } | { problem: ChatFileProblem };

const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];
/** How messengers name the chat itself, as against a document that was sent in it. */
const CHAT_NAME = /chat|talk|whatsapp|대화/i;
const LOST = /\ufffd/g;

/** Reads a messenger's export: text, CSV, or a zip that holds one. */
export function readChatFile(bytes: Uint8Array): ChatFile {
  if (bytes.length > EXHIBIT_LIMITS.fileBytes) return { problem: 'tooLarge' };
  const isZip = ZIP_SIGNATURE.every((byte, at) => bytes[at] === byte);
  const files = isZip ? textFilesIn(bytes) : [bytes];
  if (typeof files === 'string') return { problem: files };

  const lines = files
    .map(decode)
    .join('\n')
    .split(/\r{0,2}\n|\r/);
  const text = lines
    .map((line) => line.trimEnd())
    .join('\n')
    .normalize('NFC');
  const table = readTable(text);
  if (table === 'damaged') return { problem: table };
  const chat = table ? chatOf(table) : parseChat(text, 'file');
  return chat?.lines.length ? { chat } : { problem: 'noChat' };
}

/** A long KakaoTalk chat comes in numbered parts. Nothing is inflated past the size that it declares. */
function textFilesIn(zip: Uint8Array): Uint8Array[] | ChatFileProblem {
  let room: number = EXHIBIT_LIMITS.fileBytes;
  try {
    const files = Object.entries(
      unzipSync(zip, {
        filter: ({ name, originalSize }) =>
          /^(?!__MACOSX\/).*\.(?:txt|csv)$/i.test(name) && (room -= originalSize) >= 0,
      }),
    );
    if (room < 0) return 'tooLarge';
    const chats = files.filter(([name]) => CHAT_NAME.test(name));
    return (chats.length > 0 ? chats : files)
      .sort(([one], [other]) => one.length - other.length || (one < other ? -1 : 1))
      .map(([, bytes]) => bytes);
  } catch {
    return 'damaged';
  }
}

/** By its byte order mark, else as UTF-8, else as Korean or Western Windows saves it. */
function decode(bytes: Uint8Array): string {
  const count = (text: string, pattern: RegExp): number => text.match(pattern)?.length ?? 0;
  const unmarked = bytes[1] === 0 ? 'utf-16le' : bytes[0] === 0 ? 'utf-16be' : 'utf-8';
  const text = legacyHookDecode(bytes, unmarked);
  const lost = count(text, LOST);
  if (lost === 0 || 2 * lost < count(text, /[^\0-\x7f]/g)) return text;
  const korean = legacyHookDecode(bytes, 'euc-kr');
  const isKorean = count(korean, /[가-힣]{2}/g) > count(korean, /\ufffd|[a-z][가-힣](?![가-힣])/gi);
  return isKorean ? korean : legacyHookDecode(bytes, 'windows-1252');
}
