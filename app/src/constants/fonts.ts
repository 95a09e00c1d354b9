import { NanumMyeongjo_400Regular } from '@expo-google-fonts/nanum-myeongjo/400Regular';
import { NanumMyeongjo_700Bold } from '@expo-google-fonts/nanum-myeongjo/700Bold';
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
  'court-regular': NanumMyeongjo_400Regular,
  'court-bold': NanumMyeongjo_700Bold,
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
