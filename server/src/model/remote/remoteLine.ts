import type { ChatMessage, LineReply, LineRequest } from '../languageModel';
import { readLine, withoutThinking } from '../readLine';
import { withInstruction, type Peer } from './peer';

/** Room for the opening, which a Korean syllable can fill at this rate. */
const MOST_TOKENS_PER_CHARACTER = 2;

/** Of the same length as the text, so that a place in one is a place in the other. */
const loosely = (text: string): string =>
  text.replace(/[A-Z]/g, (letter) => letter.toLowerCase()).replace(/[‘’“”"]/g, "'");

/** What follows the opening in a reply that repeats it, or null. */
function afterOpening(reply: string, opening: string): string | null {
  if (opening === '') return reply;
  const answer = withoutThinking(reply).normalize('NFC').trimStart();
  const unquoted = answer.replace(/^["“](.*)["”]\s*$/s, '$1');
  const match = [answer, unquoted].find((text) => loosely(text).startsWith(loosely(opening)));
  return match?.slice(opening.length) ?? null;
}

function toMessages({ messages, until }: LineRequest, opening: string, peer: Peer): ChatMessage[] {
  if (peer.isLlamaCpp) {
    return opening ? [...messages, { role: 'assistant', content: opening }] : messages;
  }
  const form = `Reply with one ${until} of plain text and nothing else, in the language that is called for above.`;
  const start = opening && ` Begin with exactly these words, and go on from them:\n${opening}`;
  return withInstruction(messages, form + start);
}

export async function writeLine(peer: Peer, request: LineRequest): Promise<LineReply> {
  const { step, signal, temperature, seed } = request;
  const opening = request.opening.trimEnd();
  // llama.cpp continues a begun reply, and only some of its versions repeat the beginning.
  const continuation = (text: string): string =>
    afterOpening(text, opening) ?? (peer.isLlamaCpp ? text : '');
  const repeated = peer.isLlamaCpp ? 0 : opening.length * MOST_TOKENS_PER_CHARACTER;
  const { text, ending, tokensIn, tokensOut } = await peer.chat({
    step,
    signal,
    messages: toMessages(request, opening, peer),
    maxTokens: request.maxTokens + 1 + repeated,
    temperature,
    extras: { seed },
    isEnough: (soFar) => peer.isLlamaCpp && readLine(request, continuation(soFar), false).complete,
  });
  const written = ending === 'refused' ? '' : continuation(text);
  return { ...readLine(request, written, ending === 'stop'), tokensIn, tokensOut };
}
