import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { IconTile } from '../icons/IconTile';
import { ListGroup } from '../lists/ListGroup';
import { ListRow } from '../lists/ListRow';

export function AwayLink({ from }: { from: string }) {
  const { t } = useTranslation('away');
  const navigation = useNavigation();
  return (
    <ListGroup>
      <ListRow
        title={t('link')}
        leading={<IconTile name="bag-suitcase-outline" tone="amber" />}
        onPress={() => navigation.navigate('Away', { from })}
      />
    </ListGroup>
  );
}
