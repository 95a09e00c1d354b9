import type { ChatMessage } from '../languageModel';
import type { ChatReply } from './chunks';
import type { ChatRequest } from './streamChat';

/** A model server that is ready for a question. */
export interface Peer {
  /** llama.cpp gets the very prompts of the embedded engine. Others are told the reply's form. */
  isLlamaCpp: boolean;
  /** What its replies have shown so far. */
  habits: { thinks: boolean; givesTokenOdds?: boolean };
  chat(request: ChatRequest): Promise<ChatReply>;
}

/** Extends the last user turn, since some chat templates refuse two in a row. */
export function withInstruction(messages: ChatMessage[], instruction: string): ChatMessage[] {
  const last = messages.at(-1);
  return last?.role === 'user'
    ? messages.with(-1, { role: 'user', content: `${last.content}\n\n${instruction}` })
    : [...messages, { role: 'user', content: instruction }];
}
