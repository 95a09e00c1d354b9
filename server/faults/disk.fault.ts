import { spawnSync } from 'node:child_process';
import { rmSync, statfsSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { UPKEEP_MS } from '../src/platform/database/upkeep';
import { judgedCase } from '../src/testing/caseSteps';
import { posted } from '../src/testing/communitySteps';
import type { ServerProcess } from '../src/testing/serverProcess';
import { readCase, setUpRig } from './rig';

const MB = 2 ** 20;
/** Gives the server a small disk of its own, which no other process sees mounted. */
const ON_SMALL_DISK = [
  'unshare',
  '-Urm',
  'sh',
  '-c',
  'mount -t tmpfs -o size=300m tmpfs "$DATA_DIR" && exec "$@"',
  '-',
];
const canMount = spawnSync('unshare', ['-Urm', 'true']).status === 0;

/** `leaveFree` stands for another program that takes all the rest. */
async function startOnSmallDisk(): Promise<{
  server: ServerProcess;
  leaveFree(bytes: number): void;
}> {
  const { settings, start } = await setUpRig('embedded');
  const server = await start({}, ON_SMALL_DISK);
  const disk = `/proc/${server.child.pid}/root${settings.DATA_DIR}`;
  const filler = join(disk, 'filler');
  return {
    server,
    leaveFree(bytes) {
      rmSync(filler, { force: true });
      const { bavail, bsize } = statfsSync(disk);
      writeFileSync(filler, Buffer.alloc(Math.max(0, bavail * bsize - bytes)));
    },
  };
}

test.runIf(canMount)(
  'as the disk fills, writes are refused, reads go on, and it recovers',
  async () => {
    const { server, leaveFree } = await startOnSmallDisk();
    const tokens = await server.signUp();
    const owner = server.as(tokens);
    const judged = await judgedCase(owner);
    const { id: postId } = await posted(owner);
    const refusal = {
      status: 503,
      body: { error: { code: 'unavailable', message: expect.stringContaining('disk') } },
    };

    leaveFree(60 * MB);
    expect(await owner.post('/posts', { title: 'More', body: 'Text' })).toMatchObject(refusal);
    expect((await owner.delete(`/posts/${postId}`)).status).toBe(204);
    expect((await owner.post('/auth/refresh', { refreshToken: tokens.refreshToken })).status).toBe(
      200,
    );

    leaveFree(0);
    expect(await owner.delete(`/cases/${judged.id}`)).toMatchObject(refusal);
    await sleep(UPKEEP_MS * 1.1);
    expect(await readCase(owner, judged.id)).toEqual(judged);

    leaveFree(Infinity);
    expect((await judgedCase(owner)).state).toBe('judged');
  },
);

test.runIf(canMount)('a server on a full disk still stops', async () => {
  const { server, leaveFree } = await startOnSmallDisk();
  await posted(server.as(await server.signUp()));
  leaveFree(0);
  expect(await server.stop()).toBe(0);
});
