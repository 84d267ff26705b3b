import { useEffect } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { Logo } from '../../src/components/illustrations/Logo';
import { getPalette } from '../../src/theme/colors';
import type { FakePushService } from './FakePushService';

const DISPLAY_DURATION_MS = 8_000;

const colors = getPalette('dark');

const styles = StyleSheet.create({
  banner: {
    position: 'absolute',
    top: (initialWindowMetrics?.insets.top ?? 0) + 8,
    left: 8,
    right: 8,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    padding: 14,
    borderRadius: 22,
    backgroundColor: colors.surfaceMuted,
  },
  textColumn: { flex: 1 },
  title: { color: colors.text, fontSize: 15, fontWeight: '600' },
  body: { color: colors.text, fontSize: 14 },
});

/** Draws the banner that the phone's system would, above the app. */
export function FakeNotificationBanner({ push }: { push: FakePushService }) {
  const notification = useStore(push.trayStore, (state) => state.notifications[0]);

  useEffect(() => {
    const timeoutId =
      notification && setTimeout(() => push.dismissNotification(notification), DISPLAY_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [push, notification]);

  if (!notification) {
    return null;
  }
  return (
    <Pressable
      role="button"
      style={styles.banner}
      onPress={() => push.openNotification(notification)}
    >
      <Logo size={38} />
      <View style={styles.textColumn}>
        <Text style={styles.title}>{notification.title}</Text>
        <Text style={styles.body} numberOfLines={2}>
          {notification.body}
        </Text>
      </View>
    </Pressable>
  );
}
