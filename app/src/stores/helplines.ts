import { plainDisclosure, type SafetyKind } from '@couple-verdict/contract';
import { create } from 'zustand';

export const useHelplineOffer = create<{ kind: SafetyKind | null }>(() => ({ kind: null }));

/** For what could not be sent, so that no server will read it. */
export function offerHelplines(written: unknown): void {
  const kind = plainDisclosure(written);
  if (kind) useHelplineOffer.setState({ kind });
}

export function closeHelplines(): void {
  useHelplineOffer.setState({ kind: null });
}
