import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '../text/Text';

export function NewAwardMark() {
  const { t } = useTranslation('progress');
  return (
    <View className="rounded-full bg-primary px-2 py-0.5">
      <Text variant="label" color="onPrimary">
        {t('awards.new')}
      </Text>
    </View>
  );
}
