import type { ReactNode } from 'react';
import { createPortal } from 'react-dom';
import { Toaster } from 'sonner';
import { corner, layout, shadow, space, TYPE_SCALE } from '../constants';
import { fontFace } from '../constants/fonts';
import { useTheme } from '../stores/theme';
import { useToastTop } from '../stores/toastPlace';

export function ToastHost({ children }: { children: ReactNode }): ReactNode {
  const { scheme, colors } = useTheme();
  const offset = { top: useToastTop() };
  const toaster = (
    <Toaster
      theme={scheme}
      position="top-center"
      offset={offset}
      mobileOffset={offset}
      toastOptions={{
        style: {
          ...shadow.high,
          fontFamily: fontFace('regular').fontFamily,
          fontSize: TYPE_SCALE.small.fontSize,
          color: colors.text,
          background: colors.card,
          borderColor: colors.outline,
          borderRadius: corner.md,
        },
        actionButtonStyle: {
          height: layout.touchTarget,
          paddingInline: space.md,
          font: 'inherit',
          fontWeight: 700,
          color: colors.onBrand,
          background: colors.brand,
          borderRadius: corner.sm,
        },
      }}
    />
  );
  // Sheets are children of the body, and a toast has to stand above them.
  return (
    <>
      {children}
      {createPortal(toaster, document.body)}
    </>
  );
}
