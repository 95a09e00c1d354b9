import { LIMITS, type Case, type Me, type ReplayList } from '@couple-verdict/contract';
import { afterAll, afterEach, beforeAll, expect, it } from 'vitest';
import { finalCase, heard, judgedCase, SPANISH, STORY } from '../../../testing/caseSteps';
import { succeeded, type Client } from '../../../testing/client';
import { vote } from '../../../testing/communitySteps';
import { startTestServer, type TestServer } from '../../../testing/testServer';

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());
afterEach(() => server.model.setAvailable(true));

const ADDED = 'The zanzibar flight had been cancelled that morning.';
const PUBLIC = { visibility: 'public' } as const;

const amend = (owner: Client, id: string, text = ADDED) =>
  owner.post<Case>(`/cases/${id}/amend`, { text });
const refusal = async (owner: Client, id: string, text: string) =>
  (await owner.send('POST', `/cases/${id}/amend`, { text })).body.error?.code;
const used = async (owner: Client) =>
  LIMITS.aiRequestsPerDay - (await owner.get<Me>('/me')).body.aiRequestsLeft;

async function amended(owner: Client, id: string, text = ADDED) {
  await succeeded(amend(owner, id, text));
  return heard(owner, id);
}

it('is heard once, out of public view, and its ruling replaces version 1', async () => {
  const [owner, juror] = [await server.member(), await server.member()];
  const { id, verdict: before } = await judgedCase(owner, PUBLIC);
  await succeeded(owner.post(`/cases/${id}/replay`));
  for (const position of before!.detail.steps.keys())
    await succeeded(owner.send('PUT', `/cases/${id}/ticks/${position}`, { done: true }));

  const release = server.model.hold();
  for (const { body } of await Promise.all([amend(owner, id), amend(owner, id)]))
    expect(body).toMatchObject({ state: 'judging', story: STORY, verdict: null });
  expect(await refusal(owner, id, 'Something else happened too.')).toBe('wrongState');
  for (const route of ['invite', 'replay'])
    expect((await owner.post(`/cases/${id}/${route}`)).status).toBe(409);
  expect((await juror.get(`/cases/${id}`)).status).toBe(404);
  expect((await vote(juror, id, 'A')).status).toBe(404);
  expect(JSON.stringify(await succeeded(juror.get('/cases?scope=public')))).not.toContain(id);
  release();

  const story = `${STORY}\n\n${ADDED}`;
  const { verdict, ticks, ...after } = await heard(owner, id);
  expect(after).toMatchObject({ state: 'judged', story, can: { amend: false, invite: true } });
  expect(verdict).toMatchObject({ version: 1, amended: true });
  expect([before!.amended, verdict!.id === before!.id]).toEqual([false, false]);
  expect(ticks!.map(({ done }) => done)).toEqual(
    verdict!.detail.steps.map(({ action }) =>
      before!.detail.steps.some((step) => step.action === action),
    ),
  );
  expect((await owner.get<ReplayList>(`/cases/${id}/replay`)).body.remaining).toBe(2);
  expect(await heard(juror, id)).toMatchObject({ story, verdict, amendment: null });

  expect((await amend(owner, id)).body.state).toBe('judged');
  expect(await refusal(owner, id, 'Something else happened too.')).toBe('wrongState');
  expect(await used(owner)).toBe(3);
});

it.each([
  [
    'a long story',
    { story: `${STORY} ${STORY.replaceAll('.', ' again.')} ${STORY.replaceAll('.', ' then.')}` },
  ],
  [
    'a pasted chat',
    {
      story: `[06/01, 19:25] Jo: Where are you? I have been here since seven\n[06/01, 19:50] Sam: You always make such a fuss`,
      chatSpeaker: 'Jo',
    },
  ],
])('puts the added words on the record as the owner’s, after %s', async (_name, form) => {
  const owner = await server.member();
  const { verdict } = await amended(owner, (await judgedCase(owner, form)).id);
  expect(verdict!.detail.facts.at(-1)).toMatchObject({ text: ADDED, sources: [{ quote: ADDED }] });
});

it('refuses, at no cost, old words, too many, another language, and a case that has moved on', async () => {
  const [owner, juror] = [await server.member(), await server.member()];
  const { id } = await judgedCase(owner, PUBLIC);
  for (const text of [
    '..........!',
    STORY.toUpperCase(),
    'I let six calls ring out. We booked a table.',
  ])
    expect(await refusal(owner, id, text)).toBe('nothingNew');
  expect(await refusal(owner, id, 'a'.repeat(501))).toBe('invalidInput');
  expect(await refusal(owner, id, SPANISH)).toBe('otherLanguage');
  await succeeded(vote(juror, id, 'A'));
  expect(await refusal(owner, id, ADDED)).toBe('wrongState');
  expect((await amend(owner, id, 'Then he hit me in the car.')).body.safety?.kind).toBe('abuse');

  const long = await judgedCase(owner, { story: `${STORY} ${'😀'.repeat(2977 - STORY.length)}` });
  expect(await refusal(owner, long.id, 'He never said sorry!!')).toBe('invalidInput');
  const { story } = await amended(owner, long.id, 'He never said sorry.');
  expect(Array.from(story!)).toHaveLength(3000);

  const invited = await judgedCase(owner);
  await succeeded(owner.post(`/cases/${invited.id}/invite`));
  expect(await refusal(owner, invited.id, ADDED)).toBe('wrongState');
  expect(await used(owner)).toBe(4);
});

it('leaves the story and version 1 as they were when it fails, and keeps the text for a retry', async () => {
  const [owner, juror] = [await server.member(), await server.guest()];
  const { id, verdict } = await judgedCase(owner, PUBLIC);
  server.model.spoilNext(2);
  expect(await amended(owner, id)).toMatchObject({
    state: 'judged',
    story: STORY,
    verdict,
    failure: null,
    amendment: { text: ADDED, state: 'failed', failure: 'modelFailed' },
  });
  expect(await used(owner)).toBe(1);
  expect(JSON.stringify(await heard(juror, id))).not.toContain('zanzibar');
  expect((await amended(owner, id)).verdict?.amended).toBe(true);
});

it.each([
  ['the model reads', 'I wore long sleeves to hide the marks.', true],
  ['no model can read', 'Then he hit me in the car.', false],
])('puts a notice in the verdict’s place for abuse that %s', async (_name, text, isAvailable) => {
  const [owner, juror] = [await server.member(), await server.guest()];
  const { id } = await judgedCase(owner, PUBLIC);
  const release = server.model.hold('replay');
  const replay = owner.post(`/cases/${id}/replay`);
  await expect.poll(() => used(owner)).toBe(2);
  server.model.setAvailable(isAvailable);

  expect(await amended(owner, id, text)).toMatchObject({
    state: 'judged',
    story: `${STORY}\n\n${text}`,
    verdict: null,
    visibility: 'private',
    safety: { kind: 'abuse' },
    can: { amend: false, invite: false, replay: false, publish: false },
  });
  release();
  await replay;
  expect((await juror.get(`/cases/${id}`)).status).toBe(404);
  expect(await used(owner)).toBe(1);
});

it('takes a case private for self-harm, heard or not, and writes nothing from those words', async () => {
  const [owner, juror] = [await server.member(), await server.guest()];
  const text = `I want to kill myself. ${ADDED}`;
  for (const isAvailable of [true, false]) {
    const { id } = await judgedCase(owner, PUBLIC);
    server.model.setAvailable(isAvailable);
    const { safety, verdict } = await amended(owner, id, text);
    expect([safety?.kind, verdict?.amended]).toEqual(['selfHarm', isAvailable]);
    expect(JSON.stringify(verdict)).not.toContain('kill');
    expect((await juror.get(`/cases/${id}`)).status).toBe(404);
  }
});

it('sets a party’s note beside a fact of version 2, for the two alone, and hears nothing again', async () => {
  const [owner, partner, juror] = [
    await server.member(),
    await server.guest(),
    await server.guest(),
  ];
  const { id, verdict } = await finalCase(owner, partner, PUBLIC);
  const note = (party: Client, position: number, text: string | null, caseId = id) =>
    party.send('PUT', `/cases/${caseId}/notes/${position}`, { text });
  const notesFor = async (reader: Client) => (await heard(reader, id)).factNotes;

  await succeeded(note(partner, 1, 'It was forty minutes.'));
  await succeeded(note(partner, 1, 'It was half an hour.'));
  await succeeded(note(owner, 1, 'I checked the clock.'));
  const notes = [
    { position: 1, by: 'A', text: 'I checked the clock.' },
    { position: 1, by: 'B', text: 'It was half an hour.' },
  ];
  expect(await Promise.all([owner, partner, juror].map(notesFor))).toEqual([notes, notes, null]);
  expect((await heard(owner, id)).verdict).toEqual(verdict);
  expect((await note(owner, 99, 'No such fact.')).status).toBe(404);
  expect((await note(owner, 0, 'Too early.', (await judgedCase(owner)).id)).status).toBe(409);

  const seenByOwner = await heard(owner, id);
  const disclosure = 'I wore long sleeves to hide the marks.';
  expect((await note(partner, 0, disclosure)).body).toMatchObject({
    safety: { kind: 'abuse' },
    heldWords: disclosure,
  });
  expect(await heard(owner, id)).toEqual(seenByOwner);

  await succeeded(note(owner, 1, null));
  await succeeded(partner.delete('/me'));
  expect(await notesFor(owner)).toEqual([]);
});
