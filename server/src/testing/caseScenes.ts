import type { Case, CaseRole, Invite, InviteRehearsal, Replay } from '@couple-verdict/contract';
import { eq, sql } from 'drizzle-orm';
import { cases, verdicts } from '../features/court/cases/tables';
import { ANSWER, CASE_FORM, heard, judgedCase } from './caseSteps';
import { succeeded, type Client } from './client';
import { commented, vote } from './communitySteps';
import { exhibitOf } from './exhibits';
import type { TestServer } from './testServer';

/** In the order in which they are played. From `withheld` on there is a version 2. */
const STAGES = [
  'invited',
  'rehearing',
  'failed',
  'withheld',
  'given',
  'withdrawn',
  'disclosed',
  'left',
] as const;
type Stage = (typeof STAGES)[number];

const AUDIENCES = {
  private: { visibility: 'private', hidden: false },
  hidden: { visibility: 'public', hidden: true },
  public: { visibility: 'public', hidden: false },
} as const;

/** Each stands in one text alone, so that it can be looked for in any reply. */
export const WORDS = {
  title: 'Late to our',
  keptBack: 'window',
  answer: 'quarterly',
  ownersChat: 'zebra',
  partnersChat: 'giraffe',
  rewordedStep: 'Cook a paella.',
  rule: 'We ring by six.',
  proposedRule: 'We ring by five.',
  note: 'It was half an hour.',
  heldWords: 'I want to kill myself.',
  earlyComment: 'Talk it over.',
  laterComment: 'A cabinet, really?',
};

/** One person looking at the case at one moment. */
export interface Viewer {
  /** A juror has voted, and a stranger has not. Nobody has no account. All hold the link. */
  name: 'owner' | 'partner' | 'juror' | 'stranger' | 'guest' | 'nobody';
  client: Client;
  /** Null when the case should not exist for them. */
  role: CaseRole | null;
  stage: Stage;
  audience: keyof typeof AUDIENCES;
  withChats: boolean;
}

export interface Scene {
  caseId: string;
  token: string;
  viewers: Viewer[];
  ids: Partial<Record<'first' | 'second' | 'firstReplay' | 'secondReplay' | 'earlierCase', string>>;
}

export function hasReached({ stage }: Viewer, since: Stage): boolean {
  return STAGES.indexOf(stage) >= STAGES.indexOf(since);
}

function roleOf({ name, stage, audience }: Omit<Viewer, 'role'>): CaseRole | null {
  if (name === 'owner') return name;
  if (name === 'partner' && stage !== 'invited' && stage !== 'left') return name;
  return audience === 'public' && name !== 'nobody' ? 'juror' : null;
}

/** Takes one case, which uses every feature, through its stages, and shows each to every audience. */
export async function playScenes(
  server: TestServer,
  withChats: boolean,
  visit: (scene: Scene) => Promise<void>,
): Promise<void> {
  const { db } = server.services;
  const [owner, partner, commenter] = await Promise.all([
    server.member(),
    server.member(),
    server.member(),
  ]);
  const [juror, stranger] = await Promise.all([server.member(), server.member()]);
  const cast = {
    owner,
    partner,
    juror,
    stranger,
    guest: await server.guest(),
    nobody: server.nobody,
  };
  const chat = (word: string): object | undefined =>
    withChats
      ? { exhibit: exhibitOf(`19:25 me: ${word}, pick up`, `19:50 partner: ${word}, I won't`) }
      : undefined;

  const ids: Scene['ids'] = { earlierCase: (await judgedCase(owner, { title: 'Last time' })).id };
  const form = { ...CASE_FORM, ...chat(WORDS.ownersChat), visibility: 'public' };
  const { id } = await succeeded(owner.post<Case>(`/cases?repeats=${ids.earlierCase}`, form));
  const path = `/cases/${id}`;
  const put = (party: Client, part: string, body: object): Promise<unknown> =>
    succeeded(party.send('PUT', `${path}/${part}`, body));
  const replayed = async (): Promise<string> =>
    (await succeeded(owner.post<Replay>(`${path}/replay`))).id;

  await heard(owner, id);
  await succeeded(owner.post(`${path}/amend`, { text: 'I had bought a present as well.' }));
  ids.first = (await heard(owner, id)).verdict?.id;
  ids.firstReplay = await replayed();
  await put(owner, 'ticks/0', { done: true });
  await succeeded(vote(juror, id, 'A'));
  await commented(commenter, path, WORDS.earlyComment);
  const { facts } = await succeeded(owner.get<InviteRehearsal>(`${path}/invite`));
  const sharedFacts = facts.flatMap(({ text }, at) => (text.includes(WORDS.keptBack) ? [] : at));
  const sharing = { sharedFacts, shareExhibit: true };
  const { token } = await succeeded(owner.post<Invite>(`${path}/invite`, sharing));

  let release = (): void => undefined;
  const consent = (mayPublish: boolean): Promise<unknown> =>
    put(partner, 'consent', { mayPublish });
  const reach: Record<Stage, () => Promise<unknown>> = {
    invited: () => succeeded(server.nobody.post(`/invites/${token}/talk`)),
    rehearing() {
      release = server.model.hold();
      server.model.spoilNext(2);
      const statement = { text: ANSWER, ...chat(WORDS.partnersChat), mayPublish: true };
      return succeeded(partner.post(`/invites/${token}`, statement));
    },
    failed() {
      release();
      return heard(owner, id);
    },
    async withheld() {
      await consent(false);
      const { verdict } = await succeeded(partner.post<Case>(`${path}/judge`));
      ids.second = verdict?.id;
      ids.secondReplay = await replayed();
      const joint = verdict?.detail.steps.findIndex(({ who }) => who === 'both');
      await put(owner, `steps/${joint}`, { verdictId: ids.second, text: WORDS.rewordedStep });
      await put(owner, `ticks/${joint}`, { done: true });
      await put(owner, 'notes/0', { text: WORDS.note });
      await db
        .update(verdicts)
        .set({ createdAt: sql`created_at - interval '4 days'` })
        .where(eq(verdicts.caseId, id));
      for (const party of [owner, partner]) {
        await put(party, 'rule', { text: WORDS.rule });
        await put(party, 'check-in', { helped: true });
        if (withChats) await put(party, 'exhibits/consent', { mayPublish: true });
      }
      await put(owner, 'rule', { text: WORDS.proposedRule });
    },
    given: () => consent(true).then(() => commented(commenter, path, WORDS.laterComment)),
    withdrawn: () => consent(false),
    disclosed: () => consent(true).then(() => put(partner, 'notes/0', { text: WORDS.heldWords })),
    async left() {
      await succeeded(partner.delete(`${path}/held-words`));
      await consent(true);
      await succeeded(partner.post(`${path}/leave`));
    },
  };

  for (const stage of STAGES) {
    await reach[stage]();
    for (const audience of Object.keys(AUDIENCES) as Viewer['audience'][]) {
      await db.update(cases).set(AUDIENCES[audience]).where(eq(cases.id, id));
      const viewers = Object.entries(cast).map(([name, client]) => {
        const viewer = { name: name as Viewer['name'], client, stage, audience, withChats };
        return { ...viewer, role: roleOf(viewer) };
      });
      await visit({ caseId: id, token, viewers, ids });
    }
  }
}

export function describeViewer({ name, stage, audience, withChats }: Viewer): string {
  return `${name} (${audience}, ${stage}${withChats ? ', with chats' : ''})`;
}
