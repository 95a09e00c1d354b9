import type { Case, ServerFrame } from '@couple-verdict/contract';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { describeViewer, playScenes, type Viewer } from '../../../testing/caseScenes';
import {
  ANSWER,
  CASE_FORM,
  finalCase,
  heard,
  invitePath,
  judgedCase,
} from '../../../testing/caseSteps';
import { succeeded, type Client, type Reply, type TestSocket } from '../../../testing/client';
import { commented, members } from '../../../testing/communitySteps';
import { listOperations } from '../../../testing/openApi';
import { startTestServer, type TestServer } from '../../../testing/testServer';

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

const [OK, NO, GONE, SIGN_IN, STATE, OWN] = [
  'ok',
  'forbidden',
  'notFound',
  'signInRequired',
  'wrongState',
  'ownCase',
];

interface Route {
  route: string;
  body?: object;
  /** On a final case: what the owner, the partner, a stranger and a guest get when it is public. */
  gives: string[];
  givesPartiesInPrivate?: string[];
  /** What the partner gets before version 2, if it differs. */
  givesUnheard?: string;
  /** What a partner who left gets, if it differs from a stranger's. */
  givesLeaver?: string;
}

const ROUTES: Route[] = [
  { route: 'GET /cases/{id}', gives: [OK, OK, OK, OK] },
  { route: 'PATCH /cases/{id}', body: { title: 'A softer title' }, gives: [OK, NO, NO, NO] },
  { route: 'DELETE /cases/{id}', gives: [OK, NO, NO, NO] },
  { route: 'POST /cases/{id}/judge', gives: [OK, OK, NO, NO] },
  { route: 'GET /cases/{id}/verdicts/1', gives: [OK, GONE, GONE, GONE] },
  { route: 'GET /cases/{id}/verdicts/2', gives: [OK, OK, OK, OK], givesUnheard: GONE },
  {
    route: 'PUT /cases/{id}/ticks/{position}',
    body: { done: true },
    gives: [OK, NO, NO, NO],
    givesUnheard: STATE,
  },
  {
    route: 'PUT /cases/{id}/steps/{position}',
    body: { text: 'Cook dinner.' },
    gives: [OK, NO, NO, NO],
    givesUnheard: STATE,
  },
  {
    route: 'PUT /cases/{id}/rule',
    body: { text: 'We text first.' },
    gives: [OK, OK, NO, NO],
    givesUnheard: STATE,
  },
  { route: 'DELETE /cases/{id}/proposed-rule', gives: [OK, OK, NO, NO], givesUnheard: STATE },
  { route: 'PUT /cases/{id}/check-in', body: { helped: true }, gives: [STATE, STATE, NO, NO] },
  { route: 'DELETE /cases/{id}/held-words', gives: [OK, OK, NO, NO] },
  { route: 'POST /cases/{id}/amend', body: { text: ANSWER }, gives: [STATE, NO, NO, NO] },
  {
    route: 'PUT /cases/{id}/notes/{position}',
    body: { text: 'Not so.' },
    gives: [OK, OK, NO, NO],
    givesUnheard: STATE,
  },
  { route: 'GET /cases/{id}/invite', gives: [STATE, NO, NO, NO] },
  { route: 'POST /cases/{id}/invite', gives: [STATE, NO, NO, NO] },
  { route: 'PUT /cases/{id}/statement', body: { text: ANSWER }, gives: [NO, STATE, NO, NO] },
  { route: 'DELETE /cases/{id}/statement', gives: [NO, STATE, NO, NO] },
  { route: 'PUT /cases/{id}/consent', body: { mayPublish: true }, gives: [NO, OK, NO, NO] },
  { route: 'POST /cases/{id}/leave', gives: [NO, OK, NO, NO] },
  {
    route: 'PUT /cases/{id}/exhibits/consent',
    body: { mayPublish: true },
    gives: [STATE, STATE, NO, NO],
  },
  { route: 'GET /cases/{id}/replay', gives: [OK, OK, OK, OK] },
  { route: 'POST /cases/{id}/replay', gives: [OK, OK, NO, NO], givesUnheard: STATE },
  { route: 'GET /cases/{id}/votes', gives: [OK, OK, OK, OK] },
  {
    route: 'POST /cases/{id}/votes',
    body: { choice: 'A' },
    gives: [OWN, OWN, OK, SIGN_IN],
    givesLeaver: OWN,
  },
  { route: 'GET /cases/{id}/comments', gives: [OK, OK, OK, OK] },
  {
    route: 'POST /cases/{id}/comments',
    body: { text: 'Talk it over.' },
    gives: [OK, OK, OK, SIGN_IN],
    givesPartiesInPrivate: [STATE, STATE],
  },
];

/** On an open link: what the owner, someone with no account and a guest get. */
const LINK_ROUTES: Route[] = [
  { route: 'GET /invites/{token}', gives: [OK, OK, OK] },
  { route: 'POST /invites/{token}/talk', gives: ['ownInvite', OK, OK] },
  {
    route: 'POST /invites/{token}',
    body: { text: ANSWER },
    gives: ['ownInvite', 'unauthenticated', OK],
  },
];

function call(viewer: Client, { route, body }: Route, id: string, verdictId = id, position = 0) {
  const [method = '', path = ''] = route
    .replace(/\{id\}|\{token\}/, id)
    .replace('{position}', String(position))
    .split(' ');
  return viewer.send(method, path, body && { ...body, verdictId });
}

const outcomeOf = ({ status, body }: Reply<unknown>) => (status < 300 ? OK : body.error.code);

async function viewers() {
  const [owner, partner, stranger, guest] = await Promise.all([
    server.member(),
    server.member(),
    server.member(),
    server.guest(),
  ]);
  return { owner, partner, accounts: [owner, partner, stranger, guest] };
}

it('lists every route of a case', async () => {
  const documented = (await listOperations(server.nobody))
    .filter(({ path }) => /^\/(cases|invites)\//.test(path))
    .map(({ method, path }) => `${method} ${path}`);
  const tried = [...ROUTES, ...LINK_ROUTES].map(({ route }) => route.replace(/\d$/, '{version}'));
  expect(new Set(tried)).toEqual(new Set(documented));
});

it('lets anyone but the owner use a link', async () => {
  const [owner, guest] = [await server.member(), await server.guest()];
  const { id } = await judgedCase(owner);
  const token = (await invitePath(owner, id)).split('/')[2]!;
  for (const row of LINK_ROUTES) {
    const results = [];
    for (const viewer of [owner, server.nobody, guest])
      results.push(outcomeOf(await call(viewer, row, token)));
    expect(results, row.route).toEqual(row.gives);
  }
  await heard(owner, id);
});

it('refuses the writes of all who are not a party, at every stage and for every audience', async () => {
  function expected({ gives, givesLeaver = gives[2] }: Route, { name, role, stage }: Viewer) {
    if (!role) return GONE;
    if (name === 'partner' && stage === 'left') return givesLeaver;
    return name === 'guest' ? gives[3] : gives[2];
  }
  const writes = ROUTES.filter(({ route }) => !route.startsWith('GET'));
  await playScenes(server, false, async ({ caseId, viewers, ids }) => {
    // Having voted changes nothing here, and with no account no case is ever looked up.
    const outsiders = viewers.filter(
      ({ name, role }) =>
        name !== 'juror' && name !== 'nobody' && role !== 'owner' && role !== 'partner',
    );
    for (const viewer of outsiders)
      for (const row of writes.filter((each) => expected(each, viewer) !== OK))
        expect(
          outcomeOf(await call(viewer.client, row, caseId, ids.second ?? ids.first)),
          `${row.route} for ${describeViewer(viewer)}`,
        ).toBe(expected(row, viewer));
  });
});

it.each(ROUTES)('$route, for the partner before version 2', async (row) => {
  const [owner, partner] = await members(server, 2);
  const { id, verdict } = await judgedCase(owner!);
  const link = await invitePath(owner!, id);
  server.model.spoilNext(2);
  await succeeded(partner!.post(link, { text: ANSWER }));
  expect((await heard(partner!, id)).state).toBe('failed');
  expect(outcomeOf(await call(partner!, row, id, verdict!.id))).toBe(
    row.givesUnheard ?? (row.givesPartiesInPrivate ?? row.gives)[1],
  );
});

describe.each(['private', 'public'] as const)('a %s case', (visibility) => {
  it.each(ROUTES)('$route', async (row) => {
    const { gives, givesPartiesInPrivate = gives.slice(0, 2) } = row;
    const { owner, partner, accounts } = await viewers();
    const { id, verdict } = await finalCase(owner, partner, { visibility });
    const ownersStep = verdict!.detail.steps.findIndex(({ who }) => who === 'A');

    const results: string[] = [];
    // The owner goes last, since one route deletes the case.
    for (const viewer of [...accounts, server.nobody].reverse()) {
      const reply = await call(viewer, row, id, verdict!.id, ownersStep);
      results.unshift(outcomeOf(reply));
      for (const other of accounts.filter((account) => account !== viewer))
        expect(JSON.stringify(reply.body)).not.toContain(other.tokens.userId);
    }

    const inPrivate = [...givesPartiesInPrivate, GONE, GONE];
    expect(results).toEqual([...(visibility === 'public' ? gives : inPrivate), 'unauthenticated']);
  });

  it('is listed, and takes reports, only for those who can see it', async () => {
    const { owner, partner, accounts } = await viewers();
    const { id } = await finalCase(owner, partner, { visibility });
    const isPublic = visibility === 'public';
    const lists = (scope: string) => async (viewer: Client) =>
      JSON.stringify((await viewer.get(`/cases?scope=${scope}`)).body).includes(id);
    const reports = async (viewer: Client) =>
      (await viewer.post('/reports', { targetType: 'verdict', targetId: id, reason: 'Unfair' }))
        .body?.error.code ?? OK;

    expect(await Promise.all(accounts.map(lists('mine')))).toEqual([true, true, false, false]);
    expect(await Promise.all(accounts.map(lists('public')))).toEqual(accounts.map(() => isPublic));
    expect(await Promise.all(accounts.map(reports))).toEqual(
      isPublic ? [OK, OK, OK, SIGN_IN] : [OK, OK, GONE, GONE],
    );
  });

  it("sends its events to the parties, and its comments' to those who can see it", async () => {
    const { owner, partner, accounts } = await viewers();
    const sockets = await Promise.all(accounts.map((account) => account.openSocket()));
    const subscribe = (socket: TestSocket, targetType: 'case' | 'post', targetId: string) =>
      socket.send({ type: 'subscribe', targetType, targetId });
    const allHave = (frame: Partial<ServerFrame>) =>
      expect
        .poll(() => sockets.map(({ frames }) => frames))
        .toEqual(sockets.map(() => expect.arrayContaining([expect.objectContaining(frame)])));

    const { id } = await succeeded(owner.post<Case>('/cases', { ...CASE_FORM, visibility }));
    await heard(owner, id);
    await succeeded(partner.post(await invitePath(owner, id), { text: ANSWER }));
    await heard(owner, id);
    await succeeded(owner.patch(`/cases/${id}`, { title: 'A softer title' }));
    const nobody = await server.nobody.openSocket();
    for (const socket of [...sockets, nobody]) subscribe(socket, 'case', id);

    // Frames keep their order, so one that reaches everybody shows that no other is on its way.
    const post = await succeeded(owner.post<Case>('/posts', { title: 'Last', body: 'Last' }));
    for (const socket of sockets) subscribe(socket, 'post', post.id);
    await allHave({ type: 'subscribed', targetId: post.id });
    await partner.post(`/cases/${id}/comments`, { text: 'Talk it over.' });
    await commented(owner, `/posts/${post.id}`);
    await allHave({ type: 'comment.new', targetId: post.id });

    const heardBy = ({ frames }: TestSocket) =>
      new Set(frames.filter((frame) => JSON.stringify(frame).includes(id)).map(({ type }) => type));
    const others = new Set(visibility === 'public' ? ['subscribed', 'comment.new'] : []);
    const parties = new Set([
      'case.state',
      'case.progress',
      'case.changed',
      'subscribed',
      ...others,
    ]);
    await expect.poll(() => sockets.map(heardBy)).toEqual([parties, parties, others, others]);
    expect([await nobody.closed, nobody.frames]).toEqual([4401, []]);
  });
});
