import { DefaultTheme, type DocumentTitleOptions, type Theme } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useTheme } from '../stores/theme';

export function useContainerProps(): { theme: Theme; documentTitle: DocumentTitleOptions } {
  const { t } = useTranslation();
  const { scheme, colors } = useTheme();
  return {
    theme: {
      ...DefaultTheme,
      dark: scheme === 'dark',
      colors: { ...DefaultTheme.colors, background: colors.page },
    },
    // One title for every page keeps cases out of the browser's history.
    documentTitle: { formatter: () => t('common.appName') },
  };
}
