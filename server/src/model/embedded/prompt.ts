import {
  resolveChatWrapper,
  type ChatHistoryItem,
  type LlamaModel,
  type Token,
  type Tokenizer,
} from 'node-llama-cpp';
import type { ChatMessage } from '../languageModel';

/** llama.cpp finds added tokens such as `<think>` even in plain text, so those are spelled out. */
function plainTextTokenizer(model: LlamaModel): Tokenizer {
  function spellOut(token: Token): Token[] {
    const text = model.getTokenAttributes(token).userDefined ? model.detokenize([token], true) : '';
    if (!text.trim()) return [token];
    return Array.from(text).flatMap((letter) => model.tokenize(letter, false, 'trimLeadingSpace'));
  }
  function tokenize(text: string, special?: boolean, options?: 'trimLeadingSpace'): Token[] {
    const tokens = model.tokenize(text, special, options);
    return special ? tokens : tokens.flatMap(spellOut);
  }
  return Object.assign(tokenize, model.tokenizer);
}

function toHistoryItem({ role, content }: ChatMessage): ChatHistoryItem {
  return role === 'assistant'
    ? { type: 'model', response: [content] }
    : { type: role, text: content };
}

/** Puts messages in the model's own chat format, with thinking off, ready for the reply. */
export function createPrompter(model: LlamaModel): (messages: ChatMessage[]) => Token[] {
  const tokenizer = plainTextTokenizer(model);
  const wrapper = resolveChatWrapper(model, {
    warningLogs: false,
    customWrapperSettings: {
      qwen: { thoughts: 'discourage' },
      gemma4: { reasoning: false },
      jinjaTemplate: { reasoning: false },
    },
  });
  return (messages) => {
    const chatHistory = messages.map(toHistoryItem).concat({ type: 'model', response: [] });
    return wrapper.generateContextState({ chatHistory }).contextText.tokenize(tokenizer);
  };
}
