import type { Language } from '@couple-verdict/contract';
import type { Locale } from 'expo-localization';

type DeviceLocale = Pick<Locale, 'languageCode' | 'regionCode'>;

/**
 * The country whose helplines to show. A browser may give a bare "ko" first and "en-US" behind it,
 * and that second language says nothing of where its reader lives.
 */
export function helplineRegion(locales: DeviceLocale[], appLanguage: Language): string | null {
  const spoken = locales[0]?.languageCode;
  const placed = locales.find((locale) => locale.languageCode === spoken && locale.regionCode);
  return placed?.regionCode ?? ([spoken, appLanguage].includes('ko') ? 'KR' : null);
}
