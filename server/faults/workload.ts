import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import {
  isBeingHeard,
  LIMITS,
  type Case,
  type Page,
  type TokenPair,
} from '@couple-verdict/contract';
import { expect } from 'vitest';
import { ANSWER, CASE_FORM, heard, invitePath } from '../src/testing/caseSteps';
import { succeeded } from '../src/testing/client';
import type { ServerProcess } from '../src/testing/serverProcess';
import { requestsSpent } from './rig';

const WRITERS_OF_EACH_KIND = 4;
/** With a comment each, this stays under an account's write rate. */
const POSTS_PER_WRITER = 55;
/** How a request may end in a fault: with no reply at all, or with a 503. */
const INTERRUPTION = /^(fetch failed|terminated|503: )/;

/** What a read must show from now on, because the server acknowledged the write. */
interface Receipt {
  reader: TokenPair;
  path: string;
  shows: object;
}

/** Users who write until the server fails them, and remember what it acknowledged. */
export class Workload {
  readonly receipts: Receipt[] = [];
  private readonly owners: TokenPair[] = [];

  /** Resolves once the writers have begun. `ended` then resolves when all have stopped. */
  async begin(server: ServerProcess): Promise<{ ended: Promise<unknown> }> {
    const pairs: [owner: TokenPair, juror: TokenPair][] = [];
    while (pairs.length < WRITERS_OF_EACH_KIND)
      pairs.push([await server.signUp(), await server.signUp()]);
    const writers = pairs
      .flatMap(([owner, juror]) => [this.litigate(server, owner, juror), this.chat(server, juror)])
      .map((writer) => writer.catch(({ message }: Error) => expect(message).toMatch(INTERRUPTION)));
    return { ended: Promise.all(writers) };
  }

  async casesBeingHeard(server: ServerProcess): Promise<number> {
    const latestOwners = this.owners.slice(-WRITERS_OF_EACH_KIND);
    const cases = await Promise.all(latestOwners.map((owner) => this.casesOf(server, owner)));
    return cases.flat().filter(({ state }) => isBeingHeard(state)).length;
  }

  /** Returns how many cases it checked, including those whose filing was never acknowledged. */
  async expectNothingLost(server: ServerProcess): Promise<number> {
    await this.renewTokens(server);
    for (const { reader, path, shows } of this.receipts) {
      expect((await server.as(reader).get(path)).body, path).toMatchObject(shows);
    }
    let checked = 0;
    for (const owner of this.owners) {
      const cases = await this.casesOf(server, owner);
      for (const { state, verdict } of cases) {
        expect(`${state} ${verdict?.version}`).toMatch(/^(judged 1|awaitingPartner 1|final 2)$/);
      }
      expect(await requestsSpent(server.as(owner)), 'spent since midnight KST').toBe(cases.length);
      checked += cases.length;
    }
    return checked;
  }

  /** A run can outlast an access token. */
  private async renewTokens({ nobody }: ServerProcess): Promise<void> {
    for (const tokens of new Set([...this.owners, ...this.receipts.map(({ reader }) => reader)])) {
      Object.assign(tokens, await succeeded(nobody.post<TokenPair>('/auth/refresh', tokens)));
    }
  }

  private async casesOf(server: ServerProcess, owner: TokenPair): Promise<Case[]> {
    return (await succeeded(server.as(owner).get<Page<Case>>('/cases'))).items;
  }

  private keep(reader: TokenPair, path: string, shows: object): void {
    this.receipts.push({ reader, path, shows });
  }

  private async litigate(
    server: ServerProcess,
    tokens: TokenPair,
    juror: TokenPair,
  ): Promise<void> {
    this.owners.push(tokens);
    const owner = server.as(tokens);
    for (let filed = 0; filed < LIMITS.aiRequestsPerDay; filed++) {
      const form = { ...CASE_FORM, visibility: 'public' };
      const { id } = await succeeded(owner.post<Case>('/cases', form));
      const path = `/cases/${id}`;
      this.keep(tokens, path, form);

      const { verdict } = await heard(owner, id);
      if (!verdict) return;
      this.keep(tokens, `${path}/verdicts/1`, verdict);
      await succeeded(server.as(juror).post(`${path}/votes`, { choice: 'B' }));
      this.keep(juror, `${path}/votes`, { myChoice: 'B', total: 1 });

      const link = await invitePath(owner, id);
      this.keep(tokens, link, { status: expect.stringMatching(/own|used/) });
      const partner = await server.signUpGuest();
      this.keep(partner, '/me', { id: partner.userId });
      await succeeded(server.as(partner).post(link, { text: ANSWER }));
      this.keep(partner, path, { partnerStatement: ANSWER, state: 'final' });
    }
  }

  private async chat(server: ServerProcess, tokens: TokenPair): Promise<void> {
    const author = server.as(tokens);
    for (let posted = 0; posted < POSTS_PER_WRITER; posted++) {
      // Letters only: a run of digits could be masked as a phone number.
      const text = randomUUID().replace(/\d/g, 'x');
      const post = { title: 'A thought', body: text };
      const { id } = await succeeded(author.post<{ id: string }>('/posts', post));
      this.keep(tokens, `/posts/${id}`, post);
      await succeeded(author.post(`/posts/${id}/comments`, { text }));
      this.keep(tokens, `/posts/${id}/comments`, { items: [{ text }] });
      await sleep(20);
    }
  }
}
