import { languageSchema, LIMITS, type Language } from '@couple-verdict/contract';
import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next, useTranslation } from 'react-i18next';
import * as en from './en';
import * as ko from './ko';
import { attachParticle, PARTICLES } from './particles';
import { withSingulars } from './plurals';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

function deviceLanguage(): Language {
  const spoken = getLocales().map(
    ({ languageCode }) => languageSchema.safeParse(languageCode).data,
  );
  return spoken.find(Boolean) ?? 'en';
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: { en: { translation: { ...en } }, ko: { translation: withSingulars(ko) } },
  lng: deviceLanguage(),
  fallbackLng: 'en',
  initAsync: false,
  // React draws every string as text. Any string may quote a limit, as `{{limits.inviteDays}}`.
  interpolation: { escapeValue: false, defaultVariables: { limits: LIMITS } },
});

for (const [name, forms] of Object.entries(PARTICLES)) {
  i18n.services.formatter?.add(name, (word: string) => attachParticle(word, forms));
}

export function applyLanguage({ language }: { language: 'system' | Language }): void {
  void i18n.changeLanguage(language === 'system' ? deviceLanguage() : language);
}

export function currentLanguage(): Language {
  return languageSchema.parse(i18n.language);
}

export function useLanguage(): Language {
  return languageSchema.parse(useTranslation().i18n.language);
}
