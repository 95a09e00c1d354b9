import type { InviteRehearsal } from '@couple-verdict/contract';
import { useState } from 'react';

export interface FactChoice {
  facts: InviteRehearsal['facts'];
  sharedFacts: number[];
  keepsBack: boolean;
  toggle: (place: number) => void;
}

/** Starts from the last link's choice, so that inviting again shares nothing by accident. */
export function useFactChoice(rehearsal: InviteRehearsal | undefined): FactChoice {
  const [changed, setChanged] = useState<Record<number, boolean>>({});
  const facts = (rehearsal?.facts ?? []).map(({ text, keptBack }, place) => ({
    text,
    keptBack: changed[place] ?? keptBack,
  }));
  return {
    facts,
    sharedFacts: facts.flatMap(({ keptBack }, place) => (keptBack ? [] : place)),
    keepsBack: facts.some(({ keptBack }) => keptBack),
    toggle: (place) => setChanged({ ...changed, [place]: !facts[place]?.keptBack }),
  };
}
