import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useMembership } from '../../providers/MembershipContext';
import { EmptyState } from '../feedback/EmptyState';
import { RetryNotice } from '../feedback/RetryNotice';
import { IconIllustration } from '../illustrations/IconIllustration';
import { PAGE_MARGIN } from '../layout/Screen';
import { ThreadSkeleton } from './ThreadSkeleton';

interface ThreadPlaceholderProps {
  isLoaded: boolean;
  error: Error | null;
  onRetry: () => void;
}

/** The loading, error and empty states of a thread that has no message to show. */
export function ThreadPlaceholder({ isLoaded, error, onRetry }: ThreadPlaceholderProps) {
  const { t } = useTranslation('messages');
  const { centre } = useMembership();
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ flexGrow: 1, paddingHorizontal: PAGE_MARGIN }}
    >
      {isLoaded ? (
        <EmptyState
          illustration={<IconIllustration icon="chat-outline" />}
          title={t('empty.title')}
          message={t('empty.message', { centreName: centre.name })}
        />
      ) : (
        <View className="grow justify-end py-4">
          {error ? (
            <RetryNotice title={t('loadFailed')} error={error} onRetry={onRetry} />
          ) : (
            <ThreadSkeleton />
          )}
        </View>
      )}
    </ScrollView>
  );
}
