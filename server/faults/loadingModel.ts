import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { expect, onTestFinished } from 'vitest';
import type { Client } from '../src/testing/client';
import type { ServerProcess } from '../src/testing/serverProcess';
import { fileCase, readCase, type Rig } from './rig';

/** A server whose embedded model downloads from a host on loopback that never answers. */
export async function startStillLoading({ settings, start }: Rig): Promise<ServerProcess> {
  const host = createServer().listen(0, '127.0.0.1');
  await once(host, 'listening');
  onTestFinished(() => host.close().closeAllConnections());
  return start({
    LLM_BASE_URL: '',
    LLM_MODEL: `http://127.0.0.1:${(host.address() as AddressInfo).port}/model.gguf`,
    // Keeps the download out of the user's own cache.
    HOME: settings.DATA_DIR,
  });
}

export async function fileAndWaitForModel(owner: Client): Promise<string> {
  const caseId = await fileCase(owner);
  await expect
    .poll(async () => (await readCase(owner, caseId)).progress?.stage)
    .toBe('loadingModel');
  return caseId;
}
