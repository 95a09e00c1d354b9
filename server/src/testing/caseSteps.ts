import { setTimeout as sleep } from 'node:timers/promises';
import { isBeingHeard, type Case, type Invite, type NewCase } from '@couple-verdict/contract';
import { succeeded, type Client } from './client';

export const STORY =
  'We booked a table for seven to mark our anniversary. I sat by the window for fifty minutes and heard nothing. When the message came I went home, and I let six calls ring out.';
export const ANSWER =
  'I warned that morning that the quarterly meeting might run long. My phone was locked in a cabinet until it ended. I rang six times afterwards and was ignored all night.';
export const SPANISH =
  'Mi novio llegó dos horas tarde a la cena de aniversario. Yo le grité y él no me pidió perdón.';
export const CASE_FORM = { title: 'Late to our anniversary', story: STORY };

/** Waits for the case's hearing to end. It only reads, as the judge route would retry a failed one. */
export async function heard(party: Client, caseId: string): Promise<Case> {
  for (;;) {
    const current = await succeeded(party.get<Case>(`/cases/${caseId}`));
    if (!isBeingHeard(current.state)) return current;
    await sleep(25);
  }
}

export async function judgedCase(owner: Client, form: Partial<NewCase> = {}): Promise<Case> {
  const { id } = await succeeded(owner.post<Case>('/cases', { ...CASE_FORM, ...form }));
  return heard(owner, id);
}

/** The API path of a new link to the case. */
export async function invitePath(
  owner: Client,
  caseId: string,
  sharedFacts?: number[],
): Promise<string> {
  const { token } = await succeeded(
    owner.post<Invite>(`/cases/${caseId}/invite`, sharedFacts && { sharedFacts }),
  );
  return `/invites/${token}`;
}

/** The partner agrees to publication. */
export async function finalCase(
  owner: Client,
  partner: Client,
  form: Partial<NewCase> = {},
  text: string = ANSWER,
): Promise<Case> {
  const { id, verdict } = await judgedCase(owner, form);
  const everyFact = verdict?.detail.facts.map((_fact, place) => place);
  await succeeded(partner.post(await invitePath(owner, id, everyFact), { text, mayPublish: true }));
  return heard(owner, id);
}
