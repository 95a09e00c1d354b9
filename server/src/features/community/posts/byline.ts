import type { Byline, Juror } from '@couple-verdict/contract';
import { maskContacts } from '../../../text/maskContacts';
import type { bylineColumns, PostRow } from './tables';

type Written = Pick<PostRow, keyof typeof bylineColumns>;

export function isVisibleTo(readerId: string, { hidden, authorId }: Written): boolean {
  return !hidden || authorId === readerId;
}

/** Authors get their words whole, or an edit would save the mask in their place. */
export function wordsFor(readerId: string, { authorId }: Written, text: string): string {
  return authorId === readerId ? text : maskContacts(text);
}

export function viewByline(
  readerId: string,
  row: Written,
  { jurorNo, gender, ageBand }: Juror,
): Byline {
  return {
    id: row.id,
    jurorNo,
    gender,
    ageBand,
    mine: row.authorId === readerId,
    hidden: row.hidden,
    editedAt: row.editedAt?.toISOString() ?? null,
    createdAt: row.createdAt.toISOString(),
  };
}
