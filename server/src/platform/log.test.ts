import { sql } from 'drizzle-orm';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { CASE_FORM, invitePath, judgedCase, STORY } from '../testing/caseSteps';
import { startTestServer, type TestServer } from '../testing/testServer';

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

it('holds no story, address or token, even after a failed insert', async () => {
  const owner = await server.member({ email: 'private@example.com' });
  const link = await invitePath(owner, (await judgedCase(owner)).id);
  await server.nobody.get(link);
  await server.services.db.execute(
    sql`alter table statements add constraint broken check (false) not valid`,
  );

  const reply = await owner.post('/cases', {
    ...CASE_FORM,
    story: `${STORY}\n    at midnight I cried`,
  });

  expect(reply.body.error).toEqual({
    code: 'internal',
    message: 'Something went wrong on the server.',
  });
  const logged = server.logLines.join('');
  expect(logged).toContain('23514');
  for (const secret of [
    'anniversary',
    'midnight',
    'private@',
    owner.tokens.accessToken,
    link.slice(-32),
  ]) {
    expect(logged).not.toContain(secret);
  }
});
