import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { Query } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
  type PersistedClient,
  type PersistQueryClientOptions,
} from '@tanstack/react-query-persist-client';
import Constants from 'expo-constants';
import { accountId } from '../stores/session';
import { CACHE_LIFETIME_MS, queryClient } from './client';
import { queryKeys } from './keys';

// Android cannot read back a value over 2 MB, and a Korean character takes three bytes.
const BUDGET_CHARACTERS = 650_000;
const SAVE_DELAY_MS = 500;

function firstPageOnly(data: unknown): unknown {
  const { pages, pageParams } = (data ?? {}) as { pages?: unknown[]; pageParams?: unknown[] };
  return pages && pageParams
    ? { pages: pages.slice(0, 1), pageParams: pageParams.slice(0, 1) }
    : data;
}

/** Keeps the most recently read queries that fit, each as its last good answer. */
function serialize(client: PersistedClient): string {
  let room = BUDGET_CHARACTERS;
  const queries = client.clientState.queries
    .map(({ state, ...query }) => ({
      ...query,
      state: {
        ...state,
        data: firstPageOnly(state.data),
        status: 'success',
        error: null,
        fetchFailureReason: null,
      },
    }))
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .filter((query) => {
      const size = JSON.stringify(query).length;
      if (size > room) return false;
      room -= size;
      return true;
    });
  return JSON.stringify({ ...client, clientState: { queries, mutations: [] } });
}

const persister = createAsyncStoragePersister({
  storage: AsyncStorage,
  key: 'cache',
  serialize,
  throttleTime: 0,
});

// The persist package is typed against its own copy of the client's class.
const storage = { queryClient, persister } as unknown as PersistQueryClientOptions;

/** A cache written by another account or another version of the app is thrown away unread. */
function cacheOwner(): string {
  return `${Constants.expoConfig?.version}:${accountId()}`;
}

function shouldDehydrateQuery({ queryKey, state }: Query): boolean {
  const holdsToken = queryKey[0] === queryKeys.invites[0];
  return state.data !== undefined && !holdsToken;
}

export function restoreCache(): Promise<void> {
  return persistQueryClientRestore({
    ...storage,
    buster: cacheOwner(),
    maxAge: CACHE_LIFETIME_MS,
  });
}

/** The cache is read when it is written, so what is put off never outlives its account. */
export function keepCacheStored(): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  function save(): void {
    timer = undefined;
    if (!accountId()) return;
    const dehydrateOptions = { shouldDehydrateQuery };
    void persistQueryClientSave({ ...storage, buster: cacheOwner(), dehydrateOptions });
  }
  const stop = queryClient.getQueryCache().subscribe(({ type }) => {
    if (type === 'updated' || type === 'removed') timer ??= setTimeout(save, SAVE_DELAY_MS);
  });
  return () => {
    stop();
    clearTimeout(timer);
  };
}

export async function eraseStoredCache(): Promise<void> {
  await persister.removeClient();
}
