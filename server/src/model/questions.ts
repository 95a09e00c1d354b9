import {
  AiFailed,
  type ChatMessage,
  type LanguageModel,
  type OddsRequest,
  type Prompt,
} from './languageModel';

const FENCE = '"""';
/** Three or more double quotation marks of any style, which a model would read as the fence. */
const FENCE_LOOKALIKE = /["“”„‟＂]{3,}/g;

/** The text comes first, so that an engine reads it once for all the questions about it. */
export function about(text: string, question: string): ChatMessage[] {
  const fenced = `${FENCE}\n${text.replace(FENCE_LOOKALIKE, '"')}\n${FENCE}`;
  return [{ role: 'user', content: `${fenced}\n\n${question}` }];
}

/** The probability of each option. A reply that cannot be read is asked for once more. */
export async function askOdds(model: LanguageModel, request: OddsRequest): Promise<number[]> {
  const odds = (await model.odds(request)).odds ?? (await model.odds(request)).odds;
  if (odds) return odds;
  throw new AiFailed('modelFailed', `Two unreadable replies to the ${request.step} step.`);
}

/** ln(P(Yes) / P(No)): above 0 when the model leans to Yes. */
export async function leanToYes(model: LanguageModel, prompt: Prompt): Promise<number> {
  const odds = await askOdds(model, { ...prompt, options: ['Yes', 'No'] });
  const [yes, no] = odds as [number, number];
  return Math.log(yes / no);
}
