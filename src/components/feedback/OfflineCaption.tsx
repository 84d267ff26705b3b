import { Text } from '../text/Text';

/** Explains why the action next to it is unavailable. */
export function OfflineCaption({ message }: { message: string }) {
  return (
    <Text variant="caption" color="textMuted" className="text-center">
      {message}
    </Text>
  );
}
