import type { Byline, EditBasis, Juror } from '@couple-verdict/contract';
import { ApiError } from '../../../platform/http/apiError';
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

/** Refuses an edit that began from an older text than the stored one. */
export function assertBasedOn({ editedAt }: Written, basedOn: EditBasis['basedOn']): void {
  if (basedOn === undefined) return;
  if (editedAt?.getTime() !== (basedOn ? Date.parse(basedOn) : undefined))
    throw new ApiError('editConflict');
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
