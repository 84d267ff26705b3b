import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/layout/Screen';
import { TabHeader } from '../../components/layout/TabHeader';
import { useMembership } from '../../providers/MembershipContext';

export function HomeScreen() {
  const { t } = useTranslation('home');
  const { user, centre } = useMembership();
  return (
    <Screen
      header={
        <TabHeader
          caption={centre.name}
          title={t('greeting', { name: user.firstName })}
          updatedAt={0}
        />
      }
    />
  );
}
