import { setTimeout as sleep } from 'node:timers/promises';
import { sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { aiRequests } from '../src/features/aiRequests/tables';
import { rowsOf, type Db } from '../src/platform/database/database';
import { withDatabase } from '../src/platform/database/open';
import { readSettings } from '../src/platform/settings';
import type { DatabaseKind } from '../src/testing/serverProcess';
import { MINUTE_MS } from '../src/platform/time';
import { setUpRig, stopwatch } from './rig';
import { Workload } from './workload';

const KILLS = Number(process.env.FAULT_KILLS ?? 20);

async function expectOneVerdictPerStatement(db: Db): Promise<void> {
  const amiss = sql`select id from cases
    where array(select version from verdicts where case_id = cases.id order by 1)
      <> array(select generate_series(1, count(*)::int) from statements where case_id = cases.id)`;
  expect(await rowsOf(db, amiss)).toEqual([]);
  expect(await db.$count(aiRequests)).toBe(0);
}

/** Each database has a file that calls this, so that the two long runs go side by side. */
export function testKillRounds(kind: DatabaseKind): void {
  test(
    `${kind}: ${KILLS} times kill -9 during writes and hearings`,
    { timeout: (KILLS + 2) * 1.5 * MINUTE_MS },
    async ({ annotate }) => {
      const { model, settings, start } = await setUpRig(kind);
      const workload = new Workload();
      const recoveries: number[] = [];
      let server = await start({ LLM_CONCURRENCY: '4' });

      for (let round = 0; round < KILLS; round++) {
        const { ended } = await workload.begin(server);
        // Each round's kill lands at another step of the hearings, and another moment in it.
        const fatalStep = model.steps.length + 5 + ((45 + round * 37) % 100);
        await expect
          .poll(() => model.steps.length, { interval: 2, timeout: 5 * MINUTE_MS })
          .toBeGreaterThan(fatalStep);
        await sleep((round * 7) % 30);
        const sinceKill = stopwatch();
        await server.stop('SIGKILL');
        await ended;

        const stepsAtKill = model.steps.length;
        server = await start({ LLM_CONCURRENCY: '4' });
        await expect.poll(() => workload.casesBeingHeard(server)).toBe(0);
        expect(model.steps.length, 'a hearing was resumed').toBeGreaterThan(stepsAtKill);
        recoveries.push(sinceKill());
      }

      const cases = await workload.expectNothingLost(server);
      await server.stop();
      await withDatabase(readSettings(settings), expectOneVerdictPerStatement);
      await annotate(
        `${workload.receipts.length} acknowledged writes and ${cases} cases checked; ` +
          `from kill to last verdict: ${Math.min(...recoveries)} to ${Math.max(...recoveries)} s`,
      );
      expect(Math.max(...recoveries)).toBeLessThan(60);
    },
  );
}
