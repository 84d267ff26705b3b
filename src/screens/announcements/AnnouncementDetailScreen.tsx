import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AnnouncementArticle } from '../../components/announcements/AnnouncementArticle';
import { AnnouncementSkeleton } from '../../components/announcements/AnnouncementSkeleton';
import { EmptyState } from '../../components/feedback/EmptyState';
import { QueryContent } from '../../components/feedback/QueryContent';
import { IconIllustration } from '../../components/illustrations/IconIllustration';
import { Screen } from '../../components/layout/Screen';
import { StackHeader } from '../../components/layout/StackHeader';
import {
  useCentreAnnouncements,
  useMarkAnnouncementRead,
} from '../../hooks/useCentreAnnouncements';
import type { MemberScreenProps } from '../../routes/paramLists';

export function AnnouncementDetailScreen({
  navigation,
  route,
}: MemberScreenProps<'AnnouncementDetail'>) {
  const { announcementId } = route.params;
  const { t } = useTranslation('announcements');
  const { data, dataUpdatedAt, error, isFetchedAfterMount, refetch } = useCentreAnnouncements();
  const announcement = data?.find(({ id }) => id === announcementId);
  useMarkAnnouncementRead(announcement);

  // The cached list can be older than the announcement, so only a new response proves it is gone.
  useEffect(() => void refetch({ cancelRefetch: false }), [refetch]);
  const isListCurrent = isFetchedAfterMount && !error;

  return (
    <Screen header={<StackHeader title={t('detailTitle')} updatedAt={dataUpdatedAt} />}>
      {!announcement && isListCurrent ? (
        <EmptyState
          illustration={<IconIllustration icon="bullhorn-outline" />}
          title={t('unavailableTitle')}
          message={t('unavailableMessage')}
          action={{ label: t('seeAll'), onPress: () => navigation.popTo('Announcements') }}
        />
      ) : (
        <QueryContent
          query={{ data: announcement, error, refetch }}
          skeleton={<AnnouncementSkeleton />}
        >
          {(loadedAnnouncement) => <AnnouncementArticle announcement={loadedAnnouncement} />}
        </QueryContent>
      )}
    </Screen>
  );
}
