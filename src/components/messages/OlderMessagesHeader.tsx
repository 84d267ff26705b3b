import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useIsOnline } from '../../hooks/useIsOnline';
import { Button } from '../buttons/Button';
import { OfflineCaption } from '../feedback/OfflineCaption';

interface OlderMessagesHeaderProps {
  isLoading: boolean;
  onLoad: () => void;
}

/** Scrolling loads older messages; the button serves screen readers and retries a failure. */
export function OlderMessagesHeader({ isLoading, onLoad }: OlderMessagesHeaderProps) {
  const { t } = useTranslation('messages');
  const isOnline = useIsOnline();
  return (
    <View className="min-h-12 items-center justify-center">
      {isOnline ? (
        <Button
          isCompact
          variant="plain"
          label={t('loadOlder')}
          isBusy={isLoading}
          onPress={onLoad}
        />
      ) : (
        <OfflineCaption message={t('olderNeedConnection')} />
      )}
    </View>
  );
}
