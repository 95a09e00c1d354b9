import type { TextStyle } from 'react-native';
import type { FontWeight } from './tokens';

const CSS_WEIGHTS = { regular: '400', semibold: '600', bold: '700', heavy: '800' } as const;

/** The page's style sheets load the fonts, and text shows meanwhile. */
export function useAppFonts(): boolean {
  return true;
}

export function fontFace(weight: FontWeight, serif = false): TextStyle {
  if (serif)
    return {
      fontFamily: '"Nanum Myeongjo", Georgia, serif',
      fontWeight: weight === 'regular' ? '700' : '800',
    };
  return {
    fontFamily: '"Pretendard Variable", system-ui, sans-serif',
    fontWeight: CSS_WEIGHTS[weight],
  };
}
