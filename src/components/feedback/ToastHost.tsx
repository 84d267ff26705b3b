import { useLayoutEffect } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import ToastManager, { Toast } from 'toastify-react-native';
import { ToastCard } from './ToastCard';

const TOAST_DURATION_MS = 4000;

// The library's own toast ignores the colour scheme.
const toastConfig = {
  success: ({ text1 }: { text1?: string }) => <ToastCard icon="check-circle" message={text1} />,
  error: ({ text1 }: { text1?: string }) => <ToastCard icon="alert-circle" message={text1} />,
};

export function ToastHost() {
  const insets = useSafeAreaInsets();
  // The library keeps its timer on unmount. A layout effect's cleanup runs while its ref is still set.
  useLayoutEffect(() => Toast.hide, []);
  return (
    <ToastManager
      config={toastConfig}
      useModal={false}
      showProgressBar={false}
      duration={TOAST_DURATION_MS}
      topOffset={insets.top + 8}
    />
  );
}
