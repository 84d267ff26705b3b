import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { IconTile } from '../icons/IconTile';
import { ListRow } from '../lists/ListRow';

export function MoveClassRow({ enrolmentId }: { enrolmentId: string }) {
  const { t } = useTranslation('moves');
  const navigation = useNavigation();
  return (
    <ListRow
      title={t('title')}
      leading={<IconTile name="swap-horizontal" />}
      onPress={() => navigation.navigate('MoveClass', { enrolmentId })}
    />
  );
}
