import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../feedback/EmptyState';
import { IconIllustration } from '../illustrations/IconIllustration';

interface NoSpotsStateProps {
  message: string;
  /** Without it, the action is to message the centre. */
  onJoinWaitingList?: () => void;
}

export function NoSpotsState({ message, onJoinWaitingList }: NoSpotsStateProps) {
  const { t } = useTranslation(['booking', 'waitingLists']);
  const navigation = useNavigation();
  const openMessages = () => navigation.navigate('Tabs', { screen: 'Messages' }, { pop: true });
  return (
    <EmptyState
      illustration={<IconIllustration icon="calendar-remove-outline" />}
      title={t('options.empty.title')}
      message={message}
      action={
        onJoinWaitingList
          ? { label: t('waitingLists:linkWhenAllFull'), onPress: onJoinWaitingList }
          : { label: t('messageCentre'), onPress: openMessages }
      }
    />
  );
}
