import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/feedback/EmptyState';
import { OfflineCaption } from '../../components/feedback/OfflineCaption';
import { QueryContent } from '../../components/feedback/QueryContent';
import { Skeleton } from '../../components/feedback/Skeleton';
import { IconIllustration } from '../../components/illustrations/IconIllustration';
import { Screen } from '../../components/layout/Screen';
import { StackHeader } from '../../components/layout/StackHeader';
import { EntryCard } from '../../components/waitingLists/EntryCard';
import { WaitingListExplanation } from '../../components/waitingLists/WaitingListExplanation';
import { useHome } from '../../hooks/useHome';
import { useIsOnline } from '../../hooks/useIsOnline';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { useWaitingListEntries } from '../../hooks/useWaitingLists';
import type { MemberScreenProps } from '../../routes/paramLists';

export function WaitingListsScreen({ navigation }: MemberScreenProps<'WaitingLists'>) {
  const { t } = useTranslation('waitingLists');
  const isOnline = useIsOnline();
  const homeQuery = useHome();
  const entries = useWaitingListEntries();
  const pullToRefresh = usePullToRefresh(homeQuery.refetch);

  return (
    <Screen
      pullToRefresh={pullToRefresh}
      header={<StackHeader title={t('title')} updatedAt={homeQuery.dataUpdatedAt} />}
    >
      <QueryContent query={homeQuery} skeleton={<Skeleton blockHeights={[150, 150]} />}>
        {() =>
          entries.length === 0 ? (
            <EmptyState
              illustration={<IconIllustration icon="timer-sand" />}
              title={t('empty.title')}
              message={t('empty.message')}
              action={{ label: t('empty.action'), onPress: () => navigation.navigate('BookClass') }}
            />
          ) : (
            <>
              {entries.map((entry) => (
                <EntryCard key={entry.id} entry={entry} />
              ))}
              {isOnline ? <WaitingListExplanation /> : <OfflineCaption message={t('offline')} />}
            </>
          )
        }
      </QueryContent>
    </Screen>
  );
}
