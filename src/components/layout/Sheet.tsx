import { type PropsWithChildren, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Pressable, ScrollView, TextInput, View } from 'react-native';
import { KeyboardAvoidingView, KeyboardController } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ThemeScope } from '../../theme/ThemeScope';
import { Text } from '../text/Text';

const FIELD_LABEL_HEIGHT = 48;

interface SheetProps extends PropsWithChildren {
  isVisible: boolean;
  title: string;
  onClose: () => void;
}

export function Sheet({ isVisible, title, onClose, children }: SheetProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);

  // The keyboard shortens the sheet. With the field at the top, its button is in view below it.
  function scrollToFocusedField() {
    if (KeyboardController.isVisible() && contentRef.current) {
      TextInput.State.currentlyFocusedInput()?.measureLayout(contentRef.current, (_x, y) =>
        scrollViewRef.current?.scrollTo({ y: y - FIELD_LABEL_HEIGHT, animated: false }),
      );
    }
  }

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
              <ScrollView
                ref={scrollViewRef}
                onLayout={scrollToFocusedField}
                tabIndex={0}
                keyboardShouldPersistTaps="handled"
                bounces={false}
              >
                <View
                  ref={contentRef}
                  className="gap-3 px-4 pt-6"
                  style={{ paddingBottom: 16 + insets.bottom }}
                >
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
