import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { MembershipList } from '../../components/centres/MembershipList';
import { IconTile } from '../../components/icons/IconTile';
import { Screen } from '../../components/layout/Screen';
import { StackHeader } from '../../components/layout/StackHeader';
import { ListGroup } from '../../components/lists/ListGroup';
import { ListRow } from '../../components/lists/ListRow';

export function SwitchCentreScreen() {
  const { t } = useTranslation('connect');
  const navigation = useNavigation();
  return (
    <Screen header={<StackHeader title={t('switch.title')} />}>
      <MembershipList />
      <ListGroup>
        <ListRow
          title={t('switch.joinAnother')}
          subtitle={t('switch.joinAnotherHint')}
          leading={<IconTile name="plus" tone="blue" />}
          onPress={() => navigation.navigate('FindCentre')}
        />
      </ListGroup>
    </Screen>
  );
}
