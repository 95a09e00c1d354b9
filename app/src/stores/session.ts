import type { TokenPair } from '@couple-verdict/contract';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

export type AccountKind = 'guest' | 'registered';

export interface Session {
  /** Whose cache and drafts this device holds. It outlives a refused refresh. */
  account: { userId: string; kind: AccountKind } | null;
  tokens: Omit<TokenPair, 'userId'> | null;
}

export type SessionStatus = 'none' | 'expired' | AccountKind;

const NO_SESSION: Session = { account: null, tokens: null };

export const useSession = create<Session>()(
  persist(() => NO_SESSION, {
    name: 'session',
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

export function sessionStatus({ account, tokens }: Session = useSession.getState()): SessionStatus {
  if (!account) return 'none';
  return tokens ? account.kind : 'expired';
}

export function useSessionStatus(): SessionStatus {
  return useSession(sessionStatus);
}

export function accountId({ account }: Session = useSession.getState()): string | undefined {
  return account?.userId;
}

export function useAccountId(): string | undefined {
  return useSession(accountId);
}

export function storeSession({ userId, ...tokens }: TokenPair, kind: AccountKind): void {
  useSession.setState({ account: { userId, kind }, tokens });
}

export function expireSession(): void {
  useSession.setState({ tokens: null });
}

export function forgetSession(): void {
  useSession.setState(NO_SESSION);
}
