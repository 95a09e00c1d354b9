import type { Case, InviteRehearsal, NewCase } from '@couple-verdict/contract';
import { afterAll, beforeAll, expect, it, onTestFinished } from 'vitest';
import { ANSWER, heard, invitePath, judgedCase } from '../../../testing/caseSteps';
import { succeeded } from '../../../testing/client';
import { startTestServer, type TestServer } from '../../../testing/testServer';

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

const SECRET = 'I am thinking of leaving him';
const ANY_OF_IT = /sister|thinking of leaving/i;
const SAID_TO_HER = 'It is not a big deal';
const TOLD = {
  story: `We booked a table for seven. He came fifty minutes late and said "${SAID_TO_HER}". That night I told my sister "${SECRET}". I let six calls ring out.`,
};
const PASTED = {
  story: `[06/01, 19:25] Mia: Where are you? I have been here since seven
[06/01, 19:50] Tom: ${SAID_TO_HER}
[06/01, 19:52] Mia: I told my sister "${SECRET}"`,
  chatSpeaker: 'Mia',
};

/** Takes a case to its end, and gathers all that the partner is sent or can ask for on the way. */
async function partnerLearns(form: Partial<NewCase>, shares: (fact: string) => boolean) {
  const [owner, partner] = await Promise.all([server.member(), server.member()]);
  const { id, verdict } = await judgedCase(owner, form);
  expect(verdict!.facts).toContain(SECRET);
  const path = `/cases/${id}`;
  await succeeded(owner.post(`${path}/replay`));
  const { facts } = await succeeded(owner.get<InviteRehearsal>(`${path}/invite`));
  const places = facts.flatMap(({ text }, place) => (shares(text) ? place : []));
  const link = await invitePath(owner, id, places);

  const socket = await partner.openSocket();
  const replies: unknown[] = [];
  async function readEverything() {
    const parts = ['', '/verdicts/1', '/verdicts/2', '/replay', '/invite', '/votes', '/comments'];
    for (const each of [link, '/cases', '/cases?scope=public', ...parts.map((end) => path + end)])
      replies.push((await partner.get(each)).body);
  }
  const writersRead: string[] = [];
  onTestFinished(
    server.model.onRequest(({ step, messages, opening }) => {
      if (['compare', 'write', 'replay'].includes(step))
        writersRead.push(JSON.stringify([messages, opening]));
    }),
  );

  await readEverything();
  const release = server.model.hold('write');
  onTestFinished(release);
  replies.push(await succeeded(partner.post(link, { text: ANSWER })));
  await expect
    .poll(async () => (await partner.get<Case>(path)).body.progress?.stage)
    .toBe('writing');
  await readEverything();
  release();
  const final = await heard(partner, id);
  expect(final.verdict).toMatchObject({ version: 2 });
  await succeeded(owner.post(`${path}/replay`));
  const replay = await succeeded(partner.post(`${path}/replay`));
  await readEverything();

  const pushes = server.push.sent.filter(({ userId }) => userId === partner.tokens.userId);
  return {
    verdict: final.verdict!,
    replay: JSON.stringify(replay),
    everything: JSON.stringify([replies, final, replay, socket.frames, pushes]),
    writersRead: writersRead.join(),
  };
}

it.each([
  ['a told story', TOLD],
  ['a pasted chat', PASTED],
])('a sentence of %s reaches the partner only if it is shared', async (_kind, form) => {
  const keptBack = await partnerLearns(form, (fact) => !fact.includes(SECRET));
  const shared = await partnerLearns(form, () => true);

  expect(keptBack.everything).not.toMatch(ANY_OF_IT);
  expect(keptBack.writersRead).not.toMatch(ANY_OF_IT);
  expect(keptBack.verdict.facts).toContain(SAID_TO_HER);
  expect(keptBack.replay).toContain(SAID_TO_HER);
  expect(keptBack.verdict.judgment).toContain('kept some facts off this paper');

  expect(shared.verdict.facts).toContain(SECRET);
  expect(shared.replay).toContain(SECRET);
  expect(shared.verdict.faultA).toBe(keptBack.verdict.faultA);
});
