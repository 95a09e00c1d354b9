import { setTimeout as sleep } from 'node:timers/promises';
import type { Health } from '@couple-verdict/contract';
import { describe, expect, test } from 'vitest';
import { HEARTBEAT_SECONDS } from '../src/features/aiRequests/jobs';
import { heard, judgedCase, STORY } from '../src/testing/caseSteps';
import { succeeded, type Client } from '../src/testing/client';
import { DATABASES } from '../src/testing/serverProcess';
import { MINUTE_MS, SECOND_MS } from '../src/platform/time';
import { expectState, fileCase, readCase, requestsSpent, setUpRig, stopwatch } from './rig';

async function expectFreeFailure(owner: Client, caseId: string): Promise<void> {
  await expectState(owner, caseId, 'failed', 5 * MINUTE_MS);
  expect(await readCase(owner, caseId)).toMatchObject({
    story: expect.stringContaining(STORY),
    verdict: null,
  });
  expect(await requestsSpent(owner)).toBe(0);
}

async function expectRetryToWork(owner: Client, caseId: string): Promise<void> {
  await succeeded(owner.post(`/cases/${caseId}/judge`));
  expect((await heard(owner, caseId)).verdict?.version).toBe(1);
  expect(await requestsSpent(owner)).toBe(1);
}

async function modelState(client: Client): Promise<string> {
  return (await succeeded(client.get<Health>('/health'))).model.state;
}

describe.for(DATABASES)('%s', (kind) => {
  test(
    'a model that never answers, stalls or breaks off fails the case for free',
    { timeout: 7 * MINUTE_MS },
    async ({ annotate }) => {
      const { model, start } = await setUpRig(kind);
      const server = await start({ LLM_CONCURRENCY: '3' });
      const faults = ['hang', 'stall', 'die'] as const;
      const storyWith = (fault: string): string => `${STORY} The sign read fault-${fault}.`;
      model.server.intercept = ({ messages }) =>
        faults.find((fault) => messages.some(({ content }) => content.includes(`fault-${fault}`)));

      const failures = [];
      for (const fault of faults) {
        const owner = server.as(await server.signUp());
        const sinceFiling = stopwatch();
        const caseId = await fileCase(owner, storyWith(fault));
        const failed = expectFreeFailure(owner, caseId).then(() =>
          annotate(`${fault}: failed after ${sinceFiling()} s`),
        );
        failures.push({ owner, caseId, failed });
      }
      await Promise.all(failures.map(({ failed }) => failed));

      model.server.intercept = () => undefined;
      for (const { owner, caseId } of failures) await expectRetryToWork(owner, caseId);
    },
  );

  test('the model server dies in a hearing, and comes back', async ({ annotate }) => {
    const { model, start, holdHearing } = await setUpRig(kind);
    const server = await start();
    const owner = server.as(await server.signUp());
    const { caseId, release } = await holdHearing(owner);

    await model.server.close();
    const sinceDeath = stopwatch();
    await expectFreeFailure(owner, caseId);
    await annotate(`failed after ${sinceDeath()} s`);
    expect(await modelState(owner)).toBe('unavailable');

    release();
    await model.start();
    await expect.poll(() => modelState(owner)).toBe('ready');
    await expectRetryToWork(owner, caseId);
  });

  test('a slow, live hearing that outlasts the heartbeat runs once', async () => {
    const { model, postgres, start, holdHearing } = await setUpRig(kind);
    // Idle workers, and on PostgreSQL an idle server, stand ready to take the job.
    const server = await start({ LLM_CONCURRENCY: '2' });
    if (postgres) await start();
    const owner = server.as(await server.signUp());
    await judgedCase(owner);
    const stepsOfOneHearing = model.steps.splice(0);

    const { caseId, release } = await holdHearing(owner);
    await sleep(2.5 * HEARTBEAT_SECONDS * SECOND_MS);
    release();

    await expectState(owner, caseId, 'judged');
    expect(model.steps).toEqual(stepsOfOneHearing);
  });
});
