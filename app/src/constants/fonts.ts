import { NanumMyeongjo_700Bold } from '@expo-google-fonts/nanum-myeongjo/700Bold';
import { NanumMyeongjo_800ExtraBold } from '@expo-google-fonts/nanum-myeongjo/800ExtraBold';
import { useFonts } from 'expo-font';
import sansBold from 'pretendard/dist/public/static/Pretendard-Bold.otf';
import sansHeavy from 'pretendard/dist/public/static/Pretendard-ExtraBold.otf';
import sansRegular from 'pretendard/dist/public/static/Pretendard-Regular.otf';
import sansSemibold from 'pretendard/dist/public/static/Pretendard-SemiBold.otf';
import type { TextStyle } from 'react-native';
import type { FontWeight } from './tokens';

const FONT_FILES = {
  'sans-regular': sansRegular,
  'sans-semibold': sansSemibold,
  'sans-bold': sansBold,
  'sans-heavy': sansHeavy,
  // This typeface runs light: its 400 is a hairline on a phone, and its 700 reads as regular.
  'court-regular': NanumMyeongjo_700Bold,
  'court-bold': NanumMyeongjo_800ExtraBold,
};

/** True once text can be drawn. If loading fails, the system's fonts serve. */
export function useAppFonts(): boolean {
  const [loaded, error] = useFonts(FONT_FILES);
  return loaded || error !== null;
}

export function fontFace(weight: FontWeight, serif = false): TextStyle {
  if (serif) return { fontFamily: weight === 'regular' ? 'court-regular' : 'court-bold' };
  return { fontFamily: `sans-${weight}` };
}
