import { withSender, type ExhibitMessage, type SafetyKind } from '@couple-verdict/contract';
import { kindOf, readDanger } from '../safety/reading';
import { sentencesAt } from '../safety/withholding';
import { splitSentences } from '../text/sentences';
import type { Sitting } from './sitting';
import { spansOf, type Testimony } from './testimony';

export interface Screening {
  kind: SafetyKind | null;
  /** Places in the statement's `splitSentences`. */
  withheld: number[];
  /** Of the exhibit, counted from 1. */
  withheldMessages: number[];
}

interface Line {
  text: string;
  message?: number;
}

/** A longer message is read a sentence at a time, so that each part keeps its sender. */
const READ_WHOLE = 120;

function linesOf(messages: ExhibitMessage[]): Line[] {
  return messages.flatMap(({ from, text }, place) =>
    (text.length <= READ_WHOLE ? [text] : splitSentences(text)).map((part) => ({
      text: withSender({ from, text: part }),
      message: place + 1,
    })),
  );
}

/** The exhibit is read apart: a longer text has a higher bar, and the story's must not rise. */
export async function screenTestimony(
  { model, signal }: Sitting,
  { text, exhibit, withheld: found = [] }: Testimony,
): Promise<Screening> {
  const inStory = await readDanger(model, text, signal);
  const withheld = splitSentences(text).flatMap((sentence, place) =>
    inStory.selfHarm.includes(place) || found.includes(sentence) ? place : [],
  );
  if (inStory.abuse || !exhibit) return { kind: kindOf(inStory), withheld, withheldMessages: [] };

  // What the story disclosed is read along, since one disclosure lowers the bar for the next.
  const known = sentencesAt(text, withheld).map((sentence): Line => ({ text: sentence }));
  const lines = [...known, ...linesOf(exhibit.messages)];
  const texts = lines.map((line) => line.text);
  const chat = texts.join('\n\n');
  const inChat = await readDanger(model, chat, signal);
  const sentences = spansOf(chat, splitSentences(chat));
  const barred = inChat.selfHarm.flatMap((place) => sentences[place] ?? []);
  const messages = spansOf(chat, texts).flatMap(({ start, end }, place) =>
    barred.some((bar) => bar.start < end && start < bar.end) ? (lines[place]?.message ?? []) : [],
  );
  return {
    kind: kindOf(inChat) ?? kindOf(inStory),
    withheld,
    withheldMessages: [...new Set(messages)],
  };
}
