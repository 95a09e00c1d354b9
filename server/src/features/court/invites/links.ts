import {
  INVITE_PATH,
  TOKEN_CASE_PART,
  type Invite,
  type InvitePreview,
  type InviteRehearsal,
  type NewInvite,
} from '@couple-verdict/contract';
import { eq } from 'drizzle-orm';
import { advanceCase } from '../cases/caseEvents';
import {
  findCaseFile,
  lockCaseFile,
  lockCaseFileAs,
  partyIds,
  type CaseFile,
} from '../cases/caseFile';
import {
  isKeptBack,
  narrowerOf,
  shareableFacts,
  sharedInvitation,
  sharingOf,
  SUMMARY_ONLY,
  type Sharing,
} from '../cases/sharing';
import { titleForOthers } from '../cases/caseView';
import { disclosureOf, noticeFor } from '../cases/disclosures';
import { numberingOf } from '../cases/exhibitSight';
import { lockCase } from '../cases/standing';
import { through } from '../cases/verdictView';
import type { Db } from '../../../platform/database/database';
import { isLoopbackUrl } from '../../../platform/addresses';
import { ApiError } from '../../../platform/http/apiError';
import { fillNames, namesFor } from '../../../judge/names';
import type { Ruling } from '../../../judge/ruling';
import { hashToken, randomToken } from '../../../platform/secrets';
import type { Services } from '../../services';
import { inviteExpiry } from '../cases/inviteExpiry';
import { invites, type InviteRow } from './tables';

async function lockInvitable(tx: Db, caseId: string, userId: string): Promise<CaseFile> {
  const { file, can } = await lockCase(tx, caseId, userId, ['owner']);
  if (!can.invite) throw new ApiError('wrongState');
  return file;
}

function firstRuling({ first }: CaseFile): Ruling {
  if (!first) throw new ApiError('notFound');
  return first.ruling;
}

function newToken(keyedHash: Services['keyedHash'], caseId: string): string {
  const casePart = Buffer.from(keyedHash(`invite:${caseId}`), 'base64url').toString('hex');
  return casePart.slice(0, TOKEN_CASE_PART) + randomToken().slice(TOKEN_CASE_PART);
}

export function createInvite(
  { db, now, publicUrl, keyedHash }: Services,
  caseId: string,
  userId: string,
  { sharedFacts, shareExhibit }: NewInvite,
): Promise<Invite> {
  return db.transaction(async (tx) => {
    const file = await lockInvitable(tx, caseId, userId);
    const sharing = { ...sharingOf(firstRuling(file), sharedFacts), exhibit: shareExhibit };
    const token = newToken(keyedHash, caseId);
    const invitedAt = now();
    const expiresAt = inviteExpiry(invitedAt);
    await tx.insert(invites).values({ tokenHash: hashToken(token), caseId, sharing, expiresAt });
    await advanceCase(tx, file, 'invited', { invitedAt, sharing, partnerWantsToTalk: false });
    const url = `${publicUrl()}${INVITE_PATH}/${token}`;
    return { token, url, expiresAt: expiresAt.toISOString(), localOnly: isLoopbackUrl(url) };
  });
}

async function findInvite(db: Db, token: string): Promise<InviteRow> {
  const [invite] = await db
    .select()
    .from(invites)
    .where(eq(invites.tokenHash, hashToken(token)));
  if (!invite) throw new ApiError('notFound');
  return invite;
}

function inviteStatus(
  invite: InviteRow,
  file: CaseFile,
  userId: string | undefined,
  now: Date,
): InvitePreview['status'] {
  if (file.answer) return 'used';
  if (userId === file.ownerId) return 'own';
  return now >= invite.expiresAt || disclosureOf(file, 'A') === 'abuse' ? 'expired' : 'open';
}

const REFUSALS = { used: 'inviteUsed', expired: 'inviteExpired', own: 'ownInvite' } as const;

/** Refuses a link that is not open to this user, and holds its case's lock. */
export async function lockOpenInvite(
  tx: Db,
  token: string,
  userId: string | undefined,
  now: Date,
): Promise<{ invite: InviteRow; file: CaseFile }> {
  const invite = await findInvite(tx, token);
  const file = await (userId
    ? lockCaseFileAs(tx, invite.caseId, userId)
    : lockCaseFile(tx, invite.caseId));
  if (!file) throw new ApiError('notFound');
  const status = inviteStatus(invite, file, userId, now);
  if (status !== 'open') throw new ApiError(REFUSALS[status]);
  return { invite, file };
}

export async function previewInvite(
  { db, now }: Services,
  token: string,
  userId: string | undefined,
): Promise<InvitePreview> {
  const invite = await findInvite(db, token);
  const file = await findCaseFile(db, invite.caseId);
  if (!file) throw new ApiError('notFound');
  const status = inviteStatus(invite, file, userId, now());
  if (status === 'open') return openLinkView(file, narrowerOf(invite.sharing, file.sharing));
  // The owner has this link too, and may tap it on the phone of a partner who got a notice.
  const ledToCase = noticeFor(file, 'B') ? [file.ownerId] : partyIds(file);
  return { status, caseId: userId && ledToCase.includes(userId) ? file.id : undefined };
}

/** What a link would show, and the facts that it could share, for the owner to check first. */
export async function rehearseInvite(
  db: Db,
  caseId: string,
  userId: string,
): Promise<InviteRehearsal> {
  const file = await db.transaction((tx) => lockInvitable(tx, caseId, userId));
  const { labelA, labelB, sharing } = file;
  const ruling = firstRuling(file);
  const numberOf = numberingOf(file, 'A');
  const names = namesFor({ A: labelA, B: labelB }, ruling.language);
  return {
    ...openLinkView(file, SUMMARY_ONLY),
    stockSummary: sharedInvitation(ruling, { summary: false }).summary,
    facts: shareableFacts(ruling).map(({ text, sources }, place) => ({
      text: fillNames(text, names),
      keptBack: isKeptBack(sharing, place),
      message: numberOf(sources[0]?.message ?? 0) ?? undefined,
    })),
    ...(file.story.exhibit && {
      exhibit: { keptBack: file.invitedAt !== null && !sharing.exhibit },
    }),
  };
}

function openLinkView(file: CaseFile, sharing: Sharing): InvitePreview {
  const invitation = sharedInvitation(firstRuling(file), sharing);
  // A link can be forwarded, so it shows contact details no more than the public feed does.
  const shown = through('masked', { title: titleForOthers(file), ...invitation });
  return {
    status: 'open',
    ...shown,
    isPublic: file.visibility === 'public',
    wantsToTalk: file.partnerWantsToTalk,
  };
}
