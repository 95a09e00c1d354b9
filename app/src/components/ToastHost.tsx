import { createContext, use, useEffect, useReducer, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Toaster } from 'sonner-native';
import { fontFace } from '../constants/fonts';
import { useTheme } from '../stores/theme';
import { useToastTop } from '../stores/toastPlace';

const CountInnerHost = createContext<(change: 1 | -1) => void>(() => undefined);

/** One host may stand inside another. Only the inner one then shows the toasts. */
export function ToastHost({ children }: { children: ReactNode }): ReactNode {
  const { scheme } = useTheme();
  const top = useToastTop();
  const [innerHosts, countInnerHost] = useReducer((count, change: 1 | -1) => count + change, 0);
  const tellOuterHost = use(CountInnerHost);
  useEffect(() => {
    tellOuterHost(1);
    return () => tellOuterHost(-1);
  }, [tellOuterHost]);

  const covered = innerHosts > 0;
  return (
    <GestureHandlerRootView>
      <CountInnerHost value={countInnerHost}>{children}</CountInnerHost>
      <View
        aria-hidden={covered}
        style={[StyleSheet.absoluteFill, styles.layer, covered && styles.covered]}
      >
        <Toaster
          theme={scheme}
          position="top-center"
          offset={top}
          toastOptions={{ titleStyle: fontFace('semibold') }}
        />
      </View>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ layer: { pointerEvents: 'box-none' }, covered: { opacity: 0 } });
