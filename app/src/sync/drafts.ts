import AsyncStorage from '@react-native-async-storage/async-storage';
import { useCallback } from 'react';
import { create } from 'zustand';
import { i18n } from '../locales';
import { withdrawRetryOffers } from '../services/failureToast';
import { watchOtherTabs } from '../services/otherTabs';
import { toast } from '../services/toast';
import { randomId } from '../utils/randomId';

const PREFIX = 'draft:';

// Held in memory too, so that a form opens with its text in the first frame.
const useDrafts = create<Record<string, unknown>>(() => ({}));

const placeOfSendKey = (draftKey: string): string => `${draftKey}:sending`;

async function storedKeys(): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(PREFIX));
}

export async function restoreDrafts(): Promise<void> {
  useDrafts.setState({}, true);
  for (const key of await storedKeys()) {
    const json = await AsyncStorage.getItem(key);
    if (json !== null) useDrafts.setState({ [key.slice(PREFIX.length)]: JSON.parse(json) });
  }
}

export function readDraft<Value>(key: string): Value | undefined {
  return useDrafts.getState()[key] as Value | undefined;
}

export function saveDraft(key: string, value: unknown): void {
  const json = JSON.stringify(value);
  useDrafts.setState({ [key]: JSON.parse(json) });
  AsyncStorage.setItem(PREFIX + key, json).catch(() =>
    toast.error(i18n.t('common.draftNotSaved'), { id: 'draft' }),
  );
}

/** Takes up what another tab does to a draft, so that this one never saves an older text over it. */
export function followDraft<Value>(key: string, onChange: (value?: Value) => void): () => void {
  return watchOtherTabs(PREFIX + key, (json) => {
    useDrafts.setState({ [key]: json === null ? undefined : JSON.parse(json) });
    onChange(readDraft<Value>(key));
  });
}

/** The header for every try at sending one draft, so that the server keeps one item, as last sent. */
export function sendKeyOf(draftKey: string): { 'idempotency-key': string } {
  const key = readDraft<string>(placeOfSendKey(draftKey)) ?? randomId();
  saveDraft(placeOfSendKey(draftKey), key);
  return { 'idempotency-key': key };
}

/** Its send key goes too, so whatever is written next is a new item. */
export function discardDraft(draftKey: string): void {
  for (const key of [draftKey, placeOfSendKey(draftKey)]) {
    useDrafts.setState({ [key]: undefined });
    void AsyncStorage.removeItem(PREFIX + key);
  }
}

export async function wipeDrafts(): Promise<void> {
  useDrafts.setState({}, true);
  await Promise.all((await storedKeys()).map((key) => AsyncStorage.removeItem(key)));
}

/** `useState` that is kept on the device, and shared by all who use its key. */
export function useDraft<Value>(
  key: string,
  blank: Value,
): [value: Value, setValue: (value: Value) => void, discard: () => void] {
  const kept = useDrafts((drafts) => drafts[key] as Value | undefined);
  const setValue = useCallback(
    (value: Value) => {
      withdrawRetryOffers();
      saveDraft(key, value);
    },
    [key],
  );
  const discard = useCallback(() => {
    withdrawRetryOffers();
    discardDraft(key);
  }, [key]);
  return [kept ?? blank, setValue, discard];
}
