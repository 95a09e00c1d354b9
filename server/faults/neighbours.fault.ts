// What other programs and other users can do to a running server.
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { LIMITS } from '@couple-verdict/contract';
import { describe, expect, test } from 'vitest';
import { CASE_FORM } from '../src/testing/caseSteps';
import { DATABASES } from '../src/testing/serverProcess';
import { expectState, fileCase, readCase, setUpRig } from './rig';

const BUILD_HELPER = new URL('../../scripts/replaceFolder.mjs', import.meta.url).href;

test('a build leaves the served files whole, while it runs and when it fails', async () => {
  const { replaceFolder } = await import(BUILD_HELPER);
  const served = join((await setUpRig('embedded')).settings.DATA_DIR, 'dist');
  const page = (): string => readFileSync(join(served, 'index.html'), 'utf8');
  mkdirSync(served);
  writeFileSync(join(served, 'index.html'), 'old');

  await expect(replaceFolder(served, () => Promise.reject(new Error('Broken')))).rejects.toThrow(
    'Broken',
  );
  await replaceFolder(served, (draft: string) => {
    writeFileSync(join(draft, 'index.html'), 'new');
    expect(page()).toBe('old');
  });

  expect(page()).toBe('new');
});

test('the server goes on when nobody reads its output', async () => {
  const server = await (await setUpRig('embedded')).start();
  const owner = server.as(await server.signUp());
  server.child.stdout?.destroy();
  server.child.stderr?.destroy();

  // A code is printed on one stream, and the verdict's push is logged on the other.
  for (const email of ['ann@example.com', 'bo@example.com'])
    expect((await server.nobody.post('/auth/email/start', { email })).status).toBe(204);
  await expectState(owner, await fileCase(owner), 'judged');

  expect(await server.stop()).toBe(0);
});

test('32,000 combining marks are refused for their size', async () => {
  const server = await (await setUpRig('embedded')).start();
  const story = `a${'\u0301\u0316'.repeat(16_000)}`;
  const { body } = await server.as(await server.signUp()).post('/cases', { ...CASE_FORM, story });
  expect(body.error.fields).toEqual({ story: 'story must be at most 3000 characters.' });
});

describe.for(DATABASES)('%s', (kind) => {
  test("one user's ten requests hold nobody else up", async () => {
    const { start, holdHearing, model } = await setUpRig(kind);
    const server = await start({ LLM_CONCURRENCY: '1' });
    const eager = server.as(await server.signUp());
    const other = server.as(await server.signUp());
    const { release } = await holdHearing(eager);
    let last = '';
    for (let filed = 1; filed < LIMITS.aiRequestsPerDay; filed++) last = await fileCase(eager);
    const caseId = await fileCase(other);
    expect((await readCase(other, caseId)).progress?.ahead).toBe(1);

    release();
    await expectState(other, caseId, 'judged');
    model.hold();
    expect((await readCase(eager, last)).state).toBe('judging');
  });
});
