// Its libraries are heavy, so it is an entry point of its own, which the app loads when needed.
import { getBOMEncoding, legacyHookDecode } from '@exodus/bytes/encoding.js';
import { unzipSync } from 'fflate';
import { EXHIBIT_LIMITS } from '../limits';
import { parsePastedChat, type PastedChat } from '../pastedChat';

export type ChatFileProblem = 'tooLarge' | 'damaged' | 'noChat';
export type ChatFile = { chat: PastedChat } | { problem: ChatFileProblem };

/** Reads a messenger's export: text, CSV, or a zip that holds one. */
export function readChatFile(bytes: Uint8Array): ChatFile {
  if (bytes.length > EXHIBIT_LIMITS.fileBytes) return { problem: 'tooLarge' };
  let files = [bytes];
  if (bytes[0] === 0x50 && bytes[1] === 0x4b) {
    try {
      files = Object.values(
        unzipSync(bytes, {
          filter: ({ name, originalSize }) =>
            /\.(txt|csv)$/i.test(name) && originalSize <= EXHIBIT_LIMITS.fileBytes,
        }),
      );
    } catch {
      return { problem: 'damaged' };
    }
  }
  const [chat] = files.flatMap(
    (file) => parsePastedChat(legacyHookDecode(file, getBOMEncoding(file) ?? 'utf-8')) ?? [],
  );
  return chat ? { chat } : { problem: 'noChat' };
}
