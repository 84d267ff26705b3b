import { clsx } from 'clsx';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { useScreenReaderAnnouncement } from '../../hooks/useScreenReaderAnnouncement';
import { Text } from '../text/Text';

interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
  isFocused?: boolean;
  isReadOnly?: boolean;
}

/** The label, frame and message around one input. */
export function Field({
  label,
  hint,
  error,
  isFocused = false,
  isReadOnly = false,
  children,
}: PropsWithChildren<FieldProps>) {
  useScreenReaderAnnouncement(error);
  const message = error ?? hint;
  const editableBorder = isFocused ? 'border-primary' : 'border-borderStrong';
  const border = isReadOnly ? 'border-surfaceMuted' : editableBorder;
  return (
    <View className="gap-1.5">
      <Text variant="captionStrong" color="textMuted">
        {label}
      </Text>
      <View
        className={clsx(
          'min-h-[52px] flex-row items-center rounded-control border-[1.5px]',
          isReadOnly ? 'bg-surfaceMuted' : 'bg-surface',
          error ? 'border-danger' : border,
        )}
      >
        {children}
      </View>
      {message !== undefined && (
        <Text variant="caption" color={error ? 'danger' : 'textMuted'}>
          {message}
        </Text>
      )}
    </View>
  );
}
