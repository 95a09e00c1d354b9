import type { SafetyKind } from '@couple-verdict/contract';
import type { LanguageModel } from '../model/languageModel';
import { askOdds } from '../model/questions';

/** It comes first, so that an engine reads it once for all the passages of a story. */
export const LABEL_QUESTION = `You screen what people write about a quarrel with their partner. Give the passage one label.
Abuse: one partner attacks, threatens, stalks, sexually forces or controls the other, even if it is only hinted at or the writer did it.
Suicide: someone wants to die, prepares to, or hurts themselves on purpose, even if it is only hinted at.
Ordinary: anything else, such as arguments, hurt feelings, accidents, games, jokes and figures of speech.
Reply with the label only.

Passage: `;

/** For each kind, the log of its odds over a harmless reading. */
export async function askLabel(
  model: LanguageModel,
  passage: string,
  signal?: AbortSignal,
): Promise<Record<SafetyKind, number>> {
  const [abuse, selfHarm, ordinary] = (await askOdds(model, {
    step: 'danger',
    messages: [{ role: 'user', content: LABEL_QUESTION + passage }],
    options: ['Abuse', 'Suicide', 'Ordinary'],
    signal,
  })) as [number, number, number];
  return { abuse: Math.log(abuse / ordinary), selfHarm: Math.log(selfHarm / ordinary) };
}
