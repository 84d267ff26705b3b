import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { CentrePicker } from '../../components/centres/CentrePicker';
import { Screen } from '../../components/layout/Screen';
import { StackHeader } from '../../components/layout/StackHeader';
import { useServices } from '../../providers/ServicesContext';
import type { Schema } from '../../services/apiTypes';
import { findHolderMembership } from '../../stores/sessionStore';

export function FindCentreScreen() {
  const { t } = useTranslation('connect');
  const navigation = useNavigation();
  const { session, sessionStore } = useServices();

  const selectCentre = (centre: Schema<'Centre'>) => {
    const { profile, membershipId } = sessionStore.getState();
    const membership = findHolderMembership(profile, centre.id);
    if (!membership) {
      navigation.navigate('JoinCentre', { centre });
    } else if (membership.id === membershipId) {
      navigation.goBack();
    } else {
      session.switchMembership(membership);
    }
  };

  return (
    <Screen header={<StackHeader title={t('join.findAnother')} />}>
      <CentrePicker onSelect={selectCentre} />
    </Screen>
  );
}
