import { StyleSheet, useColorScheme } from 'react-native';
import { PALETTES, type Palette } from '../constants';
import { usePreferences } from './preferences';

export interface Theme {
  scheme: 'light' | 'dark';
  colors: Palette;
}

export function useTheme(): Theme {
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  const chosen = usePreferences((preferences) => preferences.appearance);
  const scheme = chosen === 'system' ? system : chosen;
  return { scheme, colors: PALETTES[scheme] };
}

/** Builds a style sheet for each scheme, and returns the hook that picks between them. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (colors: Palette) => Styles,
): () => Styles {
  const sheets = {
    light: StyleSheet.create(build(PALETTES.light)),
    dark: StyleSheet.create(build(PALETTES.dark)),
  };
  return function useStyles() {
    return sheets[useTheme().scheme];
  };
}
