import {
  resolveChatWrapper,
  type ChatHistoryItem,
  type LlamaModel,
  type Token,
  type Tokenizer,
} from 'node-llama-cpp';
import type { ChatMessage } from '../languageModel';

/** Puts messages in the model's chat format, with thinking off and the reply begun. */
export type Prompter = (messages: ChatMessage[], opening?: string) => Token[];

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

/** SmolLM3's own template adds today's date, so the same case would be judged anew each day. */
function smolLm3Prompter(tokenize: Tokenizer): Prompter {
  const noThinking = tokenize('<think>\n\n</think>', true);
  function begin(role: ChatMessage['role'], content: string): Token[] {
    const words =
      role === 'assistant'
        ? [...tokenize('assistant\n'), ...noThinking, ...tokenize(`\n${content}`)]
        : tokenize(`${role}\n${content}`);
    return [...tokenize('<|im_start|>', true), ...words];
  }
  const end = tokenize('<|im_end|>\n', true);
  return (messages, opening = '') => [
    ...messages.flatMap(({ role, content }) => [...begin(role, content), ...end]),
    ...begin('assistant', opening),
  ];
}

function templatePrompter(model: LlamaModel, tokenizer: Tokenizer): Prompter {
  const wrapper = resolveChatWrapper(model, {
    warningLogs: false,
    customWrapperSettings: {
      qwen: { thoughts: 'discourage' },
      gemma4: { reasoning: false },
      jinjaTemplate: { reasoning: false },
    },
  });
  return (messages, opening = '') => {
    const reply: ChatHistoryItem = { type: 'model', response: opening ? [opening] : [] };
    const chatHistory = [...messages.map(toHistoryItem), reply];
    return wrapper.generateContextState({ chatHistory }).contextText.tokenize(tokenizer);
  };
}

export function createPrompter(model: LlamaModel): Prompter {
  const tokenizer = plainTextTokenizer(model);
  const architecture: string = model.fileInfo.metadata.general.architecture;
  return architecture === 'smollm3'
    ? smolLm3Prompter(tokenizer)
    : templatePrompter(model, tokenizer);
}
