import type { LanguageModel } from '../../src/model/languageModel';
import { baselineVerdict } from '../baseline';
import { statementsOf, unlessFailed } from '../judges';
import { meter, stopwatch } from '../meter';
import type { Bench } from '../part';
import { atMost, resultsTable, withProgress } from '../report';
import { bootstrap, mean, type Estimate } from '../statistics';
import { timeHearing } from '../timedHearing';

type Times = Record<'firstPart' | 'whole' | 'baseline', number>;

const STORIES_OF_EACH_LENGTH = 6;

/** The two judges take turns on each story, uncached, so that both meet the same load. */
async function timeStories(uncachedModel: LanguageModel, texts: string[]): Promise<string> {
  const { model, table } = meter(uncachedModel);
  const stories = texts.slice(0, STORIES_OF_EACH_LENGTH).map((a) => ({ a }));
  const runs = await withProgress('timed hearings', stories, async (story): Promise<Times[]> => {
    const request = { statements: statementsOf(story), mode: 'normal' } as const;
    const ours = await unlessFailed(timeHearing(model, request));
    const elapsed = stopwatch();
    const theirs = await unlessFailed(baselineVerdict(model, story));
    return ours?.ruling && theirs ? [{ ...ours, baseline: elapsed() }] : [];
  });

  const meanOf = (sample: Times[], wait: keyof Times): number => mean(sample.map((t) => t[wait]));
  const seconds = (wait: keyof Times): Estimate =>
    bootstrap(runs.flat(), (sample) => meanOf(sample, wait));
  const ratio = (wait: keyof Times): Estimate =>
    bootstrap(runs.flat(), (sample) => meanOf(sample, wait) / meanOf(sample, 'baseline'));
  const results = resultsTable([
    { measure: 'Time to the first readable part', unit: 'seconds', ours: seconds('firstPart') },
    {
      measure: 'Time to the whole verdict',
      unit: 'seconds',
      ours: seconds('whole'),
      baseline: seconds('baseline'),
    },
    {
      measure: "First part, over the baseline's wait",
      unit: 'times',
      target: atMost(0.25, 'times'),
      ours: ratio('firstPart'),
    },
    {
      measure: "Whole verdict, over the baseline's wait",
      unit: 'times',
      target: atMost(1.5, 'times'),
      ours: ratio('whole'),
    },
  ]);
  const length = mean(stories.map(({ a }) => a.length)).toFixed(0);
  return `Stories of ${length} characters on average\n\n${results}\n\n${table(stories.length)}`;
}

export async function timing({ uncachedModel, fights, disputes }: Bench): Promise<string> {
  const short = fights.map(({ a }) => a);
  const long = disputes.report.map(({ story }) => story).sort((a, b) => b.length - a.length);
  const tables: string[] = [];
  for (const texts of [short, long].filter(({ length }) => length > 0)) {
    tables.push(await timeStories(uncachedModel, texts));
  }
  return tables.join('\n\n');
}
