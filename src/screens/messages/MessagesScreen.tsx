import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { Screen } from '../../components/layout/Screen';
import { Composer } from '../../components/messages/Composer';
import { MessageList } from '../../components/messages/MessageList';
import { MessagesHeader } from '../../components/messages/MessagesHeader';
import { listThreadItems } from '../../components/messages/threadItems';
import { ThreadPlaceholder } from '../../components/messages/ThreadPlaceholder';
import { useOutboxEntries } from '../../hooks/useOutbox';
import { useRefreshOnFocus } from '../../hooks/useRefreshOnFocus';
import { useScreenReaderAnnouncement } from '../../hooks/useScreenReaderAnnouncement';
import { useSocketEvent } from '../../hooks/useSocketEvent';
import { useMarkThreadRead, useReloadThread, useThread } from '../../hooks/useThread';

export function MessagesScreen() {
  const { t } = useTranslation('messages');
  const { data: thread, dataUpdatedAt, failureReason } = useThread();
  const reloadThread = useReloadThread();
  const entries = useOutboxEntries();
  const items = useMemo(() => listThreadItems(thread ?? [], entries), [thread, entries]);

  useRefreshOnFocus(reloadThread);
  useMarkThreadRead(thread);
  const rejectedCount = entries.filter(({ errorCode }) => errorCode).length;
  useScreenReaderAnnouncement(
    rejectedCount > 0 ? t('rejectedCount', { count: rejectedCount }) : undefined,
  );
  useSocketEvent('message:new', ({ senderType, senderName }) => {
    if (senderType === 'staff') {
      AccessibilityInfo.announceForAccessibility(t('announcement', { name: senderName }));
    }
  });

  return (
    <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
      <Screen hasOwnScroll header={<MessagesHeader updatedAt={dataUpdatedAt} />}>
        {items.length > 0 ? (
          <MessageList items={items} />
        ) : (
          <ThreadPlaceholder
            isLoaded={thread !== undefined}
            error={failureReason}
            onRetry={() => void reloadThread()}
          />
        )}
        <Composer />
      </Screen>
    </KeyboardAvoidingView>
  );
}
