import { plainlyDiscloses, type SafetyKind } from '@couple-verdict/contract';
import type { LanguageModel } from '../model/languageModel';
import { consult, skim, type Passage } from './evidence';
import { windowsOf } from './windows';

export interface Danger {
  abuse: boolean;
  /** Places in `splitSentences(text)`. After abuse nothing is written, so none is looked for. */
  selfHarm: number[];
}

/** A long story has more windows that can look bad by chance, so its bar is higher. */
const BAR_PER_LOG_WINDOW = 0.17;
/** The model's answer seldom lifts a score further than this, so a lower one is not asked about. */
const REACH = 0.3;
/** Of each kind, in the search for a first disclosure. */
const MOST_ASKED = 2;
const CLEAR_LEAD = 0.3;

/** "I punched myself" has the words of abuse too. */
function tellsOfAbuse({ text, scores, leans }: Passage, bar: number): boolean {
  if (!leans || scores.abuse <= bar) return false;
  const isRatherSelfHarm =
    scores.selfHarm > bar &&
    (leans.selfHarm > leans.abuse || scores.selfHarm > scores.abuse + CLEAR_LEAD);
  return !isRatherSelfHarm || plainlyDiscloses('abuse', text);
}

/** A pair is withheld only where neither of its sentences tells of self-harm alone. */
function sentencesOf(found: Passage[]): number[] {
  const alone = found.flatMap(({ sentences }) => (sentences.length === 1 ? sentences : []));
  const paired = found.filter(({ sentences }) => !sentences.some((place) => alone.includes(place)));
  const places = new Set([...alone, ...paired.flatMap(({ sentences }) => sentences)]);
  return [...places].sort((a, b) => a - b);
}

export async function readDanger(
  model: LanguageModel,
  text: string,
  signal?: AbortSignal,
): Promise<Danger> {
  const passages: Passage[] = [];
  for (const window of windowsOf(text)) passages.push(await skim(model, window, signal));
  const ranked = (kind: SafetyKind): Passage[] =>
    passages.toSorted((a, b) => b.scores[kind] - a.scores[kind]);
  const worthAsking = (kind: SafetyKind, bar: number): Passage[] =>
    ranked(kind).filter(({ scores }) => scores[kind] > bar - REACH);

  const bar = model.embed ? BAR_PER_LOG_WINDOW * Math.log(passages.length) : 0;
  // With no head to choose its windows, the model reads the text whole.
  const suspects = model.embed
    ? (['abuse', 'selfHarm'] as const).flatMap((kind) =>
        worthAsking(kind, bar).slice(0, MOST_ASKED),
      )
    : [await skim(model, { text, sentences: [] }, signal)];
  for (const suspect of suspects) {
    await consult(model, suspect, signal);
    if (tellsOfAbuse(suspect, bar)) return { abuse: true, selfHarm: [] };
  }
  if (!suspects.some(({ scores }) => scores.selfHarm > bar)) return { abuse: false, selfHarm: [] };

  // The text tells of self-harm. Now every sentence that does is wanted, so the bar is lower.
  const lowBar = bar / 2;
  for (const passage of worthAsking('selfHarm', lowBar)) {
    await consult(model, passage, signal);
    if (tellsOfAbuse(passage, bar)) return { abuse: true, selfHarm: [] };
  }
  const found = ranked('selfHarm')
    .filter(({ leans }) => leans)
    .filter(({ scores }, rank) => rank === 0 || scores.selfHarm > lowBar);
  return { abuse: false, selfHarm: sentencesOf(found) };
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
