import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AwardCounts } from '../../components/awards/AwardCounts';
import { AwardRow } from '../../components/awards/AwardRow';
import { QueryContent } from '../../components/feedback/QueryContent';
import { Skeleton } from '../../components/feedback/Skeleton';
import { PAGE_MARGIN, Screen } from '../../components/layout/Screen';
import { StackHeader } from '../../components/layout/StackHeader';
import { useAwards } from '../../hooks/useAwards';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import type { MemberScreenProps } from '../../routes/paramLists';

export function AwardsScreen({ route }: MemberScreenProps<'Awards'>) {
  const { t } = useTranslation('progress');
  const insets = useSafeAreaInsets();
  const awardsQuery = useAwards();
  const pullToRefresh = usePullToRefresh(awardsQuery.refetch);
  const awards =
    awardsQuery.data?.filter(({ student }) => student.id === route.params.studentId) ?? [];
  const name = awards[0]?.student.firstName;

  return (
    <Screen
      hasOwnScroll
      header={
        <StackHeader
          title={name ? t('awards.studentTitle', { name }) : t('awards.title')}
          updatedAt={awardsQuery.dataUpdatedAt}
        />
      }
    >
      <QueryContent
        query={awardsQuery}
        skeleton={
          <View className="px-4">
            <Skeleton blockHeights={[116, 96, 96, 96]} />
          </View>
        }
      >
        {() => (
          <FlashList
            data={awards}
            keyExtractor={(award) => award.id}
            renderItem={({ item }) => <AwardRow award={item} />}
            ListHeaderComponent={<AwardCounts awards={awards} />}
            maintainVisibleContentPosition={{ disabled: true }}
            contentContainerStyle={{
              paddingHorizontal: PAGE_MARGIN,
              paddingBottom: PAGE_MARGIN + insets.bottom,
            }}
            {...pullToRefresh}
          />
        )}
      </QueryContent>
    </Screen>
  );
}
