import { useTranslation } from 'react-i18next';
import { AnnouncementCard } from '../../components/announcements/AnnouncementCard';
import { Button } from '../../components/buttons/Button';
import { EmptyState } from '../../components/feedback/EmptyState';
import { QueryContent } from '../../components/feedback/QueryContent';
import { Skeleton } from '../../components/feedback/Skeleton';
import { IconIllustration } from '../../components/illustrations/IconIllustration';
import { Screen } from '../../components/layout/Screen';
import { StackHeader } from '../../components/layout/StackHeader';
import { useCentreAnnouncements } from '../../hooks/useCentreAnnouncements';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { useShowMore } from '../../hooks/useShowMore';
import { useMembership } from '../../providers/MembershipContext';
import type { MemberScreenProps } from '../../routes/paramLists';

export function AnnouncementsScreen({ navigation }: MemberScreenProps<'Announcements'>) {
  const { t } = useTranslation('announcements');
  const { centre } = useMembership();
  const query = useCentreAnnouncements();
  const pullToRefresh = usePullToRefresh(query.refetch);
  const { visibleItems, hasMore, showMore } = useShowMore(query.data ?? []);

  return (
    <Screen
      header={<StackHeader title={t('title')} updatedAt={query.dataUpdatedAt} />}
      pullToRefresh={pullToRefresh}
    >
      <QueryContent query={query} skeleton={<Skeleton blockHeights={[124, 124, 124]} />}>
        {(announcements) =>
          announcements.length === 0 ? (
            <EmptyState
              illustration={<IconIllustration icon="bullhorn-outline" />}
              title={t('emptyTitle')}
              message={t('emptyMessage', { centre: centre.name })}
            />
          ) : (
            visibleItems.map((announcement) => (
              <AnnouncementCard
                key={announcement.id}
                announcement={announcement}
                onPress={() =>
                  navigation.navigate('AnnouncementDetail', { announcementId: announcement.id })
                }
              />
            ))
          )
        }
      </QueryContent>
      {hasMore && <Button variant="plain" label={t('showMore')} onPress={showMore} />}
    </Screen>
  );
}
