import {
  EXHIBIT_LIMITS,
  type Case,
  type Invite,
  type InviteRehearsal,
  type NewExhibit,
  type NewInvite,
  type Replay,
} from '@couple-verdict/contract';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { ANSWER, CASE_FORM, heard, judgedCase } from '../../../testing/caseSteps';
import { succeeded, type Client } from '../../../testing/client';
import { exhibitOf } from '../../../testing/exhibits';
import { startTestServer, type TestServer } from '../../../testing/testServer';
import { statementOf } from './disclosures';
import { statements } from './tables';

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

const OWNERS = exhibitOf(
  '19:25 me: zebra, where are you? call 010-1234-5678',
  '19:50 partner: zebra, you never “listen” to me',
  '19:52 me: zebra, I told my sister everything',
);
const PARTNERS = exhibitOf('20:10 me: giraffe, pick up', "20:30 partner: giraffe, I won't");

async function everythingFor(reader: Client, caseId: string): Promise<string> {
  const parts = ['', '/verdicts/1', '/verdicts/2', '/replay'].map(
    (end) => `/cases/${caseId}${end}`,
  );
  const replies = await Promise.all(parts.map((path) => reader.get(path)));
  const listed = await Promise.all(
    ['/cases', '/cases?scope=public'].map((path) => reader.get<{ items: Case[] }>(path)),
  );
  return JSON.stringify([
    replies.map(({ body }) => body),
    listed.map(({ body }) => body.items.filter(({ id }) => id === caseId)),
  ]);
}

async function invited(
  exhibit: NewExhibit | null,
  choose: (preview: InviteRehearsal) => NewInvite,
) {
  const [owner, partner, juror] = await Promise.all([
    server.member(),
    server.member(),
    server.guest(),
  ]);
  const { id } = await judgedCase(owner, { exhibit, visibility: 'public' });
  const path = `/cases/${id}`;
  const preview = await succeeded(owner.get<InviteRehearsal>(`${path}/invite`));
  const { token } = await succeeded(owner.post<Invite>(`${path}/invite`, choose(preview)));
  const answer = async (partners?: NewExhibit) => {
    const statement = { text: ANSWER, exhibit: partners, mayPublish: true };
    await succeeded(partner.post(`/invites/${token}`, statement));
  };
  const agree = (party: Client, mayPublish = true) =>
    party.send<Case>('PUT', `${path}/exhibits/consent`, { mayPublish });
  return { owner, partner, juror, id, path, answer, agree };
}

const sharingAllBut =
  (keptBack: RegExp) =>
  ({ facts }: InviteRehearsal): NewInvite => ({
    sharedFacts: facts.flatMap(({ text }, place) => (keptBack.test(text) ? [] : place)),
    shareExhibit: true,
  });

it('shows each exhibit to the other party from version 2, and to jurors while both agree', async () => {
  const { owner, partner, juror, id, path, answer, agree } = await invited(
    OWNERS,
    sharingAllBut(/sister/),
  );
  await succeeded(owner.post(`${path}/replay`));
  const { verdict } = await heard(juror, id);
  expect(verdict!.issues).toContain('for writing “[private message]”');
  expect(verdict!.facts).toContain('booked a table');
  expect(verdict!.detail.facts.at(-1)!.sources).toEqual([{ side: 'A', quote: null, message: 3 }]);

  const release = server.model.hold();
  await answer(PARTNERS);
  expect(await everythingFor(owner, id)).not.toContain('giraffe');
  expect(await everythingFor(partner, id)).not.toContain('zebra');
  expect(await everythingFor(juror, id)).not.toMatch(/zebra|giraffe/);
  expect((await agree(owner)).body.error.code).toBe('wrongState');
  release();

  const forPartner = await heard(partner, id);
  expect(forPartner.exhibits).toMatchObject([
    {
      side: 'A',
      messages: [
        { number: 1, sender: 'A', time: '19:25', text: OWNERS.messages[0]!.text },
        { number: 2, sender: 'B' },
      ],
    },
    { side: 'B', messages: [{ sender: 'B' }, { sender: 'A' }] },
  ]);
  const replays = [
    await succeeded(partner.post<Replay>(`${path}/replay`)),
    await succeeded(partner.post<Replay>(`${path}/replay`)),
  ];
  expect(replays.map(({ messages }) => messages.map(({ suppliedBy }) => suppliedBy))).toEqual([
    ['B', 'B'],
    ['A', 'A'],
  ]);
  expect(await everythingFor(partner, id)).not.toContain('sister');
  expect(await everythingFor(owner, id)).toContain('giraffe, pick up');

  expect((await agree(owner)).body.mayPublishExhibits).toBe(true);
  expect((await heard(partner, id)).mayPublishExhibits).toBe(false);
  expect(await everythingFor(juror, id)).not.toMatch(/zebra|giraffe/);
  await succeeded(agree(partner));
  expect((await heard(juror, id)).exhibits).toHaveLength(2);
  expect((await juror.get<{ items: Replay[] }>(`${path}/replay`)).body.items).toHaveLength(2);
  expect(await everythingFor(juror, id)).not.toMatch(/sister|1234-5678|private message/);
  await succeeded(agree(owner, false));
  expect(await everythingFor(juror, id)).not.toMatch(/zebra|giraffe/);
  await succeeded(agree(owner));
  await succeeded(partner.delete('/me'));
  expect(await everythingFor(juror, id)).not.toMatch(/zebra|giraffe/);
});

it.each([
  [
    'is kept back',
    (preview: InviteRehearsal) => ({ ...sharingAllBut(/zebra/)(preview), shareExhibit: false }),
  ],
  ['was never previewed', () => ({})],
])('an exhibit that %s never reaches the partner', async (_how, choose) => {
  const { owner, partner, id, path, answer } = await invited(OWNERS, choose);
  expect((await owner.get<InviteRehearsal>(`${path}/invite`)).body.exhibit).toEqual({
    keptBack: true,
  });
  await answer();
  expect(await heard(partner, id)).toMatchObject({ exhibits: [], mayPublishExhibits: null });
  await succeeded(partner.post(`${path}/replay`));
  expect(await everythingFor(partner, id)).not.toContain('zebra');
});

it("shows the owner no trace of a message about self-harm in the partner's exhibit", async () => {
  const { owner, partner, id, path, answer } = await invited(null, () => ({}));
  const [first, last] = PARTNERS.messages;
  const secret = { from: 'me', text: 'I want to kill myself' } as const;
  await answer({ messages: [first!, secret, last!] });
  const numbersFor = async (party: Client) =>
    (await heard(party, id)).exhibits[0]!.messages.map(({ number }) => number);
  expect([await numbersFor(partner), await numbersFor(owner)]).toEqual([
    [1, null, 2],
    [1, 2],
  ]);
  await succeeded(owner.post(`${path}/replay`));
  const forOwner = await heard(owner, id);
  expect(forOwner).toMatchObject({ safety: null, partnerStatement: ANSWER });
  expect(forOwner.verdict!.detail.facts.at(-1)!.sources).toMatchObject([{ message: 2 }]);
  expect(await everythingFor(owner, id)).not.toMatch(/kill|withheld/);
  expect((await heard(partner, id)).safety?.kind).toBe('selfHarm');
});

it("rewords or erases the partner's exhibit with their statement", async () => {
  const { owner, partner, id, path, answer } = await invited(null, () => ({}));
  const threat = exhibitOf("partner: I'll kill you if you tell anyone");
  await answer(threat);
  expect(await heard(partner, id)).toMatchObject({ safety: { kind: 'abuse' }, state: 'failed' });
  expect(await heard(owner, id)).toMatchObject({ safety: null, exhibits: [] });

  const exhibit = { messages: [...PARTNERS.messages, ...threat.messages] };
  await succeeded(partner.send('PUT', `${path}/statement`, { text: ANSWER, exhibit }));
  expect((await heard(partner, id)).exhibits[0]!.messages).toHaveLength(3);
  await succeeded(partner.delete(`${path}/statement`));
  const stored = await server.services.db.select().from(statements).where(statementOf(id, 'B'));
  expect(stored).toMatchObject([{ exhibit: null }]);
});

it('hears a resent case anew only when its exhibit has changed', async () => {
  const owner = await server.member();
  const send = (exhibit: NewExhibit) =>
    succeeded(
      owner.send<Case>('POST', '/cases', { ...CASE_FORM, exhibit }, { 'Idempotency-Key': 'k' }),
    );
  const [first, same, changed] = [await send(OWNERS), await send(OWNERS), await send(PARTNERS)];
  expect(same.id).toBe(first.id);
  expect((await owner.get('/cases')).body).toMatchObject({ items: [{ id: changed.id }] });
  expect(changed.exhibits[0]!.messages).toHaveLength(2);
});

it('takes the longest Korean story and chat, even with every syllable escaped', async () => {
  const owner = await server.member();
  const message = { from: 'partner', text: '가'.repeat(33), time: '21:03', day: '2027-01-09' };
  const messages = Array.from({ length: EXHIBIT_LIMITS.messages }, () => message);
  messages[0] = { ...message, text: '가'.repeat(EXHIBIT_LIMITS.characters - 119 * 33) };
  const form = { ...CASE_FORM, story: '나'.repeat(3000), exhibit: { messages } };
  const reply = await fetch(`${owner.url}/cases`, {
    method: 'POST',
    headers: {
      'Content-Type': 'application/json',
      Authorization: `Bearer ${owner.tokens.accessToken}`,
    },
    body: JSON.stringify(form).replace(/[가나]/g, (one) => `\\u${one.charCodeAt(0).toString(16)}`),
  });
  expect(reply.status).toBe(201);
});

it.each([
  [Array(121).fill('me: ok'), 'exhibit.messages must be at most 120.'],
  [Array(2).fill(`me: ${'a'.repeat(2001)}`), 'exhibit.messages must be at most 4000 characters.'],
  [['me:  '], 'exhibit.messages.0.text must be at least 1 character.'],
])('refuses an exhibit past its limits, with the notice that it calls for', async (lines, why) => {
  const owner = await server.member();
  const exhibit = exhibitOf(...lines, 'partner: 죽여버릴 거야');
  const { body } = await owner.post('/cases', { ...CASE_FORM, exhibit });
  expect(Object.values(body.error.fields!)).toEqual([why]);
  expect(body.safety?.kind).toBe('abuse');
});
