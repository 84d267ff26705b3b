import { useTranslation } from 'react-i18next';
import { JoinFooter } from '../../components/centres/JoinFooter';
import { JoinOffer } from '../../components/centres/JoinOffer';
import { Screen } from '../../components/layout/Screen';
import { StackHeader } from '../../components/layout/StackHeader';
import { useJoinCentre } from '../../hooks/useProfile';
import type { MemberScreenProps } from '../../routes/paramLists';

export function JoinCentreScreen({ route }: MemberScreenProps<'JoinCentre'>) {
  const { t } = useTranslation('connect');
  const { centre } = route.params;
  const joinCentre = useJoinCentre();
  return (
    <Screen
      header={<StackHeader title={t('join.header')} />}
      footer={<JoinFooter centreId={centre.id} joinCentre={joinCentre} />}
    >
      <JoinOffer centreName={centre.name} />
    </Screen>
  );
}
