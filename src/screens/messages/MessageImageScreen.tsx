import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/feedback/EmptyState';
import { IconIllustration } from '../../components/illustrations/IconIllustration';
import { Screen } from '../../components/layout/Screen';
import { StackHeader } from '../../components/layout/StackHeader';
import { RemoteImage } from '../../components/messages/RemoteImage';
import { getStaffName } from '../../components/messages/threadItems';
import { ZoomableView } from '../../components/messages/ZoomableView';
import { Text } from '../../components/text/Text';
import { useCentreFormat } from '../../hooks/useCentreFormat';
import { useThread } from '../../hooks/useThread';
import type { MemberScreenProps } from '../../routes/paramLists';

export function MessageImageScreen({ route }: MemberScreenProps<'MessageImage'>) {
  const { t } = useTranslation('messages');
  const { getLocalDate, formatRelativeDate, formatTime } = useCentreFormat();
  const message = useThread().data?.find(({ id }) => id === route.params.messageId);

  if (!message?.imageUrl) {
    return (
      <Screen header={<StackHeader title={t('photo.title')} />}>
        <EmptyState
          illustration={<IconIllustration icon="image-off-outline" />}
          title={t('photo.unavailable')}
          message={t('photo.unavailableMessage')}
        />
      </Screen>
    );
  }

  const staffName = getStaffName(message);
  const title = staffName ? t('photo.label', { name: staffName }) : t('photo.ownLabel');
  const sentAt = (
    <Text variant="captionStrong" color="textMuted" className="text-center">
      {formatRelativeDate(getLocalDate(message.sentAt), 'short')}, {formatTime(message.sentAt)}
    </Text>
  );
  return (
    <Screen hasOwnScroll header={<StackHeader title={title} />} footer={sentAt}>
      <ZoomableView>
        <RemoteImage path={message.imageUrl} contentFit="contain" label={title} />
      </ZoomableView>
    </Screen>
  );
}
