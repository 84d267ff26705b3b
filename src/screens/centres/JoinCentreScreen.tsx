import { useTranslation } from 'react-i18next';
import { JoinFooter } from '../../components/centres/JoinFooter';
import { JoinOffer } from '../../components/centres/JoinOffer';
import { Screen } from '../../components/layout/Screen';
import { StackHeader } from '../../components/layout/StackHeader';
import type { MemberScreenProps } from '../../routes/paramLists';

export function JoinCentreScreen({ route }: MemberScreenProps<'JoinCentre'>) {
  const { t } = useTranslation('connect');
  const { centre } = route.params;
  return (
    <Screen
      header={<StackHeader title={t('join.header')} />}
      footer={<JoinFooter centreId={centre.id} />}
    >
      <JoinOffer centreName={centre.name} />
    </Screen>
  );
}
