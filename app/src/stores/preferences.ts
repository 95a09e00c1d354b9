import type { Language } from '@couple-verdict/contract';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

export interface Preferences {
  appearance: 'system' | 'light' | 'dark';
  language: 'system' | Language;
}

export const usePreferences = create<Preferences>()(
  persist((): Preferences => ({ appearance: 'system', language: 'system' }), {
    name: 'preferences',
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);
