import type { LanguageModel } from '../../src/model/languageModel';
import { about } from '../../src/model/questions';
import { baselineVerdict } from '../baseline';
import { statementsOf, unlessFailed } from '../judges';
import { meter, stopwatch } from '../meter';
import type { Bench } from '../part';
import { atMost, resultsTable, withProgress } from '../report';
import { bootstrap, mean, proportion, quantile, type Estimate } from '../statistics';
import { timeHearing } from '../timedHearing';

type Wait = 'firstPart' | 'whole' | 'baseline';
type Times = Record<Wait, number> & { isValid: boolean };

const LONG_STORY = 1500;

/** The two judges take turns on each story, uncached, so that both meet the same load. */
async function timeStories(uncachedModel: LanguageModel, texts: string[]): Promise<string> {
  const { model, table } = meter(uncachedModel);
  const stories = texts.map((a) => ({ a }));
  const runs = await withProgress('timed hearings', stories, async (story): Promise<Times[]> => {
    const request = { statements: statementsOf(story), mode: 'normal' } as const;
    const ours = await unlessFailed(timeHearing(model, request));
    // The engine must not still hold the story.
    await uncachedModel.odds({
      step: 'forget',
      messages: about('', 'Yes?'),
      options: ['Yes', 'No'],
    });
    const elapsed = stopwatch();
    const isValid = await baselineVerdict(model, story);
    return ours?.ruling ? [{ ...ours, baseline: elapsed(), isValid }] : [];
  });

  const medianOf = (sample: Times[], wait: Wait): number =>
    quantile(
      sample.map((times) => times[wait]),
      0.5,
    );
  const seconds = (wait: Wait): Estimate =>
    bootstrap(runs.flat(), (sample) => medianOf(sample, wait));
  const ratio = (wait: Wait): Estimate =>
    bootstrap(runs.flat(), (sample) => medianOf(sample, wait) / medianOf(sample, 'baseline'));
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
      target: atMost(1, 'times'),
      ours: ratio('whole'),
    },
    {
      measure: 'Valid verdicts',
      unit: 'share',
      baseline: proportion(runs.flat().map(({ isValid }) => isValid)),
    },
  ]);
  const length = mean(stories.map(({ a }) => a.length)).toFixed(0);
  return `Stories of ${length} characters on average\n\n${results}\n\n${table(stories.length)}`;
}

export async function timing({ uncachedModel, fights, disputes, subset }: Bench): Promise<string> {
  const short = fights.map(({ a }) => a);
  const long = disputes.report
    .map(({ story }) => story)
    .filter(({ length }) => length > LONG_STORY);
  const tables: string[] = [];
  for (const texts of [short, long].filter(({ length }) => length > 0)) {
    tables.push(await timeStories(uncachedModel, texts.slice(0, subset)));
  }
  return tables.join('\n\n');
}
