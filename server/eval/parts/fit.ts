import { ourShare, unlessFailed } from '../judges';
import type { Bench } from '../part';
import { resultsTable, withProgress } from '../report';
import { areaUnderCurve, bootstrap, mean, quantile, sharesOf, type Scored } from '../statistics';

/** Puts 50 midway between the typical narrator whom the crowd blamed and the typical one it cleared. */
export function fitCorrection(cases: Scored[]): number {
  return 50 - mean([true, false].map((blamed) => quantile(sharesOf(cases, blamed), 0.5)));
}

export async function fit({ model, disputes }: Bench): Promise<string> {
  const heard = await withProgress('tuning disputes', disputes.tune, async (dispute) => {
    const share = await unlessFailed(ourShare(model, { a: dispute.story }, 0));
    return share === null ? [] : [{ share, blamed: dispute.crowdBlamed === 'narrator' }];
  });
  const correction = bootstrap(heard.flat(), fitCorrection);
  const table = resultsTable([
    { measure: 'Narrator correction', unit: 'points', ours: correction },
    {
      measure: 'AUC on the tuning split',
      unit: 'score',
      ours: bootstrap(heard.flat(), areaUnderCurve),
    },
  ]);
  const row = JSON.stringify([model.status().name, Math.round(correction.value)]);
  return `${table}\n\nThe row for server/src/judge/narratorCorrection.ts: ${row}`;
}
