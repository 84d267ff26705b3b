import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Pressable, ScrollView, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ThemeScope } from '../../theme/ThemeScope';
import { Text } from '../text/Text';

interface SheetProps extends PropsWithChildren {
  isVisible: boolean;
  title: string;
  onClose: () => void;
}

export function Sheet({ isVisible, title, onClose, children }: SheetProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      visible={isVisible}
      onRequestClose={onClose}
    >
      <ThemeScope>
        <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
          <View className="flex-1 justify-end bg-scrim" style={{ paddingTop: insets.top }}>
            <Pressable
              role="button"
              aria-label={t('close')}
              className="min-h-12 grow"
              onPress={onClose}
            />
            <View className="shrink rounded-t-hero bg-surface" onAccessibilityEscape={onClose}>
              <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" bounces={false}>
                <View className="gap-3 px-4 pt-6" style={{ paddingBottom: 16 + insets.bottom }}>
                  <Text variant="stepTitle" role="heading">
                    {title}
                  </Text>
                  {children}
                </View>
              </ScrollView>
            </View>
          </View>
        </KeyboardAvoidingView>
      </ThemeScope>
    </Modal>
  );
}
