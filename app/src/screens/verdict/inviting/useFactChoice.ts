import type { InviteRehearsal, NewInvite } from '@couple-verdict/contract';
import { useState } from 'react';

export interface FactChoice {
  /** A fact that cites the chat is locked while the chat is kept back. */
  facts: (InviteRehearsal['facts'][number] & { isLocked: boolean })[];
  /** Undefined when the owner filed none. */
  sharesExhibit: boolean | undefined;
  invite: NewInvite;
  keepsBack: boolean;
  toggle: (place: number) => void;
  setSharesExhibit: (shares: boolean) => void;
}

/** Starts from the last link's choice, so that inviting again shares nothing by accident. */
export function useFactChoice(rehearsal: InviteRehearsal | undefined): FactChoice {
  const [changed, setChanged] = useState<Record<number, boolean>>({});
  const [chosen, setSharesExhibit] = useState<boolean>();
  const sharesExhibit = rehearsal?.exhibit && (chosen ?? !rehearsal.exhibit.keptBack);
  const facts = (rehearsal?.facts ?? []).map((fact, place) => {
    const isLocked = fact.message !== undefined && !sharesExhibit;
    return { ...fact, isLocked, keptBack: isLocked || (changed[place] ?? fact.keptBack) };
  });
  return {
    facts,
    sharesExhibit,
    invite: {
      sharedFacts: facts.flatMap(({ keptBack }, place) => (keptBack ? [] : place)),
      shareExhibit: sharesExhibit,
    },
    keepsBack: facts.some(({ keptBack }) => keptBack),
    toggle: (place) => setChanged({ ...changed, [place]: !facts[place]?.keptBack }),
    setSharesExhibit,
  };
}
