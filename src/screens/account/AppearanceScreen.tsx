import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { ThemePreview } from '../../components/illustrations/ThemePreview';
import { ChoiceCard } from '../../components/inputs/ChoiceCard';
import { Screen } from '../../components/layout/Screen';
import { StackHeader } from '../../components/layout/StackHeader';
import { Text } from '../../components/text/Text';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useServices } from '../../providers/ServicesContext';
import type { Appearance } from '../../stores/preferencesStore';

const APPEARANCES: Appearance[] = ['system', 'light', 'dark'];

export function AppearanceScreen() {
  const { t } = useTranslation('account');
  const { preferencesStore } = useServices();
  const selectedAppearance = useStore(preferencesStore, (state) => state.appearance);
  const isLargeText = useIsLargeText();
  return (
    <Screen header={<StackHeader title={t('appearance.title')} />}>
      <View role="radiogroup" aria-label={t('appearance.title')} className="gap-3">
        {APPEARANCES.map((appearance) => (
          <ChoiceCard
            key={appearance}
            isSelected={appearance === selectedAppearance}
            onPress={() => preferencesStore.setState({ appearance })}
          >
            <View className="flex-row items-center gap-3">
              <View className="flex-1">
                <Text variant="itemTitle">{t(`appearance.${appearance}.name`)}</Text>
                <Text variant="caption" color="textMuted">
                  {t(`appearance.${appearance}.description`)}
                </Text>
              </View>
              {!isLargeText && (
                <View
                  aria-hidden
                  className="flex-row overflow-hidden rounded-control border border-border"
                >
                  <ThemePreview
                    colorScheme={appearance === 'dark' ? 'dark' : 'light'}
                    half="left"
                  />
                  <ThemePreview
                    colorScheme={appearance === 'light' ? 'light' : 'dark'}
                    half="right"
                  />
                </View>
              )}
            </View>
          </ChoiceCard>
        ))}
      </View>
    </Screen>
  );
}
