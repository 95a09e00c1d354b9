import type { BalanceRound, CounselThread, Replay } from '@couple-verdict/contract';
import { finalCase, invitePath, judgedCase } from './caseSteps';
import { succeeded } from './client';
import { commented, jurorNoOf, posted, report, vote } from './communitySteps';
import type { Actor, TestServer } from './testServer';

export const WORRY = 'My partner wants to move abroad next year, and I do not know how I feel.';
/** With what a careless format would spoil: quotes, a backslash, line ends, Hangul and emoji. */
export const AWKWARD_TEXT = 'She said "it\'s fine" \\ 괜찮대요 👩‍❤️‍👨\n\n\tIs it?';

export interface Samples {
  owner: Actor;
  /** A guest. */
  partner: Actor;
  juror: Actor;
  ids: Record<'cases' | 'replay' | 'posts' | 'comments' | 'counsel' | 'balance', string>;
  openInvitePath: string;
  blockedJurorNo: number;
}

/** One of everything that users can make, made through the API. */
export async function createSamples(server: TestServer, ownerEmail?: string): Promise<Samples> {
  const owner = await server.member({ email: ownerEmail });
  const partner = await server.guest({ gender: 'male' });
  const juror = await server.member({ ageBand: '30s' });
  const blockedJurorNo = await jurorNoOf(await server.guest());
  await succeeded(owner.post('/blocks', { jurorNo: blockedJurorNo }));

  const { id: caseId, ticks } = await finalCase(owner, partner, { visibility: 'public' });
  const replay = await succeeded(owner.post<Replay>(`/cases/${caseId}/replay`));
  const ownStep = ticks?.findIndex(({ canTick }) => canTick);
  await succeeded(owner.send('PUT', `/cases/${caseId}/ticks/${ownStep}`, { done: true }));
  await succeeded(owner.send('PUT', `/cases/${caseId}/rule`, { text: AWKWARD_TEXT }));
  await succeeded(vote(juror, caseId, 'B'));
  await commented(juror, `/cases/${caseId}`);
  const awaiting = await judgedCase(owner, { title: 'Still waiting for an answer' });

  const post = await posted(owner, { body: AWKWARD_TEXT });
  const comment = await commented(juror, `/posts/${post.id}`);
  await succeeded(report(juror, 'post', post.id));
  const thread = await succeeded(owner.post<CounselThread>('/counsel/threads', { text: WORRY }));
  const { game } = await succeeded(owner.get<BalanceRound>('/balance/today'));
  await succeeded(owner.post(`/balance/${game.id}/vote`, { choice: 'A' }));

  return {
    owner,
    partner,
    juror,
    blockedJurorNo,
    openInvitePath: await invitePath(owner, awaiting.id),
    ids: {
      cases: caseId,
      replay: replay.id,
      posts: post.id,
      comments: comment.id,
      counsel: thread.id,
      balance: game.id,
    },
  };
}
