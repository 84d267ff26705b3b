import { useTranslation } from 'react-i18next';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import { useMembership } from '../../providers/MembershipContext';
import { PinnedAnnouncementsLink } from '../announcements/PinnedAnnouncementsLink';
import { TabHeader } from '../layout/TabHeader';
import { AnnouncementsButton } from './AnnouncementsButton';

/** In a short window it is one row, and none above the keyboard, so that the thread has room. */
export function MessagesHeader({ updatedAt }: { updatedAt: number }) {
  const { t } = useTranslation('messages');
  const { centre } = useMembership();
  const isShortWindow = useIsShortWindow();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);

  if (isShortWindow) {
    return isKeyboardVisible ? null : (
      <TabHeader title={t('title')} action={<AnnouncementsButton />} updatedAt={updatedAt} />
    );
  }
  return (
    <>
      <TabHeader caption={centre.name} title={t('title')} updatedAt={updatedAt} />
      <PinnedAnnouncementsLink />
    </>
  );
}
