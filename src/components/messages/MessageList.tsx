import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useLoadOlderMessages } from '../../hooks/useThread';
import { PAGE_MARGIN } from '../layout/Screen';
import { MessageRow } from './MessageRow';
import { OlderMessagesHeader } from './OlderMessagesHeader';
import { isDelivered, type ThreadItem } from './threadItems';

const CHAT_POSITIONING = { startRenderingFromBottom: true, autoscrollToBottomThreshold: 0.2 };
const CONTENT_STYLE = { paddingHorizontal: PAGE_MARGIN, paddingBottom: 8 };

export function MessageList({ items }: { items: ThreadItem[] }) {
  const { t } = useTranslation('messages');
  const listRef = useRef<FlashListRef<ThreadItem>>(null);
  const isOnline = useIsOnline();
  const olderMessages = useLoadOlderMessages();

  const firstSequence = items.find(isDelivered)?.sequence ?? 1;
  const hasOlderMessages = firstSequence > 1;
  function loadOlderMessages() {
    if (hasOlderMessages && isOnline && !olderMessages.isPending) {
      olderMessages.mutate(firstSequence);
    }
  }

  // Sending returns to the end of the thread from any scroll position.
  const lastItem = items.at(-1);
  const queuedClientId = lastItem && !isDelivered(lastItem) ? lastItem.clientId : undefined;
  useEffect(() => {
    if (queuedClientId) {
      listRef.current?.scrollToEnd();
    }
  }, [queuedClientId]);

  return (
    <FlashList
      ref={listRef}
      aria-label={t('title')}
      data={items}
      keyExtractor={(item) => item.clientId}
      getItemType={(item) => (item.imageSize ? 'image' : 'text')}
      renderItem={({ item, index }) => <MessageRow item={item} previousItem={items[index - 1]} />}
      ListHeaderComponent={
        hasOlderMessages ? (
          <OlderMessagesHeader isLoading={olderMessages.isPending} onLoad={loadOlderMessages} />
        ) : null
      }
      onStartReached={loadOlderMessages}
      maintainVisibleContentPosition={CHAT_POSITIONING}
      contentContainerStyle={CONTENT_STYLE}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
    />
  );
}
