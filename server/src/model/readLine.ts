import { cleanText } from '@couple-verdict/contract';
import type { LineReply, LineRequest } from './languageModel';

/** A stop counts once the next word has begun. U+FFFD is a character with bytes still to come. */
const STOP = /[.?!。？！]["'”’)」*]*(?=\s+[^\s\ufffd])/g;
const ABBREVIATION = /(?:\b(?:Mrs?|Ms|Dr|St|vs|e\.g|i\.e)|^\s*\d{1,2})\.$/;
const OPEN_QUOTATION = /(?:“|(?:^|\s)"(?=\S))[^"”]*$/;
const MAY_RUN_ON = /(?:["'”’)」]|\.\.|\b[ap]\.m\.|\betc\.)$/;
const RUNS_ON = /^\s+(?:[a-z]|[이라하]$|이?라[고며는]|하[고며는])/;

/** Some chat templates open the thinking in the prompt, so that a reply holds only its end. */
export function withoutThinking(reply: string): string {
  return reply.replace(/^(?:[^]*<\/think>\s*|\s*<think>[^]*)/, '');
}

function sentenceEnd(line: string): number | undefined {
  for (const { index, 0: stop } of line.matchAll(STOP)) {
    const end = index + stop.length;
    const sentence = line.slice(0, end);
    if (ABBREVIATION.test(sentence) || OPEN_QUOTATION.test(sentence)) continue;
    if (!MAY_RUN_ON.test(sentence) || !RUNS_ON.test(line.slice(end))) return end;
  }
  return undefined;
}

/**
 * The line in what a model has written after the opening. It is complete once the model has
 * written past its end, or has `stopped` of its own accord.
 */
export function readLine(
  { opening, until }: Pick<LineRequest, 'opening' | 'until'>,
  written: string,
  stopped: boolean,
): Pick<LineReply, 'text' | 'complete'> {
  const answer = withoutThinking(written);
  const [line = '', ...later] = answer.trimStart().split(/[\r\n]/);
  const end = until === 'sentence' ? sentenceEnd(line) : undefined;
  const words = cleanText(line.slice(0, end));
  const gap = words && /\S$/.test(opening) && /^\s/.test(answer) ? ' ' : '';
  const ended = stopped || end !== undefined || later.length > 0;
  return { text: gap + words, complete: ended && words !== '' };
}
