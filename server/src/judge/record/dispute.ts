import { lean, type Sitting } from '../sitting';
import type { SideRecord } from './facts';
import { GRAVE } from './gravity';

/** A hurtful act by one of the two settles it, so that most stories are spared the question. */
export async function holdsDispute(
  sitting: Sitting,
  { account, acts }: SideRecord,
): Promise<boolean> {
  if (account.sentences.length === 0) return false;
  if (acts.some(({ clause, gravity }) => clause.doer === 'partner' && gravity > GRAVE)) return true;
  const question = `Is there any disagreement or hurt feeling between the writer and ${account.nouns.partner}?`;
  return (await lean(sitting, 'triage', account.text, question)) > -1;
}
