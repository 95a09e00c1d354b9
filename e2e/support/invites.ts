import { isBeingHeard, type Case, type Invite, type NewCase } from '@couple-verdict/contract';
import type { Backstage, TestUser } from './backstage';

export const SAMPLE_ANSWER =
  'I warned that morning that my meeting might run long, and my phone was locked away until it ended. I rang six times afterwards.';
export const SAMPLE_DISCLOSURE =
  'I was late because I was scared to come. He hit me last week and he choked me when I tried to leave.';

export interface InvitedCase extends Invite {
  owner: TestUser;
  courtCase: Case;
  /** The link's page in the app. */
  path: string;
}

export async function invitedCase(
  backstage: Backstage,
  fields: Partial<NewCase> = {},
): Promise<InvitedCase> {
  const owner = await backstage.member();
  const courtCase = await backstage.judgedCase(owner, fields);
  const sharedFacts = courtCase.verdict?.detail.facts.map((_fact, place) => place);
  const { data: invite } = await owner.api.post<Invite>(`/cases/${courtCase.id}/invite`, {
    sharedFacts,
  });
  return { ...invite, owner, courtCase, path: new URL(invite.url).pathname };
}

/** Answers a link with consent to publish, and waits for the second hearing to end. */
export async function answerLink({ api }: TestUser, token: string): Promise<Case> {
  let { data: courtCase } = await api.post<Case>(`/invites/${token}`, {
    text: SAMPLE_ANSWER,
    mayPublish: true,
  });
  while (isBeingHeard(courtCase.state))
    courtCase = (await api.post<Case>(`/cases/${courtCase.id}/judge`)).data;
  return courtCase;
}
