import { describe, expect, test } from 'vitest';
import { ANSWER, invitePath, judgedCase } from '../src/testing/caseSteps';
import { succeeded } from '../src/testing/client';
import { DATABASES } from '../src/testing/serverProcess';
import { fileAndWaitForModel, startStillLoading } from './loadingModel';
import { expectState, readCase, requestsSpent, setUpRig, stopwatch } from './rig';

describe.for(DATABASES)('%s', (kind) => {
  test.for([
    { deleted: 'case', pathOf: (caseId: string) => `/cases/${caseId}` },
    { deleted: "owner's account", pathOf: () => '/me' },
  ])('deleting the $deleted in a hearing frees the judge', async ({ pathOf }, { annotate }) => {
    const { model, start, holdHearing } = await setUpRig(kind);
    const server = await start({ LLM_CONCURRENCY: '1' });
    const owner = server.as(await server.signUp());
    const nextInLine = server.as(await server.signUp());
    await judgedCase(nextInLine);
    const stepsOfOneHearing = model.steps.splice(0);
    const doomed = await holdHearing(owner);

    await succeeded(owner.delete(pathOf(doomed.caseId)));
    const sinceDeletion = stopwatch();
    const next = await holdHearing(nextInLine);
    await annotate(`the next hearing began after ${sinceDeletion()} s`);

    doomed.release();
    next.release();
    await expectState(nextInLine, next.caseId, 'judged');
    expect(model.steps).toEqual([stepsOfOneHearing[0], ...stepsOfOneHearing]);
    expect((await owner.get(`/cases/${doomed.caseId}`)).status).toBeOneOf([401, 404]);
  });

  test("deleting the partner's account in the second hearing still gives a verdict", async () => {
    const { model, start } = await setUpRig(kind);
    const server = await start();
    const owner = server.as(await server.signUp());
    const partner = server.as(await server.signUpGuest());
    const { id } = await judgedCase(owner);
    const release = model.hold();
    await succeeded(partner.post(await invitePath(owner, id), { text: ANSWER }));
    await expect.poll(async () => (await readCase(owner, id)).progress?.stage).toBe('recording');

    await succeeded(partner.delete('/me'));
    release();

    await expectState(owner, id, 'final');
    expect((await readCase(owner, id)).partnerStatement).toBe(ANSWER);
    expect(await requestsSpent(owner)).toBe(1);
  });

  test('deleting a case that waits for the model to load frees the judge', async () => {
    const server = await startStillLoading(await setUpRig(kind));
    const owner = server.as(await server.signUp());
    await succeeded(owner.delete(`/cases/${await fileAndWaitForModel(owner)}`));
    const sinceDeletion = stopwatch();
    await fileAndWaitForModel(owner);
    expect(sinceDeletion()).toBeLessThan(15);
  });
});
