import type { Db } from '../../../platform/database/database';
import { readAtOnce } from '../../notices/readAtOnce';
import { asParty, type Acting, type Party } from './party';
import { recordOf, saveOwn, tell } from './records';
import { partyRecords } from './tables';

const NOTHING_HELD = { heldWords: null, safetyKind: null };

interface Writing {
  text: string | null;
  /** Refuses a party who may not write here, and gives the words that need no second reading. */
  admit(party: Party): (string | null | undefined)[];
  save(tx: Db, party: Party): Promise<void>;
}

/**
 * Words that tell of danger are held for their author, who gets the notice. The other party sees
 * nothing change. As with a title, other words take their place and lift the notice.
 */
export async function writeScreened(acting: Acting, { text, admit, save }: Writing): Promise<void> {
  const { services, court, caseId, userId } = acting;
  const known = await asParty(acting, async (_tx, party) => admit(party));
  const isNew = text !== null && !known.includes(text);
  const safetyKind = isNew ? await readAtOnce(services, userId, text) : null;

  await asParty(acting, async (tx, party) => {
    if (safetyKind) {
      await saveOwn(tx, party, { heldWords: text, safetyKind });
      await court.noteDisclosure(tx, caseId, party.side, safetyKind);
      return tell(tx, caseId, [userId]);
    }
    admit(party);
    if (isNew) await saveOwn(tx, party, NOTHING_HELD);
    await save(tx, party);
  });
}

export function takeBackHeldWords({ services, court, caseId, userId }: Acting): Promise<void> {
  return services.db.transaction(async (tx) => {
    await court.lock(tx, caseId, userId);
    await tx.update(partyRecords).set(NOTHING_HELD).where(recordOf(caseId, userId));
    await tell(tx, caseId, [userId]);
  });
}
