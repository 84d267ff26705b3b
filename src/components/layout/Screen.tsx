import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { type PropsWithChildren, type ReactNode, useContext, useRef, useState } from 'react';
import { RefreshControl, View } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import type { PullToRefresh } from '../../hooks/usePullToRefresh';
import { useColors } from '../../theme/ColorSchemeContext';
import { MaxFontScaleContext, REDUCED_MAX_FONT_SCALE } from '../../theme/MaxFontScaleContext';
import { ScrollToFooterContext } from './ScrollToFooterContext';

export const PAGE_MARGIN = 16;
const CARD_GAP = 12;
const FIELD_MESSAGE_HEIGHT = 48;
const INLINE_FOOTER_STYLE = {
  marginTop: 'auto',
  marginHorizontal: -PAGE_MARGIN,
  marginBottom: -PAGE_MARGIN,
} as const;

interface ScreenProps extends PropsWithChildren {
  header?: ReactNode;
  /** The main actions. They stay above the keyboard, or follow the content in a short window. */
  footer?: ReactNode;
  /** Keeps a short footer fixed in a short window too, where it confirms a choice in a long list. */
  isFooterPinned?: boolean;
  pullToRefresh?: PullToRefresh;
  /** Set when the content is a list that scrolls itself and sets its own margins. */
  hasOwnScroll?: boolean;
}

export function Screen({
  header,
  footer,
  isFooterPinned = false,
  pullToRefresh,
  hasOwnScroll = false,
  children,
}: ScreenProps) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const bottomInset = isAboveTabBar ? 0 : insets.bottom;
  const [footerHeight, setFooterHeight] = useState(0);
  const isFooterInline = useIsShortWindow() && !hasOwnScroll && !isFooterPinned;
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const footerOffsetRef = useRef(0);
  const scrollToFooter = () =>
    scrollViewRef.current?.scrollTo({ y: footerOffsetRef.current, animated: false });

  const footerBar = footer ? (
    <View
      className="gap-2.5 border-t border-border bg-surface px-4 pt-3"
      style={{ paddingBottom: CARD_GAP + bottomInset }}
      onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
    >
      {footer}
    </View>
  ) : null;

  return (
    <View className="flex-1 bg-background" style={{ paddingTop: insets.top }}>
      <MaxFontScaleContext value={REDUCED_MAX_FONT_SCALE}>{header}</MaxFontScaleContext>
      {hasOwnScroll ? (
        <View className="flex-1">{children}</View>
      ) : (
        <KeyboardAwareScrollView
          ref={scrollViewRef}
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          bottomOffset={(isFooterInline ? 0 : footerHeight) + FIELD_MESSAGE_HEIGHT}
          refreshControl={
            pullToRefresh && <RefreshControl tintColor={colors.primary} {...pullToRefresh} />
          }
          contentContainerStyle={{
            flexGrow: 1,
            gap: CARD_GAP,
            paddingHorizontal: PAGE_MARGIN,
            paddingBottom: PAGE_MARGIN + (footer ? 0 : bottomInset),
          }}
        >
          {children}
          {footerBar && isFooterInline && (
            <View
              style={INLINE_FOOTER_STYLE}
              onLayout={(event) => (footerOffsetRef.current = event.nativeEvent.layout.y)}
            >
              <ScrollToFooterContext value={scrollToFooter}>{footerBar}</ScrollToFooterContext>
            </View>
          )}
        </KeyboardAwareScrollView>
      )}
      {footerBar && !isFooterInline && (
        <KeyboardStickyView offset={{ opened: bottomInset }}>{footerBar}</KeyboardStickyView>
      )}
    </View>
  );
}
