import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import type { Schema } from '../../services/apiTypes';
import { Icon } from '../icons/Icon';
import { Text } from '../text/Text';

export function MoveOffers({ offers }: { offers: Schema<'MoveOffer'>[] }) {
  const { t } = useTranslation('moves');
  const navigation = useNavigation();
  return offers.map(({ enrolmentId, firstName, levelName }) => (
    <Pressable
      key={enrolmentId}
      role="button"
      onPress={() => navigation.navigate('MoveClass', { enrolmentId })}
      className="min-h-14 flex-row items-center gap-3 rounded-card bg-violetTint px-4 py-2.5 active:opacity-70"
    >
      <Icon name="stairs-up" color="violet" size={24} />
      <View className="flex-1">
        <Text variant="bodyStrong" color="violet">
          {t('offer.title', { firstName, levelName })}
        </Text>
        <Text variant="caption">{t('offer.message')}</Text>
      </View>
      <Icon name="chevron-right" color="violet" />
    </Pressable>
  ));
}
