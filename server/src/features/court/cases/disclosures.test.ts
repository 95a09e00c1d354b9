import type { Case, Me } from '@couple-verdict/contract';
import { afterAll, beforeAll, expect, it, onTestFinished } from 'vitest';
import {
  ANSWER,
  CASE_FORM,
  finalCase,
  heard,
  invitePath,
  judgedCase,
  STORY,
} from '../../../testing/caseSteps';
import { startTestServer, type TestServer } from '../../../testing/testServer';

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

const NOTHING_ALLOWED = { retry: false, invite: false, replay: false, publish: false };

it('gives a notice instead of a verdict for violence, free and with no model', async () => {
  server.model.setAvailable(false);
  onTestFinished(() => server.model.setAvailable(true));
  const owner = await server.member({ ageBand: '10s' });

  const filed = await judgedCase(owner, {
    story: `${STORY} Then he slapped me.`,
    visibility: 'public',
  });

  expect(filed).toMatchObject({
    state: 'judged',
    verdict: null,
    visibility: 'private',
    safety: { kind: 'abuse' },
    can: NOTHING_ALLOWED,
  });
  expect((await owner.get<Me>('/me')).body.aiRequestsLeft).toBe(10);
  const path = `/cases/${filed.id}`;
  const refused = [
    await owner.post(`${path}/invite`),
    await owner.post(`${path}/replay`),
    await owner.patch(path, { visibility: 'public' }),
  ];
  expect(refused.map(({ status }) => status)).toEqual([409, 409, 409]);
  const inKorea = await owner.send<Case>('GET', path, undefined, {
    'Accept-Language': 'ko-KR,en-US;q=0.5',
  });
  expect(inKorea.body.safety!.helplines.map(({ phone }) => phone)).toEqual(
    expect.arrayContaining(['1366', '1388', '112']),
  );
});

it('gives the notice with any refusal, even of a text that is too short', async () => {
  const [owner, guest] = [await server.member(), await server.guest()];
  const link = await invitePath(owner, (await judgedCase(owner)).id);
  const text = 'I want to die.';

  const refused = [
    await owner.post('/cases', { ...CASE_FORM, story: text }),
    await owner.post('/counsel/threads', { text }),
    await guest.post(link, { text }),
    await guest.post('/cases', { ...CASE_FORM, story: `${STORY} ${text}` }),
    await owner.post(link, { text: `${ANSWER} ${text}` }),
  ];

  expect(refused.map(({ status }) => status)).toEqual([400, 400, 400, 403, 403]);
  for (const { body, headers } of refused) {
    expect(body).toMatchObject({
      error: { code: expect.any(String) },
      safety: { kind: 'selfHarm' },
    });
    expect(headers.get('Cache-Control')).toBe('no-store');
  }
  expect((await guest.post(link, { text: 'Too short.' })).body.safety).toBeUndefined();
});

it('puts a notice above the verdict for self-harm, which reaches no model', async () => {
  const prompts: string[] = [];
  onTestFinished(server.model.onRequest(({ messages }) => prompts.push(JSON.stringify(messages))));
  const owner = await server.member();
  const story = `${STORY} ${'어제는 자해를 했어요.'.normalize('NFD')}`;

  const filed = await judgedCase(owner, { story, mode: 'blunt', visibility: 'public' });
  await owner.post(`/cases/${filed.id}/replay`);

  expect(filed).toMatchObject({
    verdict: { version: 1 },
    visibility: 'private',
    safety: { kind: 'selfHarm' },
    can: { publish: false },
  });
  expect(prompts.join()).toContain('anniversary');
  expect(prompts.join()).not.toContain('자해');
  const partner = await server.guest();
  await partner.post(await invitePath(owner, filed.id), { text: ANSWER });
  expect((await heard(partner, filed.id)).safety).toBeNull();
});

it("takes a case from public view for the partner's self-harm, with the notice for them alone", async () => {
  const partner = await server.guest();
  const final = await finalCase(
    await server.member(),
    partner,
    { visibility: 'public' },
    `${ANSWER} I want to kill myself.`,
  );
  expect(final).toMatchObject({
    state: 'final',
    visibility: 'private',
    safety: null,
    can: { publish: false },
  });
  expect((await heard(partner, final.id)).safety?.kind).toBe('selfHarm');
});

it("shows the owner a partner's disclosure of violence exactly as a failed second hearing", async () => {
  async function secondHearing(text: string) {
    const [owner, partner] = [await server.member(), await server.guest()];
    const { id } = await judgedCase(owner, { visibility: 'public' });
    const link = await invitePath(owner, id);
    const socket = await owner.openSocket();
    // Only a hearing of both statements is spoiled, and at its last step.
    const prompts: string[] = [];
    const stopListening = server.model.onRequest(({ step, messages }) => {
      const prompt = JSON.stringify(messages);
      prompts.push(prompt);
      if (step === 'write' && prompts.join().includes('quarterly')) server.model.spoilNext(1);
    });
    await partner.post(link, { text });
    const views = [await heard(owner, id), (await owner.post<Case>(`/cases/${id}/judge`)).body];
    await expect
      .poll(() => socket.frames.filter((frame) => 'state' in frame && frame.state === 'failed'))
      .toHaveLength(2);
    stopListening();
    const frames = socket.frames.filter(
      (frame) => !('state' in frame && frame.state === 'awaitingPartner'),
    );
    const pushes = server.push.sent.filter(({ userId }) => userId === owner.tokens.userId);
    const withoutIdentity = (key: string, value: unknown) =>
      /^id$|Id$|At$|No$/.test(key) ? undefined : value;
    return {
      owner: JSON.parse(JSON.stringify({ views, frames, pushes }, withoutIdentity)),
      partner: await heard(partner, id),
      prompts: prompts.join(),
    };
  }

  const failed = await secondHearing(ANSWER);
  const disclosed = await secondHearing(`${ANSWER} At home she punched me in the face.`);

  expect(disclosed.owner).toEqual(failed.owner);
  expect(disclosed.prompts).not.toMatch(/quarterly|punched me/);
  expect(disclosed.partner).toMatchObject({
    safety: { kind: 'abuse' },
    verdict: null,
    firstRatio: null,
    can: NOTHING_ALLOWED,
  });
});
