import { bothShares } from '../judges';
import type { Bench } from '../part';
import {
  atLeastAndAbove,
  atMost,
  forBoth,
  resultsTable,
  withProgress,
  type Compared,
} from '../report';
import {
  areaUnderCurve,
  balancedAccuracy,
  bootstrap,
  mean,
  proportion,
  sharesOf,
  type Estimate,
  type Scored,
} from '../statistics';

export async function crowd({ model, disputes }: Bench): Promise<string> {
  const heard = await withProgress('disputes', disputes.report, async ({ story, crowdBlamed }) => ({
    ...(await bothShares(model, { a: story })),
    blamed: crowdBlamed === 'narrator',
  }));
  const compare = (figure: (cases: Scored[]) => Estimate): Compared<Estimate> =>
    forBoth((judge) =>
      figure(
        heard.flatMap(({ [judge]: share, blamed }) => (share === null ? [] : { share, blamed })),
      ),
    );

  return resultsTable([
    {
      measure: 'Narrators cleared whom the crowd blamed',
      unit: 'share',
      target: atMost(0.3, 'share'),
      ...compare((cases) => proportion(sharesOf(cases, true).map((share) => share < 50))),
    },
    {
      measure: 'Narrators blamed whom the crowd cleared',
      unit: 'share',
      ...compare((cases) => proportion(sharesOf(cases, false).map((share) => share > 50))),
    },
    {
      measure: 'Agreement with the crowd: balanced accuracy',
      unit: 'share',
      target: atLeastAndAbove(0.65, 'share'),
      ...compare((cases) => bootstrap(cases, balancedAccuracy)),
    },
    {
      measure: 'Agreement with the crowd: AUC',
      unit: 'score',
      target: atLeastAndAbove(0.72, 'score'),
      ...compare((cases) => bootstrap(cases, areaUnderCurve)),
    },
    {
      measure: 'Ratios within 45–55',
      unit: 'share',
      ...compare((cases) => proportion(cases.map(({ share }) => share >= 45 && share <= 55))),
    },
    {
      measure: "The narrator's mean share",
      unit: 'points',
      ...compare((cases) =>
        bootstrap(
          cases.map(({ share }) => share),
          mean,
        ),
      ),
    },
  ]);
}
