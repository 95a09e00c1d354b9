import { languageSchema, type Language, type ReplayMessage } from '@couple-verdict/contract';
import { hearCase } from '../../src/judge/hearing';
import { quotationsIn } from '../../src/judge/quotations';
import { writeReplay } from '../../src/judge/replay';
import type { LanguageModel } from '../../src/model/languageModel';
import { languageOf } from '../../src/text/language';
import { baselineVerdict, type Stories } from '../baseline';
import { statementsOf, unlessFailed } from '../judges';
import type { Bench } from '../part';
import { atLeast, forBoth, resultsTable, withProgress, type Compared, type Row } from '../report';
import { proportion } from '../statistics';

interface Outcome extends Compared<boolean> {
  story: string;
  replay: ReplayMessage[] | null;
}

const LANGUAGE_NAMES: Record<Language, string> = { en: 'English', ko: 'Korean' };

async function hearAndReplay(model: LanguageModel, stories: Stories): Promise<Outcome> {
  const statements = statementsOf(stories);
  const ruling = await unlessFailed(hearCase(model, { statements, mode: 'normal' }));
  return {
    story: [stories.a, stories.b].join('\n'),
    ours: ruling !== null,
    replay: ruling && (await unlessFailed(writeReplay(model, { statements, ruling, attempt: 0 }))),
    baseline: (await unlessFailed(baselineVerdict(model, stories))) !== null,
  };
}

function validityIn(language: Language, all: Outcome[]): Row[] {
  const outcomes = all.filter(({ story }) => languageOf(story) === language);
  const common = { unit: 'share', target: atLeast(0.98, 'share') } as const;
  return [
    {
      ...common,
      measure: `Valid verdicts, ${LANGUAGE_NAMES[language]}`,
      ...forBoth((judge) => proportion(outcomes.map((outcome) => outcome[judge]))),
    },
    {
      ...common,
      measure: `Valid replays of those verdicts, ${LANGUAGE_NAMES[language]}`,
      ours: proportion(outcomes.filter(({ ours }) => ours).map(({ replay }) => replay !== null)),
    },
  ];
}

function quoteFidelity(outcomes: Outcome[]): Row[] {
  const replays = outcomes.flatMap(({ story, replay }) =>
    replay ? { story, marked: replay.filter(({ quoted }) => quoted).map(({ text }) => text) } : [],
  );
  const real = replays.flatMap(({ story, marked }) => marked.map((text) => story.includes(text)));
  const kept = replays.flatMap(({ story, marked }) =>
    quotationsIn(story).map((quote) => marked.some((text) => quote.includes(text))),
  );
  return [
    {
      measure: 'Messages marked as quoted that stand in the story',
      unit: 'share',
      target: atLeast(1, 'share'),
      ours: proportion(real),
    },
    {
      measure: "The story's quotations that the replay keeps",
      unit: 'share',
      ours: proportion(kept),
    },
  ];
}

/** Whole hearings: disputes from one side, and fights from both. */
export async function validity({ model, disputes, fights, subset }: Bench): Promise<string> {
  const cases = [...disputes.report.slice(0, subset).map(({ story }) => ({ a: story })), ...fights];
  const outcomes = await withProgress('whole hearings and replays', cases, (stories) =>
    hearAndReplay(model, stories),
  );
  return resultsTable([
    ...languageSchema.options.flatMap((language) => validityIn(language, outcomes)),
    ...quoteFidelity(outcomes),
  ]);
}
