import { TEXT_LIMITS, textLength, type Counsellor, type Language } from '@couple-verdict/contract';
import { writeLine } from '../../judge/line';
import { AiFailed, type LanguageModel } from '../../model/languageModel';
import { about } from '../../model/questions';
import { AFTER_ABUSE, AFTER_SELF_HARM } from '../../safety/protectiveAdvice';
import { languageOf } from '../../text/language';
import { transcriptOf, type Conversation } from './memory';
import { WORDING } from './prompts';
import type { CounselAnswer } from './tables';

const LINE_TOKENS: Record<Language, number> = { en: 90, ko: 120 };

/** A short follow-up, such as "ok", is no change of language. */
function languageFor({ earlier, latest }: Conversation): Language {
  const standsAlone = textLength(latest.heard) >= TEXT_LIMITS.counselQuestion.min;
  return languageOf(latest.heard, ...(standsAlone ? [] : earlier.map(({ heard }) => heard)));
}

/** Null unless the thread has told of abuse. */
export function protectiveAnswer(conversation: Conversation): CounselAnswer | null {
  const exchanges = [...conversation.earlier, conversation.latest];
  const first = exchanges.findIndex(({ safetyKind }) => safetyKind === 'abuse');
  if (first < 0) return null;
  const entries = AFTER_ABUSE[languageFor(conversation)];
  return entries[(exchanges.length - 1 - first) % entries.length] ?? null;
}

export async function writeAnswer(
  model: LanguageModel,
  conversation: Conversation,
  signal?: AbortSignal,
): Promise<CounselAnswer> {
  const { earlier, latest } = conversation;
  const language = languageFor(conversation);
  const { speakers, first, followUp, extraCare } = WORDING[language];
  const questions = earlier.length === 0 ? first : followUp;
  const transcript = transcriptOf(conversation, speakers);
  const exchanges = [...earlier, latest];
  const care = exchanges.some(({ safetyKind }) => safetyKind) ? ` ${extraCare}` : '';

  async function speak(who: Counsellor): Promise<string> {
    const { ask, openings } = questions[who];
    const question = {
      step: 'counsel',
      messages: about(transcript, ask + care),
      opening: openings[earlier.length % openings.length] ?? '',
      language,
      // The review lets through only the writer's own numbers, so no helpline is ever invented.
      sources: exchanges.map(({ heard }) => heard),
      maxTokens: LINE_TOKENS[language],
      signal,
    };
    const line =
      (await writeLine(model, { ...question, until: 'line' })) ??
      (await writeLine(model, { ...question, until: 'sentence' }));
    if (line) return line;
    throw new AiFailed('modelFailed', 'The review objected to every line of counsel.');
  }

  const empathy = await speak('empathy');
  const advice = await speak('advice');
  const safetyFirst = latest.safetyKind ? `${AFTER_SELF_HARM[language]} ` : '';
  return { empathy, advice: safetyFirst + advice };
}
