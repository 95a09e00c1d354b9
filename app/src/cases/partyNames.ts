import { DEFAULT_LABELS, isRelativeName, type Case, type Side } from '@couple-verdict/contract';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

export type PartyNames = Record<Side, string>;
type Parties = Pick<Case, 'labelA' | 'labelB' | 'role'>;

export const OWN_SIDE = { owner: 'A', partner: 'B', juror: null } as const;

/** The owner wrote the labels, so "Me" or "my boyfriend" is right for the owner alone. */
function partyNames({ labelA, labelB, role }: Parties, t: TFunction): PartyNames {
  function nameOf(side: Side, label: string): string {
    const needsWording = role === 'owner' ? label === DEFAULT_LABELS[side] : isRelativeName(label);
    if (!needsWording) return label;
    return t(side === OWN_SIDE[role] ? 'trial.party.me' : `trial.party.${side}`);
  }
  const names = { A: nameOf('A', labelA), B: nameOf('B', labelB) };
  return names.A === names.B ? { A: labelA, B: labelB } : names;
}

/** Names that mean the same to every reader, for whatever is printed or sent on. */
export function courtNames(parties: Parties, t: TFunction): PartyNames {
  return partyNames({ ...parties, role: 'juror' }, t);
}

export function usePartyNames(parties: Parties): PartyNames {
  return partyNames(parties, useTranslation().t);
}
