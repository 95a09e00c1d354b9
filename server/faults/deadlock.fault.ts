import pg from 'pg';
import { expect, onTestFinished, test } from 'vitest';
import { ANSWER, finalCase, invitePath, judgedCase } from '../src/testing/caseSteps';
import type { Client, Reply } from '../src/testing/client';
import { setUpRig } from './rig';

interface Race {
  caseId: string;
  write(): Promise<Reply<unknown>>;
}

const RACES = {
  async 'answers an invite'(owner: Client, partner: Client): Promise<Race> {
    const { id } = await judgedCase(owner);
    const link = await invitePath(owner, id);
    return { caseId: id, write: () => partner.post(link, { text: ANSWER }) };
  },
  async 'asks for a replay'(owner: Client, partner: Client): Promise<Race> {
    const { id } = await finalCase(owner, partner);
    return { caseId: id, write: () => partner.post(`/cases/${id}/replay`) };
  },
};

test.for([
  ['owner', 'answers an invite'],
  ['partner', 'answers an invite'],
  ['owner', 'asks for a replay'],
  ['partner', 'asks for a replay'],
] as const)("the %s's account is deleted while the partner %s", async ([leaver, action]) => {
  const { settings, start } = await setUpRig('postgres');
  const server = await start();
  const parties = {
    owner: server.as(await server.signUp()),
    partner: server.as(await server.signUp()),
  };
  const { caseId, write } = await RACES[action](parties.owner, parties.partner);
  const gate = new pg.Client(settings.DATABASE_URL);
  await gate.connect();
  onTestFinished(() => gate.end());
  const waiting = async (): Promise<number> =>
    (await gate.query('select from pg_locks where not granted')).rowCount ?? 0;

  // The write is first in line for the case, and the deletion has begun before it gets it.
  await gate.query('begin');
  await gate.query('select from cases where id = $1 for update', [caseId]);
  const written = write();
  await expect.poll(waiting).toBe(1);
  let deleted = false;
  const deletion = parties[leaver].delete('/me').finally(() => (deleted = true));
  await expect.poll(async () => deleted || (await waiting()) === 2).toBe(true);
  await gate.query('commit');

  expect((await deletion).status).toBe(204);
  expect((await written).status).toBeOneOf([200, 201, 404]);
});
