import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { AppSettingsGroup } from '../../components/account/AppSettingsGroup';
import { DeletionReminder } from '../../components/account/DeletionReminder';
import { FamilyGroup } from '../../components/account/FamilyGroup';
import { ProfileCard } from '../../components/account/ProfileCard';
import { SignOutRow } from '../../components/account/SignOutRow';
import { AnnouncementsLink } from '../../components/announcements/AnnouncementsLink';
import { IconTile } from '../../components/icons/IconTile';
import { Screen } from '../../components/layout/Screen';
import { StackHeader } from '../../components/layout/StackHeader';
import { ListGroup } from '../../components/lists/ListGroup';
import { ListRow } from '../../components/lists/ListRow';
import { useIsLastMembership } from '../../hooks/useIsLastMembership';
import { useMembership } from '../../providers/MembershipContext';

export function AccountScreen() {
  const { t } = useTranslation(['account', 'deletion']);
  const navigation = useNavigation();
  const { isHolder } = useMembership();
  const isLastMembership = useIsLastMembership();
  const deletionTitle = isHolder
    ? t('deletion:holder.title')
    : t('deletion:relative.title', { context: isLastMembership ? undefined : 'leave' });
  return (
    <Screen header={<StackHeader title={t('title')} />}>
      <ProfileCard />
      {isHolder && <DeletionReminder />}
      {isHolder ? <FamilyGroup /> : <AnnouncementsLink />}
      <AppSettingsGroup />
      <ListGroup>
        <SignOutRow />
        <ListRow
          isDestructive
          title={deletionTitle}
          leading={<IconTile name="trash-can-outline" tone="danger" />}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </ListGroup>
    </Screen>
  );
}
