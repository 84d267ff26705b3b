import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { KeyboardAvoidingView, useKeyboardState } from 'react-native-keyboard-controller';
import { PinnedAnnouncementsLink } from '../../components/announcements/PinnedAnnouncementsLink';
import { Screen } from '../../components/layout/Screen';
import { TabHeader } from '../../components/layout/TabHeader';
import { Composer } from '../../components/messages/Composer';
import { MessageList } from '../../components/messages/MessageList';
import { listThreadItems } from '../../components/messages/threadItems';
import { ThreadPlaceholder } from '../../components/messages/ThreadPlaceholder';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import { useOutboxEntries } from '../../hooks/useOutbox';
import { useRefreshOnFocus } from '../../hooks/useRefreshOnFocus';
import { useSocketEvent } from '../../hooks/useSocketEvent';
import { useMarkThreadRead, useReloadThread, useThread } from '../../hooks/useThread';
import { useMembership } from '../../providers/MembershipContext';

export function MessagesScreen() {
  const { t } = useTranslation('messages');
  const { centre } = useMembership();
  const { data: thread, dataUpdatedAt, failureReason } = useThread();
  const reloadThread = useReloadThread();
  const entries = useOutboxEntries();
  const items = useMemo(() => listThreadItems(thread ?? [], entries), [thread, entries]);
  const isShortWindow = useIsShortWindow();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);

  useRefreshOnFocus(reloadThread);
  useMarkThreadRead(thread);
  useSocketEvent('message:new', ({ senderType, senderName }) => {
    if (senderType === 'staff') {
      AccessibilityInfo.announceForAccessibility(t('announcement', { name: senderName }));
    }
  });

  // In a short window, the header would push the composer behind the keyboard.
  const header = !(isShortWindow && isKeyboardVisible) && (
    <>
      <TabHeader caption={centre.name} title={t('title')} updatedAt={dataUpdatedAt} />
      <PinnedAnnouncementsLink />
    </>
  );

  return (
    <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
      <Screen hasOwnScroll header={header}>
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
