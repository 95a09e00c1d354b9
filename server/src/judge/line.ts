import {
  AiFailed,
  type ChatMessage,
  type LanguageModel,
  type LineRequest,
} from '../model/languageModel';
import { objectionsTo, type Standard } from './review';

export interface LineQuestion
  extends
    Standard,
    Omit<LineRequest, 'temperature' | 'seed' | 'until'>,
    Partial<Pick<LineRequest, 'temperature' | 'seed' | 'until'>> {
  /** Stands before the opening, and is no part of the line. */
  label?: string;
  /** An objection of this question's own, or null. */
  object?: (line: string) => string | null;
}

const SECOND_TRY_TEMPERATURE = 0.5;

function withObjections(messages: ChatMessage[], objections: string[]): ChatMessage[] {
  const last = messages.at(-1) as ChatMessage;
  return messages.with(-1, { ...last, content: [last.content, ...objections].join(' ') });
}

/** One line with its opening, exactly as written. Null when the review objects twice. */
export async function writeLine(
  model: LanguageModel,
  { language, sources, label = '', object, ...question }: LineQuestion,
): Promise<string | null> {
  const { opening, temperature = 0, seed = 0, until = 'sentence' } = question;
  const request = { ...question, opening: `${label} ${opening}`.trim(), temperature, seed, until };

  async function attempt(asked: LineRequest): Promise<{ line: string; objections: string[] }> {
    const { text, complete } = await model.write(asked);
    const line = text.trim() && (opening + text).trim();
    if (!complete) return { line, objections: ['Keep it much shorter.'] };
    const objections = objectionsTo(line, { language, sources });
    return { line, objections: objections.concat(object?.(line) ?? []) };
  }

  const first = await attempt(request);
  if (first.objections.length === 0) return first.line;
  const second = await attempt({
    ...request,
    messages: withObjections(request.messages, first.objections),
    temperature: Math.max(temperature, SECOND_TRY_TEMPERATURE),
  });
  if (!first.line && !second.line)
    throw new AiFailed('modelFailed', `Two unreadable replies to the ${request.step} step.`);
  return second.objections.length === 0 ? second.line : null;
}
