import { setTimeout as sleep } from 'node:timers/promises';
import type { Case } from '@couple-verdict/contract';
import { describe, expect, test } from 'vitest';
import { SOCKET_CLOSE_RESTART } from '../src/platform/http/listen';
import type { Client, Reply } from '../src/testing/client';
import { DATABASES } from '../src/testing/serverProcess';
import { fileAndWaitForModel, startStillLoading } from './loadingModel';
import { expectState, requestsSpent, setUpRig, stopwatch } from './rig';

async function beginLongPoll(
  owner: Client,
  caseId: string,
): Promise<{ reply: Promise<Reply<Case>> }> {
  const reply = owner.post<Case>(`/cases/${caseId}/judge`);
  await sleep(1000);
  return { reply };
}

describe.for(DATABASES)('%s: SIGTERM', (kind) => {
  test('lets a hearing and its long poll finish, and takes nothing new', async () => {
    const { start, holdHearing } = await setUpRig(kind);
    const server = await start();
    const owner = server.as(await server.signUp());
    const socket = await owner.openSocket();
    const { caseId, release } = await holdHearing(owner);
    const { reply } = await beginLongPoll(owner, caseId);

    const exitCode = server.stop();
    expect(await socket.closed).toBe(SOCKET_CLOSE_RESTART);
    await expect(owner.get('/me')).rejects.toThrow('fetch failed');
    release();

    expect((await reply).body.state).toBe('judged');
    expect(await exitCode).toBe(0);
  });

  test('hands a hearing that outlasts the drain to the next start', async ({ annotate }) => {
    const { start, holdHearing } = await setUpRig(kind);
    const server = await start();
    const tokens = await server.signUp();
    const { caseId, release } = await holdHearing(server.as(tokens));

    const sinceSignal = stopwatch();
    expect(await server.stop()).toBe(0);
    await annotate(`ended after ${sinceSignal()} s`);
    release();

    const owner = (await start()).as(tokens);
    await expectState(owner, caseId, 'judged');
    expect(await requestsSpent(owner)).toBe(1);
  });

  test('does not wait for a model that is still loading', async ({ annotate }) => {
    const rig = await setUpRig(kind);
    const server = await startStillLoading(rig);
    const tokens = await server.signUp();
    const caseId = await fileAndWaitForModel(server.as(tokens));
    const { reply } = await beginLongPoll(server.as(tokens), caseId);

    const sinceSignal = stopwatch();
    expect(await server.stop()).toBe(0);
    await annotate(`ended after ${sinceSignal()} s`);
    expect(sinceSignal()).toBeLessThan(15);
    expect((await reply).status).toBe(202);

    const owner = (await rig.start()).as(tokens);
    await expectState(owner, caseId, 'judged');
    expect(await requestsSpent(owner)).toBe(1);
  });
});
