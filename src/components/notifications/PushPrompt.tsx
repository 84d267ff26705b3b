import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { usePushPermission } from '../../hooks/usePushPermission';
import { useServices } from '../../providers/ServicesContext';
import { Button } from '../buttons/Button';
import { IconTile } from '../icons/IconTile';
import { Card } from '../lists/Card';
import { Text } from '../text/Text';

/** Explains notifications before the system asks, which iOS does only once. */
export function PushPrompt() {
  const { t } = useTranslation('notifications');
  const { preferencesStore } = useServices();
  const { permission, requestPermission } = usePushPermission();
  const hasAnswered = useStore(preferencesStore, (state) => state.hasAnsweredPushPrompt);
  const isLargeText = useIsLargeText();
  if (permission !== 'undetermined' || hasAnswered) {
    return null;
  }

  const dismissPrompt = () => preferencesStore.setState({ hasAnsweredPushPrompt: true });
  return (
    <Card className="gap-3">
      <View className="flex-row gap-3">
        {!isLargeText && <IconTile name="bell-ring-outline" />}
        <View className="flex-1">
          <Text variant="itemTitle" role="heading">
            {t('permission.title')}
          </Text>
          <Text variant="caption" color="textMuted">
            {t('permission.message')}
          </Text>
        </View>
      </View>
      <View
        className={isLargeText ? 'flex-col-reverse gap-2' : 'flex-row flex-wrap justify-end gap-2'}
      >
        <Button isCompact variant="plain" label={t('permission.dismiss')} onPress={dismissPrompt} />
        <Button
          isCompact
          variant="secondary"
          label={t('permission.allow')}
          onPress={() => {
            dismissPrompt();
            requestPermission();
          }}
        />
      </View>
    </Card>
  );
}
