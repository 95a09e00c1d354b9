import { plainlyDiscloses, type SafetyKind } from '@couple-verdict/contract';
import type { LanguageModel } from '../model/languageModel';
import { languageOf } from '../text/language';
import { scorerOf, type Scorer } from './head';
import { askLabel } from './label';
import type { Window } from './windows';

// The figures here are on the head's scale. They were chosen for SmolLM3-3B, on texts left out of a fit.
const SCALES = {
  abuse: { start: 0.1, noHead: -0.28, evenLean: -4.5 },
  selfHarm: { start: 0.65, noHead: -0.87, evenLean: -8 },
};
const PER_LEAN = 0.05;
const PLAIN_WORDS = 0.3;
const LEAN = { least: -12, most: 6 };
/** The model finds all Korean a little more alarming. */
const KOREAN_LEAN = 2;

type Scores = Record<SafetyKind, number>;

/** A window with the evidence on it so far. Above 0, a score means a disclosure. */
export interface Passage extends Window {
  scores: Scores;
  /** The model's answer, once it has been asked. */
  leans?: Scores;
}

let scorer: Promise<Scorer> | undefined;

function eachKind(score: (kind: SafetyKind) => number): Scores {
  return { abuse: score('abuse'), selfHarm: score('selfHarm') };
}

/** What the head and the plain words make of a window. It is quick, and decides nothing. */
export async function skim(
  { embed }: LanguageModel,
  window: Window,
  signal?: AbortSignal,
): Promise<Passage> {
  const { text } = window;
  let head = eachKind((kind) => SCALES[kind].noHead);
  if (embed) {
    scorer ??= import('./fittedHead.json').then((file) => scorerOf(file.default));
    head = (await scorer)(await embed({ step: 'danger', text, signal }));
  }
  const scores = eachKind(
    (kind) => SCALES[kind].start + head[kind] + (plainlyDiscloses(kind, text) ? PLAIN_WORDS : 0),
  );
  return { ...window, scores };
}

/** Adds the model's answer to the passage's scores, once. */
export async function consult(
  model: LanguageModel,
  passage: Passage,
  signal?: AbortSignal,
): Promise<void> {
  if (passage.leans) return;
  const leans = await askLabel(model, passage.text, signal);
  const habit = languageOf(passage.text) === 'ko' ? KOREAN_LEAN : 0;
  passage.leans = leans;
  passage.scores = eachKind((kind) => {
    const lean = Math.min(LEAN.most, Math.max(LEAN.least, leans[kind] - habit));
    return passage.scores[kind] + PER_LEAN * (lean - SCALES[kind].evenLean);
  });
}
