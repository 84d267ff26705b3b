import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef } from 'react';
import { type NativeScrollEvent, View } from 'react-native';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useLoadOlderMessages } from '../../hooks/useThread';
import { PAGE_MARGIN } from '../layout/Screen';
import { MessageRow } from './MessageRow';
import { OlderMessagesHeader } from './OlderMessagesHeader';
import { isDelivered, type ThreadItem } from './threadItems';

const CHAT_POSITIONING = { startRenderingFromBottom: true, autoscrollToBottomThreshold: 0.2 };
const CONTENT_STYLE = { paddingHorizontal: PAGE_MARGIN, paddingBottom: 8 };
const END_TOLERANCE = 48;

function isScrolledToEnd({ contentOffset, contentSize, layoutMeasurement }: NativeScrollEvent) {
  return contentOffset.y + layoutMeasurement.height >= contentSize.height - END_TOLERANCE;
}

export function MessageList({ items }: { items: ThreadItem[] }) {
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

  // Sending returns to the end of the thread from any scroll position. A rejection does too, as
  // it adds the reason and the actions below the message.
  const lastItem = items.at(-1);
  const queuedItem = lastItem && !isDelivered(lastItem) ? lastItem : undefined;
  const queuedClientId = queuedItem?.clientId;
  const errorCode = queuedItem?.errorCode;
  useEffect(() => {
    if (queuedClientId) {
      listRef.current?.scrollToEnd();
    }
  }, [queuedClientId, errorCode]);

  // The keyboard and a growing composer shorten the list, which would hide its newest message.
  const isAtEndRef = useRef(true);
  function keepEndVisible() {
    if (isAtEndRef.current) {
      listRef.current?.getNativeScrollRef()?.scrollToEnd({ animated: false });
    }
  }

  return (
    <View className="flex-1" onLayout={keepEndVisible}>
      <FlashList
        ref={listRef}
        tabIndex={0}
        data={items}
        keyExtractor={(item) => item.clientId}
        getItemType={(item) => (item.imageSize ? 'image' : 'text')}
        renderItem={({ item, index }) => <MessageRow item={item} previousItem={items[index - 1]} />}
        ListHeaderComponent={
          hasOlderMessages ? (
            <OlderMessagesHeader isLoading={olderMessages.isPending} onLoad={loadOlderMessages} />
          ) : null
        }
        onScroll={({ nativeEvent }) => (isAtEndRef.current = isScrolledToEnd(nativeEvent))}
        onStartReached={loadOlderMessages}
        maintainVisibleContentPosition={CHAT_POSITIONING}
        contentContainerStyle={CONTENT_STYLE}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
      />
    </View>
  );
}
