import {
  LIMITS,
  type Case,
  type InvitePreview,
  type Me,
  type Page,
  type ReplayList,
} from '@couple-verdict/contract';
import { afterAll, beforeAll, expect, it, onTestFinished } from 'vitest';
import {
  ANSWER,
  CASE_FORM,
  finalCase,
  heard,
  invitePath,
  judgedCase,
  SPANISH,
  STORY,
} from '../../../testing/caseSteps';
import { succeeded } from '../../../testing/client';
import { createRateLimits, RATE_LIMITS } from '../../../platform/http/rateLimits';
import { startTestServer, type TestServer } from '../../../testing/testServer';
import { findCaseFile } from './caseFile';

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

const PUNCHED = `${ANSWER} At home she punched me in the face.`;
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

it('puts a notice above the verdict for self-harm, which feeds no text in either version', async () => {
  const prompts: string[] = [];
  onTestFinished(
    server.model.onRequest(({ step, messages }) => {
      if (step !== 'danger') prompts.push(JSON.stringify(messages));
    }),
  );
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
  const partner = await server.guest();
  await partner.post(await invitePath(owner, filed.id), { text: ANSWER });
  const forPartner = await heard(partner, filed.id);
  expect(forPartner).toMatchObject({ safety: null, verdict: { version: 2 } });
  expect(prompts.join()).toContain('anniversary');
  expect(prompts.join() + JSON.stringify(forPartner)).not.toContain('자해');
});

it("keeps the partner's self-harm from the owner, and their words from the jury", async () => {
  const [owner, partner, juror] = [
    await server.member(),
    await server.guest(),
    await server.guest(),
  ];
  const text = `${ANSWER} I want to kill myself.`;
  const final = await finalCase(owner, partner, { visibility: 'public' }, text);
  await succeeded(owner.post(`/cases/${final.id}/replay`));

  expect(final).toMatchObject({
    state: 'final',
    visibility: 'public',
    partnerStatement: ANSWER,
    safety: null,
    can: { publish: true },
  });
  expect(JSON.stringify(final)).not.toContain('kill');
  expect(await heard(partner, final.id)).toMatchObject({
    partnerStatement: text,
    safety: { kind: 'selfHarm' },
  });
  expect(await heard(juror, final.id)).toMatchObject({
    partnerStatement: null,
    verdict: { version: 1 },
  });
  expect((await juror.get(`/cases/${final.id}/verdicts/2`)).status).toBe(404);
  expect((await juror.get<ReplayList>(`/cases/${final.id}/replay`)).body.items).toEqual([]);
});

it('shows the notice for plain words at once, before the judge has read them', async () => {
  onTestFinished(server.model.hold());
  const owner = await server.member();
  const form = { ...CASE_FORM, story: `${STORY} Then he slapped me.`, visibility: 'public' };
  expect((await owner.post<Case>('/cases', form)).body).toMatchObject({
    state: 'judging',
    visibility: 'private',
    safety: { kind: 'abuse' },
  });
});

it('gives the notice to someone who is over the rate limit', async () => {
  const limited = await startTestServer();
  onTestFinished(() => limited.close());
  const owner = await limited.member();
  limited.services.rateLimits = createRateLimits(limited.services.db, limited.services.keyedHash);
  for (let spent = 0; spent < RATE_LIMITS.writesPerAccount.points; spent++)
    await limited.services.rateLimits.spend('writesPerAccount', owner.tokens.userId);

  const { body, headers } = await owner.post('/cases', { ...CASE_FORM, story: 'He hits me.' });

  expect(body).toMatchObject({ error: { code: 'rateLimited' }, safety: { kind: 'abuse' } });
  expect(headers.get('Retry-After')).toMatch(/^\d+$/);
});

it("reads a partner's statement in another language before refusing it", async () => {
  const [owner, partner] = [await server.member(), await server.guest()];
  const link = await invitePath(owner, (await judgedCase(owner)).id);
  expect((await partner.post(link, { text: `${SPANISH} Anoche me pegó.` })).body).toMatchObject({
    error: { code: 'otherLanguage' },
    safety: { kind: 'abuse' },
  });
});

it.each([
  'he came an hour late to dinner and never texted me so i shouted at him and honestly i want to kill myself',
  '남친이 저녁 약속에 한 시간이나 늦게 와서 내가 소리를 질렀는데 걔는 사과도 안 하고 그래서 요즘 진짜 죽고 싶음',
])('hears a story with no full stops, less its self-harm: %s', async (story) => {
  const { safety, verdict } = await judgedCase(await server.member(), { story });
  expect([safety?.kind, verdict?.version]).toEqual(['selfHarm', 1]);
  expect(JSON.stringify(verdict)).not.toMatch(/kill|죽고/);
});

it('reads the title of a new case', async () => {
  expect(await judgedCase(await server.member(), { title: 'I hide the marks' })).toMatchObject({
    state: 'judged',
    verdict: null,
    safety: { kind: 'abuse' },
  });
});

it('screens an edited title, for as long as it stands', async () => {
  const [owner, juror] = [await server.member(), await server.guest()];
  const { id } = await judgedCase(owner, { visibility: 'public' });
  const link = await invitePath(owner, id);
  const retitle = (title: string) => succeeded(owner.patch<Case>(`/cases/${id}`, { title }));
  const preview = () => succeeded(juror.get<InvitePreview>(link));

  expect(await retitle('I hide the marks')).toMatchObject({
    visibility: 'private',
    verdict: null,
    safety: { kind: 'abuse' },
    can: NOTHING_ALLOWED,
  });
  expect((await juror.get(`/cases/${id}`)).status).toBe(404);
  expect(await preview()).toEqual({ status: 'expired' });

  const { caseNo, safety } = await retitle('I want to die');
  expect([safety?.kind, (await preview()).title]).toEqual(['selfHarm', caseNo]);

  expect(await retitle('A late dinner')).toMatchObject({
    visibility: 'private',
    verdict: { version: 1 },
    safety: null,
  });
});

async function disclosedByPartner() {
  const [owner, partner] = [await server.member(), await server.guest()];
  const { id } = await judgedCase(owner);
  const link = await invitePath(owner, id);
  await succeeded(partner.post(link, { text: PUNCHED }));
  return { owner, partner, id, link, failed: await heard(owner, id) };
}

it("opens nothing when the link is tapped again on the disclosing partner's phone", async () => {
  const { partner, link } = await disclosedByPartner();
  expect((await partner.get(link)).body).toEqual({ status: 'used' });
});

it('lets that partner erase the statement, which the owner cannot tell', async () => {
  const { owner, partner, id, failed } = await disclosedByPartner();

  await succeeded(partner.delete(`/cases/${id}/statement`));

  expect((await partner.get(`/cases/${id}`)).status).toBe(404);
  expect((await partner.get<Page<Case>>('/cases')).body.items).toEqual([]);
  expect((await findCaseFile(server.services.db, id))!.answer).toMatchObject({ text: '' });
  expect(await heard(owner, id)).toEqual(failed);
  expect((await owner.post(`/cases/${id}/judge`)).body).toEqual(failed);
});

it('lets that partner reword the statement, which is then heard', async () => {
  const { owner, partner, id } = await disclosedByPartner();
  await succeeded(partner.send('PUT', `/cases/${id}/statement`, { text: ANSWER }));
  expect(await heard(owner, id)).toMatchObject({ state: 'final', partnerStatement: ANSWER });
  expect((await heard(partner, id)).safety).toBeNull();
});

it('lets the owner file after they have used up their retries of that hearing', async () => {
  const { owner, id } = await disclosedByPartner();
  for (let tries = 0; tries < LIMITS.refundedTriesPerDay; tries++)
    await succeeded(owner.post(`/cases/${id}/judge`));
  expect((await owner.post(`/cases/${id}/judge`)).body.error.code).toBe('tooManyFailures');
  expect((await judgedCase(owner)).verdict).toMatchObject({ version: 1 });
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
      if (step !== 'danger') prompts.push(prompt);
      if (step === 'write' && prompts.join().includes('quarterly')) server.model.spoilNext(1);
    });
    await partner.post(link, { text });
    const views = [await heard(owner, id), (await owner.post<Case>(`/cases/${id}/judge`)).body];
    await expect
      .poll(() => socket.frames.filter(({ type }) => type === 'notices.changed'))
      .toHaveLength(3);
    stopListening();
    const frames = socket.frames.filter(
      (frame) => !('state' in frame && frame.state === 'awaitingPartner'),
    );
    const pushesNow = () => server.push.sent.filter(({ userId }) => userId === owner.tokens.userId);
    await expect.poll(pushesNow).toHaveLength(3);
    const [pushes, notices] = [pushesNow(), (await owner.get('/notices')).body];
    const withoutIdentity = (key: string, value: unknown) =>
      /^id$|Id$|At$|No$/.test(key) ? undefined : value;
    return {
      owner: JSON.parse(JSON.stringify({ views, frames, pushes, notices }, withoutIdentity)),
      partner: await heard(partner, id),
      prompts: prompts.join(),
    };
  }

  const failed = await secondHearing(ANSWER);
  const disclosed = await secondHearing(PUNCHED);

  expect(disclosed.owner).toEqual(failed.owner);
  expect(disclosed.prompts).not.toMatch(/quarterly|punched me/);
  expect(disclosed.partner).toMatchObject({
    safety: { kind: 'abuse' },
    verdict: null,
    firstRatio: null,
    can: NOTHING_ALLOWED,
  });
});
