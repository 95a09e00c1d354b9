import AsyncStorage from '@react-native-async-storage/async-storage';
import { useCallback, useState } from 'react';
import { i18n } from '../locales';
import { toast } from '../services/toast';

const PREFIX = 'draft:';

// Held in memory too, so that a form opens with its text in the first frame.
const drafts = new Map<string, unknown>();

async function storedKeys(): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(PREFIX));
}

export async function restoreDrafts(): Promise<void> {
  drafts.clear();
  for (const key of await storedKeys()) {
    const json = await AsyncStorage.getItem(key);
    if (json !== null) drafts.set(key.slice(PREFIX.length), JSON.parse(json));
  }
}

export function readDraft<Value>(key: string): Value | undefined {
  return drafts.get(key) as Value | undefined;
}

export function saveDraft(key: string, value: unknown): void {
  const json = JSON.stringify(value);
  drafts.set(key, JSON.parse(json));
  AsyncStorage.setItem(PREFIX + key, json).catch(() =>
    toast.error(i18n.t('common.draftNotSaved'), { id: 'draft' }),
  );
}

export function discardDraft(key: string): void {
  drafts.delete(key);
  void AsyncStorage.removeItem(PREFIX + key);
}

export async function wipeDrafts(): Promise<void> {
  drafts.clear();
  await Promise.all((await storedKeys()).map((key) => AsyncStorage.removeItem(key)));
}

/** `useState` that is kept on the device. The key must not change while the component lives. */
export function useDraft<Value>(
  key: string,
  blank: Value,
): [value: Value, setValue: (value: Value) => void, discard: () => void] {
  const [kept, setKept] = useState(() => readDraft<Value>(key));
  const setValue = useCallback(
    (value: Value) => {
      saveDraft(key, value);
      setKept(value);
    },
    [key],
  );
  const discard = useCallback(() => {
    discardDraft(key);
    setKept(undefined);
  }, [key]);
  return [kept ?? blank, setValue, discard];
}
