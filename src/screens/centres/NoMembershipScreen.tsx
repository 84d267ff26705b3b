import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { DeleteLoginRow } from '../../components/account/DeleteLoginRow';
import { SignOutRow } from '../../components/account/SignOutRow';
import { JoinFooter } from '../../components/centres/JoinFooter';
import { JoinOffer } from '../../components/centres/JoinOffer';
import { MembershipList } from '../../components/centres/MembershipList';
import { EmptyState } from '../../components/feedback/EmptyState';
import { IconTile } from '../../components/icons/IconTile';
import { IconIllustration } from '../../components/illustrations/IconIllustration';
import { Screen } from '../../components/layout/Screen';
import { ListGroup } from '../../components/lists/ListGroup';
import { ListRow } from '../../components/lists/ListRow';
import { useJoinCentre } from '../../hooks/useProfile';
import { useServices } from '../../providers/ServicesContext';
import { formatEmail } from '../../utils/lineBreaks';

/** For a signed-in user who has no membership at the chosen centre, or whose access has ended. */
export function NoMembershipScreen() {
  const { t } = useTranslation('connect');
  const navigation = useNavigation();
  const { centre, membershipId, profile } = useStore(useServices().sessionStore);
  const joinCentre = useJoinCentre();
  const hasAccessEnded = membershipId !== null;
  const offeredCentre = hasAccessEnded ? null : centre;

  return (
    <Screen
      footer={offeredCentre && <JoinFooter centreId={offeredCentre.id} joinCentre={joinCentre} />}
    >
      {offeredCentre ? (
        <JoinOffer centreName={offeredCentre.name} />
      ) : (
        <EmptyState
          illustration={
            <IconIllustration
              icon={hasAccessEnded ? 'account-lock-outline' : 'map-search-outline'}
              tone="amber"
            />
          }
          title={t(hasAccessEnded ? 'join.accessEndedTitle' : 'title')}
          message={t(hasAccessEnded ? 'join.accessEndedMessage' : 'switch.joinAnotherHint')}
        />
      )}
      <MembershipList />
      <ListGroup>
        <ListRow
          title={t('join.findAnother')}
          leading={<IconTile name="magnify" tone="blue" />}
          onPress={() => navigation.navigate('FindCentre')}
        />
        <SignOutRow subtitle={profile ? formatEmail(profile.user.email) : undefined} />
        {profile?.memberships.length === 0 && <DeleteLoginRow email={profile.user.email} />}
      </ListGroup>
    </Screen>
  );
}
