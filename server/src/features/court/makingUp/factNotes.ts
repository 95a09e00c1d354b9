import type { Case } from '@couple-verdict/contract';
import { OTHER_SIDE } from '../../../judge/ruling';
import { ApiError } from '../../../platform/http/apiError';
import type { Acting, Party } from './party';
import { saveOwn, tellBoth } from './records';
import { writeScreened } from './screening';

/** Each party has one note to a fact of version 2. No note reaches the judge. */
export function noteFact(acting: Acting, position: number, text: string | null): Promise<void> {
  return writeScreened(acting, {
    text,
    admit({ verdict, own }) {
      if (verdict.version !== 2) throw new ApiError('wrongState');
      if (!verdict.detail.facts[position]) throw new ApiError('notFound');
      return [own?.factNotes.find((note) => note.position === position)?.text];
    },
    async save(tx, party) {
      const others = party.own?.factNotes.filter((note) => note.position !== position) ?? [];
      await saveOwn(tx, party, { factNotes: text ? [...others, { position, text }] : others });
      await tellBoth(tx, party);
    },
  });
}

export function viewFactNotes(party: Party | null): Case['factNotes'] {
  if (party?.verdict.version !== 2) return null;
  const { side, own, other } = party;
  return [
    ...(own?.factNotes ?? []).map((note) => ({ ...note, by: side })),
    ...(other?.factNotes ?? []).map((note) => ({ ...note, by: OTHER_SIDE[side] })),
  ].sort((one, next) => one.position - next.position || one.by.localeCompare(next.by));
}
