import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AwardCard } from '../../components/awards/AwardCard';
import { AwardCardSkeleton } from '../../components/awards/AwardCardSkeleton';
import { AwardCounts } from '../../components/awards/AwardCounts';
import { SharePdfButton } from '../../components/documents/SharePdfButton';
import { EmptyState } from '../../components/feedback/EmptyState';
import { QueryContent } from '../../components/feedback/QueryContent';
import { IconIllustration } from '../../components/illustrations/IconIllustration';
import { Screen } from '../../components/layout/Screen';
import { StackHeader } from '../../components/layout/StackHeader';
import { useAwards, useMarkAwardSeen } from '../../hooks/useAwards';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useServices } from '../../providers/ServicesContext';
import type { MemberScreenProps } from '../../routes/paramLists';

export function AwardDetailScreen({ route, navigation }: MemberScreenProps<'AwardDetail'>) {
  const { t } = useTranslation(['progress', 'documents']);
  const { haptics } = useServices();
  const isOnline = useIsOnline();
  const awardsQuery = useAwards();
  const { mutate: markSeen } = useMarkAwardSeen();
  const award = awardsQuery.data?.find(({ id }) => id === route.params.awardId);
  const unseenAwardId = award?.seen === false ? award.id : undefined;

  useEffect(() => {
    if (unseenAwardId) {
      haptics.playSuccess();
    }
  }, [unseenAwardId, haptics]);

  useEffect(() => {
    if (unseenAwardId && isOnline) {
      markSeen(unseenAwardId);
    }
  }, [unseenAwardId, isOnline, markSeen]);

  // A notification can name an award that is newer than the cached list.
  const isListConclusive =
    award !== undefined || (awardsQuery.isSuccess && !awardsQuery.isFetching);

  return (
    <Screen
      header={<StackHeader title={t('awardDetail.title')} updatedAt={awardsQuery.dataUpdatedAt} />}
      // A footer that moves with the text size remounts, which would drop a running download.
      isFooterPinned
      footer={
        award && (
          <SharePdfButton
            key={award.id}
            label={t('documents:shareAward')}
            title={t('documents:certificateTitle', {
              name: award.student.firstName,
              achievement: t(`awards.kinds.${award.kind}`),
            })}
            download={(api) =>
              api.request('GET /v1/awards/{awardId}/certificate', {
                path: { awardId: award.id },
                responseType: 'arraybuffer',
              })
            }
          />
        )
      }
    >
      <QueryContent
        query={{
          data: isListConclusive ? awardsQuery.data : undefined,
          error: awardsQuery.error,
          refetch: awardsQuery.refetch,
        }}
        skeleton={<AwardCardSkeleton />}
      >
        {(awards) =>
          award ? (
            <>
              <AwardCard key={award.id} award={award} />
              <AwardCounts
                awards={awards.filter(({ student }) => student.id === award.student.id)}
              />
            </>
          ) : (
            <EmptyState
              illustration={<IconIllustration icon="medal-outline" tone="amber" />}
              title={t('awardDetail.missingTitle')}
              message={t('awardDetail.missingMessage')}
              action={{
                label: t('awardDetail.missingAction'),
                onPress: () => navigation.popTo('Tabs', { screen: 'Progress' }),
              }}
            />
          )
        }
      </QueryContent>
    </Screen>
  );
}
