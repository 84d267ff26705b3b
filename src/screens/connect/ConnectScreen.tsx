import { useIsFocused, useNavigation } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CentrePicker } from '../../components/centres/CentrePicker';
import { Logo } from '../../components/illustrations/Logo';
import { Waves } from '../../components/illustrations/Waves';
import { PAGE_MARGIN } from '../../components/layout/Screen';
import { Text } from '../../components/text/Text';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useServices } from '../../providers/ServicesContext';
import type { Schema } from '../../services/apiTypes';

/** Keeps the first results visible between the search field and the keyboard. */
const RESULTS_PREVIEW_HEIGHT = 150;

export function ConnectScreen() {
  const { t } = useTranslation(['connect', 'common']);
  const navigation = useNavigation();
  const { sessionStore } = useServices();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const isLargeText = useIsLargeText();

  const selectCentre = (centre: Schema<'Centre'>) => {
    sessionStore.setState({ centre });
    navigation.navigate('SignIn', undefined, { pop: true });
  };

  return (
    <View className="flex-1 bg-background">
      {isFocused && <StatusBar style="light" />}
      <View className="bg-hero" style={{ height: insets.top }} />
      <KeyboardAwareScrollView
        bounces={false}
        keyboardShouldPersistTaps="handled"
        bottomOffset={RESULTS_PREVIEW_HEIGHT}
        contentContainerStyle={{ flexGrow: 1, paddingBottom: PAGE_MARGIN + insets.bottom }}
      >
        <View className="overflow-hidden rounded-b-[32px] bg-hero">
          <Waves />
          <View className="gap-2 px-6 pb-8 pt-8">
            <View className="mb-4 flex-row items-center gap-2.5">
              <Logo />
              <Text variant="stepTitle" color="onHero">
                {t('common:appName')}
              </Text>
            </View>
            <Text
              variant="screenTitle"
              color="onHero"
              role="heading"
              maxFontSizeMultiplier={1.3}
              className={isLargeText ? undefined : 'max-w-52'}
            >
              {t('title')}
            </Text>
            {!isLargeText && <Text color="onHeroMuted">{t('tagline')}</Text>}
          </View>
        </View>
        <View className="grow px-4 pt-5">
          <CentrePicker onSelect={selectCentre} />
        </View>
      </KeyboardAwareScrollView>
    </View>
  );
}
