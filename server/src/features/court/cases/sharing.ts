import { FIRST_PROMPT_VERSION, type Fact } from '@couple-verdict/contract';
import { renderInvitation } from '../../../judge/render';
import type { Ruling } from '../../../judge/ruling';

/** What the owner lets the partner read of version 1. */
export interface Sharing {
  /** Places in the ruling's facts. */
  facts: number[];
  /** False once a fact is kept back, since the written summary and questions may rest on it. */
  summary: boolean;
  exhibit?: boolean;
}

/** For an owner who previewed no facts. */
export const SUMMARY_ONLY: Sharing = { facts: [], summary: true };

/** Such a ruling's facts are a model's retelling, and none of its quotes was ever previewed. */
export function isRetold({ promptVersion }: Ruling): boolean {
  return promptVersion === FIRST_PROMPT_VERSION;
}

export function shareableFacts(first: Ruling): Fact[] {
  return isRetold(first) ? [] : first.facts;
}

export function sharingOf(first: Ruling, places: number[] | undefined): Sharing {
  if (!places) return SUMMARY_ONLY;
  const shareable = [...shareableFacts(first).keys()];
  const facts = shareable.filter((place) => places.includes(place));
  return { facts, summary: facts.length === shareable.length };
}

/** A link shares no more than was chosen for it, and no more than was chosen last. */
export function narrowerOf(link: Sharing, latest: Sharing): Sharing {
  return {
    facts: link.facts.filter((place) => latest.facts.includes(place)),
    summary: link.summary && latest.summary,
    exhibit: link.exhibit && latest.exhibit,
  };
}

/** Whether the owner chose to keep this fact back, and did not merely share none. */
export function isKeptBack({ facts, summary }: Sharing, place: number): boolean {
  return !summary && !facts.includes(place);
}

/** What a second hearing may write from, of the owner's side. */
export function sharedRecord(
  first: Ruling,
  { facts }: Sharing,
): { shared: Fact[]; keptBack: boolean } {
  const shared = first.facts.filter((_fact, place) => facts.includes(place));
  return { shared, keptBack: shared.length < first.facts.length };
}

export function sharedInvitation(
  first: Ruling,
  { summary }: Pick<Sharing, 'summary'>,
): { summary: string; questions: string[] } {
  return renderInvitation(summary ? first : { ...first, summary: '', questions: [] });
}
