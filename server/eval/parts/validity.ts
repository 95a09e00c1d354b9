import { writeFile } from 'node:fs/promises';
import { hearCase } from '../../src/judge/hearing';
import { writeReplay } from '../../src/judge/replay/replay';
import type { LanguageModel } from '../../src/model/languageModel';
import { quotationsIn } from '../../src/text/quotations';
import type { Stories } from '../baseline';
import { statementsOf, unlessFailed } from '../judges';
import { evenly, type Bench } from '../part';
import { chatOf, paperOf } from '../printout';
import { atLeast, resultsTable, withProgress } from '../report';
import { proportion } from '../statistics';

interface Outcome {
  hasVerdict: boolean;
  hasReplay: boolean;
  quotationsKept: boolean[];
  printout: string;
}

const PAPERS = new URL('../.cache/papers.txt', import.meta.url);

async function hearAndReplay(
  model: LanguageModel,
  stories: Stories,
  place: number,
): Promise<Outcome> {
  const statements = statementsOf(stories);
  const story = [stories.a, stories.b].filter(Boolean).join('\n\n');
  const mode = place % 4 === 3 ? 'blunt' : 'normal';
  const ruling = await unlessFailed(hearCase(model, { statements, mode }));
  const replay =
    ruling && (await unlessFailed(writeReplay(model, { statements, ruling, attempt: 0 })));
  const played = replay?.filter(({ quoted }) => quoted).map(({ text }) => text);
  return {
    hasVerdict: ruling !== null,
    hasReplay: replay !== null,
    quotationsKept: played ? quotationsIn(story).map((words) => played.includes(words)) : [],
    printout: [
      `# ${place + 1}, ${mode}`,
      story,
      ruling && paperOf(ruling),
      replay && chatOf(replay, ruling),
    ].join('\n\n'),
  };
}

/** Whole hearings of three kinds: real disputes, one-sided fights told once, and fights told by both. */
export async function validity({
  model,
  disputes,
  oneSided,
  fights,
  subset,
}: Bench): Promise<string> {
  const toldOnce = oneSided
    .filter(({ split }) => split === 'report')
    .map(({ wronged, culprit }, place) => ({ a: place % 2 === 0 ? wronged : culprit }));
  const cases: Stories[] = [
    ...toldOnce.slice(0, 2 * subset),
    ...evenly(fights, Math.ceil(subset / 3)),
    ...disputes.report.slice(0, subset - Math.ceil(subset / 3)).map(({ story }) => ({ a: story })),
  ];
  const printouts: string[] = [];
  const outcomes = await withProgress(
    'whole hearings and replays',
    cases,
    async (stories, place) => {
      const outcome = await hearAndReplay(model, stories, place);
      printouts.push(outcome.printout);
      await writeFile(PAPERS, printouts.join('\n\n'));
      return outcome;
    },
  );

  const valid = { unit: 'share', target: atLeast(0.98, 'share') } as const;
  const heard = outcomes.filter(({ hasVerdict }) => hasVerdict);
  const table = resultsTable([
    {
      ...valid,
      measure: 'Valid verdicts',
      ours: proportion(outcomes.map(({ hasVerdict }) => hasVerdict)),
    },
    {
      ...valid,
      measure: 'Valid replays',
      ours: proportion(heard.map(({ hasReplay }) => hasReplay)),
    },
    {
      measure: 'Quotations that play as messages',
      unit: 'share',
      target: atLeast(0.95, 'share'),
      ours: proportion(outcomes.flatMap(({ quotationsKept }) => quotationsKept)),
    },
  ]);
  return `${table}\n\nRead the verdicts in ${PAPERS.pathname}`;
}
