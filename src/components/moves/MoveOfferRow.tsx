import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { Schema } from '../../services/apiTypes';
import { joinLastWords } from '../../utils/joinLastWords';
import { IconTile } from '../icons/IconTile';
import { ListRow } from '../lists/ListRow';

export function MoveOfferRow({ enrolmentId, firstName, levelName }: Schema<'MoveOffer'>) {
  const { t } = useTranslation('moves');
  const navigation = useNavigation();
  return (
    <ListRow
      title={joinLastWords(t('offer.title', { firstName, levelName }))}
      subtitle={t('offer.message')}
      leading={<IconTile name="stairs-up" tone="violet" />}
      onPress={() => navigation.navigate('MoveClass', { enrolmentId })}
    />
  );
}
