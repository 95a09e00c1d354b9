import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { LIMITS, type Case, type CaseState, type Me } from '@couple-verdict/contract';
import { expect, onTestFinished } from 'vitest';
import type { ScriptedRequest } from '../src/model/scriptedModel';
import { WHOLE_SCRIPT } from '../src/cli/standIn/parts';
import { CASE_FORM } from '../src/testing/caseSteps';
import { succeeded, type Client } from '../src/testing/client';
import { startFakeModelServer, type FakeModelServer } from '../src/testing/fakeModelServer';
import { startLocalPostgres, type LocalPostgres } from '../src/testing/localPostgres';
import { ServerProcess, type DatabaseKind, type Environment } from '../src/testing/serverProcess';

/** Long enough for a fault to land between the steps of a hearing. */
const STEP_MS = 25;

/** A scripted model server whose replies can be held back. */
class RiggedModel {
  /** The step of each request so far. */
  readonly steps: string[] = [];
  server!: FakeModelServer;
  private held = Promise.resolve();

  /** After `server.close()`, it comes back on the same port. */
  async start(): Promise<void> {
    const script = Object.entries(WHOLE_SCRIPT).map(([step, reply]) => [
      step,
      async (request: ScriptedRequest): Promise<unknown> => {
        this.steps.push(step);
        await Promise.all([this.held, sleep(STEP_MS)]);
        return reply(request);
      },
    ]);
    this.server = await startFakeModelServer(Object.fromEntries(script), {
      port: this.server?.port,
    });
    onTestFinished(this.server.close);
  }

  /** Returns the function that lets the replies go. */
  hold(): () => void {
    let release: () => void;
    this.held = new Promise((resolve) => (release = resolve));
    return () => release();
  }
}

/** A database, a model and servers, all removed when the test ends. */
export interface Rig {
  settings: Environment & { DATA_DIR: string };
  model: RiggedModel;
  postgres: LocalPostgres | null;
  start(settings?: Environment, launcher?: string[]): Promise<ServerProcess>;
  /** Files a case, and returns once its hearing waits on the held model. */
  holdHearing(owner: Client): Promise<{ caseId: string; release(): void }>;
}

export async function setUpRig(kind: DatabaseKind): Promise<Rig> {
  const DATA_DIR = await mkdtemp(join(tmpdir(), 'couple-verdict-faults-'));
  onTestFinished(() => rm(DATA_DIR, { recursive: true }));
  const postgres = kind === 'postgres' ? await startLocalPostgres() : null;
  if (postgres) onTestFinished(postgres.close);
  const model = new RiggedModel();
  await model.start();
  const settings = {
    DATA_DIR,
    DATABASE_URL: postgres?.url ?? '',
    LLM_BASE_URL: model.server.baseUrl,
  };
  return {
    settings,
    model,
    postgres,
    async start(changes, launcher) {
      const server = await ServerProcess.start({ ...settings, ...changes }, undefined, launcher);
      onTestFinished(async () => void (await server.stop('SIGKILL')));
      return server;
    },
    async holdHearing(owner) {
      const release = model.hold();
      const stepsBefore = model.steps.length;
      const caseId = await fileCase(owner);
      await expect.poll(() => model.steps.length).toBeGreaterThan(stepsBefore);
      return { caseId, release };
    },
  };
}

export async function fileCase(owner: Client, story: string = CASE_FORM.story): Promise<string> {
  return (await succeeded(owner.post<Case>('/cases', { ...CASE_FORM, story }))).id;
}

export function readCase(party: Client, caseId: string): Promise<Case> {
  return succeeded(party.get<Case>(`/cases/${caseId}`));
}

/** Waits a minute at most, unless told otherwise. */
export async function expectState(
  party: Client,
  caseId: string,
  state: CaseState,
  timeout?: number,
): Promise<void> {
  await expect.poll(async () => (await readCase(party, caseId)).state, { timeout }).toBe(state);
}

export async function requestsSpent(user: Client): Promise<number> {
  return LIMITS.aiRequestsPerDay - (await succeeded(user.get<Me>('/me'))).aiRequestsLeft;
}

/** Returns a function that gives the seconds since this call. */
export function stopwatch(): () => number {
  const start = performance.now();
  return () => Math.round(performance.now() - start) / 1000;
}
