import type { ExhibitMessage, Side } from '@couple-verdict/contract';
import type { CaseFile } from './caseFile';
import { isKeptBack } from './sharing';
import type { Standing } from './standing';

// A message is known here by its number as filed, counted from 1.

export function messagesOf({ story, answer }: CaseFile, side: Side): ExhibitMessage[] {
  return (side === 'A' ? story : answer)?.exhibit?.messages ?? [];
}

/** The messages that no hearing withheld. */
function heardMessages(file: CaseFile, side: Side): number[] {
  const withheld = [file.first, file.second].flatMap(
    (verdict) => verdict?.ruling.withheldMessages?.[side] ?? [],
  );
  return messagesOf(file, side)
    .map((_message, place) => place + 1)
    .filter((message) => !withheld.includes(message));
}

/** Readers count only the messages that were heard, so no gap shows where one was withheld. */
export function numberingOf(file: CaseFile, side: Side): (message: number) => number | null {
  const heard = heardMessages(file, side);
  return (message) => heard.indexOf(message) + 1 || null;
}

/** What the other party reads of an exhibit. A fact that is kept back takes its message along. */
export function sharedMessages(file: CaseFile, side: Side): number[] {
  const { first, second, sharing } = file;
  if (!first || !second || (side === 'A' && !sharing.exhibit)) return [];
  const keptBack = first.ruling.facts
    .filter((_fact, place) => side === 'A' && isKeptBack(sharing, place))
    .map(({ sources }) => sources[0]?.message);
  return heardMessages(file, side).filter((message) => !keptBack.includes(message));
}

/** Whether the two have read any of the same messages, and so can agree to publish them. */
export function holdsCommonChat(file: CaseFile): boolean {
  const isCited = file.second?.ruling.facts.some(({ sources }) => sources[0]?.message);
  return isCited === true || sharedMessages(file, 'A').length > 0;
}

/**
 * Whether a reader sees the messages that this version quotes or replays. Version 1 may hold some
 * that the partner never read, so those are the owner's alone.
 */
export function seesChatOf({ file, role, sees }: Standing, version: number): boolean {
  if (role === 'owner') return true;
  if (version === 1 || sees.answer === 'none') return false;
  const { story, answer } = file;
  const bothAgree = story.mayPublishExhibits && answer?.authorId && answer.mayPublishExhibits;
  return role === 'partner' || Boolean(bothAgree);
}

export function readableMessages(standing: Standing, side: Side): number[] {
  const { file, role } = standing;
  if (role === (side === 'A' ? 'owner' : 'partner'))
    return messagesOf(file, side).map((_message, place) => place + 1);
  return seesChatOf(standing, 2) ? sharedMessages(file, side) : [];
}
