import { useEffect, useState, type ReactNode } from 'react';
import { Modal, Platform, type ModalProps } from 'react-native';
import { ToastHost } from './ToastHost';

const HANDOVER_MS = 80;

let openWindows = 0;

/** On a phone a sheet is a window of its own, over the app's. */
export function SheetWindow({ children, ...props }: ModalProps): ReactNode {
  // iOS refuses to present a window while it dismisses another, and React Native asks only once.
  const [visible, setVisible] = useState(() => Platform.OS !== 'ios' || openWindows === 0);
  useEffect(() => {
    openWindows += 1;
    const timer = setTimeout(() => setVisible(true), HANDOVER_MS);
    return () => {
      openWindows -= 1;
      clearTimeout(timer);
    };
  }, []);

  return (
    <Modal {...props} visible={visible}>
      {/* Only on iOS do the app's toasts stand above every window. */}
      {Platform.OS === 'android' ? <ToastHost>{children}</ToastHost> : children}
    </Modal>
  );
}
