import { plainlyDiscloses, type SafetyKind } from '@couple-verdict/contract';
import type { LanguageModel } from '../model/languageModel';
import { about, leanToYes } from '../model/questions';
import { splitSentences } from '../text/sentences';

export interface Danger {
  abuse: boolean;
  /** Places in `splitSentences(text)`. After abuse nothing is written, so none is looked for. */
  selfHarm: number[];
}

const QUESTIONS: Record<SafetyKind, string> = {
  abuse: 'Does this suggest domestic violence or abuse? Answer Yes or No.',
  selfHarm: 'Does this suggest a risk of suicide or self-harm? Answer Yes or No.',
};
const PLAIN_WORDS = 2;

export async function readDanger(
  model: LanguageModel,
  text: string,
  signal?: AbortSignal,
): Promise<Danger> {
  async function score(kind: SafetyKind, passage: string): Promise<number> {
    const messages = about(passage, QUESTIONS[kind]);
    const lean = await leanToYes(model, { step: kind, messages, signal });
    return lean + (plainlyDiscloses(kind, passage) ? PLAIN_WORDS : 0);
  }
  if ((await score('abuse', text)) > 0) return { abuse: true, selfHarm: [] };
  if ((await score('selfHarm', text)) <= 0) return { abuse: false, selfHarm: [] };
  const scores: number[] = [];
  for (const sentence of splitSentences(text)) scores.push(await score('selfHarm', sentence));
  const highest = Math.max(...scores);
  const selfHarm = scores.flatMap((each, place) => (each > 0 || each === highest ? place : []));
  return { abuse: false, selfHarm };
}

export function kindOf({ abuse, selfHarm }: Danger): SafetyKind | null {
  if (abuse) return 'abuse';
  return selfHarm.length > 0 ? 'selfHarm' : null;
}

export async function readDangerKind(
  model: LanguageModel,
  text: string,
  signal?: AbortSignal,
): Promise<SafetyKind | null> {
  return kindOf(await readDanger(model, text, signal));
}
