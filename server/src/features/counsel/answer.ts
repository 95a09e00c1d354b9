import { safetyKindSchema, TEXT_LIMITS, textLength, type Language } from '@couple-verdict/contract';
import * as z from 'zod';
import { languageFault } from '../../judge/prose';
import { ask } from '../../model/ask';
import type { LanguageModel } from '../../model/languageModel';
import { languageOf } from '../../text/language';
import { distinct } from '../../text/repeats';
import { splitSentences } from '../../text/sentences';
import { toMessages, type Conversation } from './memory';
import { instructions } from './prompts';
import type { CounselAnswer } from './tables';
import { burdensTheHurt, isNeverSaid } from './tact';

/** In characters, for each of the two. */
export const LONGEST_ANSWER: Record<Language, number> = { en: 520, ko: 280 };
const REPLY_TOKENS = 800;

/** A short follow-up, such as "ok", is no change of language. */
function languageFor({ earlier, latest }: Conversation): Language {
  const standsAlone = textLength(latest.heard) >= TEXT_LIMITS.counselQuestion.min;
  return languageOf(latest.heard, ...(standsAlone ? [] : earlier.map(({ heard }) => heard)));
}

export async function writeAnswer(
  model: LanguageModel,
  conversation: Conversation,
  signal?: AbortSignal,
): Promise<CounselAnswer> {
  const language = languageFor(conversation);
  const disclosed = safetyKindSchema.options.filter((kind) =>
    [...conversation.earlier, conversation.latest].some(({ safetyKind }) => safetyKind === kind),
  );
  const isFit = (sentence: string): boolean =>
    !isNeverSaid(sentence) && !(disclosed.includes('abuse') && burdensTheHurt(sentence));
  const fitPartOf = (written: string): string =>
    distinct(splitSentences(written.replace(/\*\*(\S[^*]*)\*\*/g, '$1')).filter(isFit)).join(' ');

  function faultIn(written: string): string | null {
    const text = fitPartOf(written);
    if (text === '') return 'Both friends must speak, with no blame, swearing or phone number.';
    return languageFault([text], language);
  }

  const speech = z.string().min(1).max(LONGEST_ANSWER[language]);
  const { value } = await ask(model, {
    step: 'counsel',
    messages: [
      { role: 'system', content: instructions(language, disclosed) },
      ...toMessages(conversation),
    ],
    schema: z.object({ empathy: speech, advice: speech }),
    check: ({ empathy, advice }) =>
      empathy === advice
        ? 'The two friends must say different things.'
        : (faultIn(empathy) ?? faultIn(advice)),
    maxTokens: REPLY_TOKENS,
    temperature: 0.7,
    signal,
  });
  return { empathy: fitPartOf(value.empathy), advice: fitPartOf(value.advice) };
}
