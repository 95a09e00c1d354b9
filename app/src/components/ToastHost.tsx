import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Toaster } from 'sonner-native';
import { layout } from '../constants';
import { fontFace } from '../constants/fonts';
import { useTheme } from '../stores/theme';

export function ToastHost({ children }: { children: ReactNode }): ReactNode {
  const { scheme } = useTheme();
  return (
    <GestureHandlerRootView>
      {children}
      <Toaster
        theme={scheme}
        position="top-center"
        offset={layout.toastOffset}
        toastOptions={{ titleStyle: fontFace('semibold') }}
      />
    </GestureHandlerRootView>
  );
}
