import { useTranslation } from 'react-i18next';
import { QueryContent } from '../../components/feedback/QueryContent';
import { Skeleton } from '../../components/feedback/Skeleton';
import { Screen } from '../../components/layout/Screen';
import { TabHeader } from '../../components/layout/TabHeader';
import { useHome } from '../../hooks/useHome';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { useRefreshOnFocus } from '../../hooks/useRefreshOnFocus';
import { useMembership } from '../../providers/MembershipContext';
import { HomeContent } from './HomeContent';

export function HomeScreen() {
  const { t } = useTranslation('home');
  const { user, centre } = useMembership();
  const homeQuery = useHome();
  const pullToRefresh = usePullToRefresh(homeQuery.refetch);
  useRefreshOnFocus(homeQuery.refetch);

  return (
    <Screen
      pullToRefresh={pullToRefresh}
      header={
        <TabHeader
          caption={centre.name}
          title={t('greeting', { name: user.firstName })}
          updatedAt={homeQuery.dataUpdatedAt}
        />
      }
    >
      <QueryContent query={homeQuery} skeleton={<Skeleton blockHeights={[172, 62, 240]} />}>
        {(home) => <HomeContent home={home} />}
      </QueryContent>
    </Screen>
  );
}
