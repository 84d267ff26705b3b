import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import { Button } from '../buttons/Button';
import { Text } from '../text/Text';

interface EmptyStateProps {
  illustration: ReactNode;
  title: string;
  message: string;
  action?: { label: string; onPress: () => void };
}

export function EmptyState({ illustration, title, message, action }: EmptyStateProps) {
  const isShortWindow = useIsShortWindow();
  return (
    <View className="grow items-center justify-center gap-2 px-3 py-4">
      {!isShortWindow && <View className="mb-4">{illustration}</View>}
      <Text variant="section" role="heading" className="max-w-full text-center">
        {title}
      </Text>
      <Text color="textMuted" className="mb-3 w-full max-w-80 text-center">
        {message}
      </Text>
      {action && <Button {...action} />}
    </View>
  );
}
