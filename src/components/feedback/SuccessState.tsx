import { type PropsWithChildren, useEffect } from 'react';
import { View } from 'react-native';
import { useScreenReaderAnnouncement } from '../../hooks/useScreenReaderAnnouncement';
import { useServices } from '../../providers/ServicesContext';
import { SuccessIllustration } from '../illustrations/SuccessIllustration';
import { Text } from '../text/Text';

interface SuccessStateProps extends PropsWithChildren {
  title: string;
  message: string;
  hasConfetti?: boolean;
}

/** Fills a Screen after a booking or a payment. It plays a haptic and is announced on mount. */
export function SuccessState({ title, message, hasConfetti = true, children }: SuccessStateProps) {
  const { haptics } = useServices();
  useEffect(() => haptics.playSuccess(), [haptics]);
  useScreenReaderAnnouncement(`${title} ${message}`);
  return (
    <View className="grow justify-center gap-3 py-4">
      <View className="mb-3 items-center gap-2">
        <SuccessIllustration hasConfetti={hasConfetti} />
        <Text variant="screenTitle" role="heading" className="max-w-full text-center">
          {title}
        </Text>
        <Text color="textMuted" className="w-full max-w-80 text-center">
          {message}
        </Text>
      </View>
      {children}
    </View>
  );
}
