import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CallCentreNotice } from '../../components/absences/CallCentreNotice';
import { RemovedSession } from '../../components/absences/RemovedSession';
import { ReportAbsenceSheet } from '../../components/absences/ReportAbsenceSheet';
import { SessionCreditNotice } from '../../components/absences/SessionCreditNotice';
import { SessionSummary } from '../../components/absences/SessionSummary';
import { WithdrawAbsenceSheet } from '../../components/absences/WithdrawAbsenceSheet';
import { Button } from '../../components/buttons/Button';
import { ErrorNotice } from '../../components/feedback/ErrorNotice';
import { QueryContent } from '../../components/feedback/QueryContent';
import { Skeleton } from '../../components/feedback/Skeleton';
import { IconTile } from '../../components/icons/IconTile';
import { Screen } from '../../components/layout/Screen';
import { StackHeader } from '../../components/layout/StackHeader';
import { ListGroup } from '../../components/lists/ListGroup';
import { ListRow } from '../../components/lists/ListRow';
import { MoveClassRow } from '../../components/moves/MoveClassRow';
import { useIsOnline } from '../../hooks/useIsOnline';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { useSessionDetail } from '../../hooks/useSessionDetail';
import { useMembership } from '../../providers/MembershipContext';
import type { MemberScreenProps } from '../../routes/paramLists';
import { hasErrorCode } from '../../services/ApiError';
import type { Schema } from '../../services/apiTypes';

function isAwaitingAttendance({ state, isCancelled }: Schema<'ScheduleEntry'>): boolean {
  return !isCancelled && (state === 'booked' || state === 'makeup');
}

export function SessionDetailScreen({ navigation, route }: MemberScreenProps<'SessionDetail'>) {
  const { t } = useTranslation(['absences', 'common']);
  const { isHolder } = useMembership();
  const isOnline = useIsOnline();
  const { query, entry, updatedAt } = useSessionDetail(route.params.attendanceId);
  const pullToRefresh = usePullToRefresh(query.refetch);
  const [openSheet, setOpenSheet] = useState<'report' | 'withdraw' | null>(null);
  const closeSheet = () => setOpenSheet(null);

  const header = <StackHeader title={t('session.title')} updatedAt={updatedAt} />;
  if (hasErrorCode(query.error, 'not_found')) {
    return (
      <Screen header={header}>
        <RemovedSession />
      </Screen>
    );
  }

  const detail = entry && query.data;
  const loadError = isOnline && !detail ? query.error : null;
  // Until the detail loads, the cached entry decides whether Report absence is shown.
  const canReport = detail ? detail.absenceOutcome !== null : entry && isAwaitingAttendance(entry);
  const availableCreditId = detail?.credit?.status === 'available' ? detail.credit.id : null;
  const hasActions =
    isHolder && Boolean(canReport || availableCreditId || detail?.canWithdrawAbsence);
  const hasOneShortAction = isOnline && !loadError && !detail?.canWithdrawAbsence;

  const openReportSheet = () => {
    // The cutoff may have passed since the screen loaded.
    void query.refetch({ cancelRefetch: false });
    setOpenSheet('report');
  };

  const actions = (
    <>
      {!isOnline && <CallCentreNotice />}
      {canReport && (
        <Button label={t('report.action')} isDisabled={!isOnline} onPress={openReportSheet} />
      )}
      {availableCreditId !== null && (
        <Button
          label={t('makeup.action')}
          isDisabled={!isOnline}
          onPress={() => navigation.navigate('BookMakeup', { creditId: availableCreditId })}
        />
      )}
      {detail?.canWithdrawAbsence && (
        <Button
          variant="secondary"
          label={t('withdraw.action', { name: detail.student.firstName })}
          isDisabled={!isOnline}
          onPress={() => setOpenSheet('withdraw')}
        />
      )}
    </>
  );

  const retryAction = (
    <>
      <ErrorNotice error={loadError} />
      <Button variant="secondary" label={t('common:retry')} onPress={() => void query.refetch()} />
    </>
  );

  return (
    <Screen
      header={header}
      footer={entry && (loadError ? retryAction : hasActions && actions)}
      isFooterPinned={hasOneShortAction}
      pullToRefresh={pullToRefresh}
    >
      <QueryContent
        query={{ data: entry, error: query.error, refetch: query.refetch }}
        skeleton={<Skeleton blockHeights={[138, 180]} />}
      >
        {(loadedEntry) => (
          <SessionSummary
            entry={loadedEntry}
            absenceReason={detail?.absenceReason}
            creditNotice={isHolder && detail && <SessionCreditNotice detail={detail} />}
          />
        )}
      </QueryContent>
      {isHolder && entry && (
        <>
          <ListGroup>
            {detail?.movableEnrolmentId ? (
              <MoveClassRow enrolmentId={detail.movableEnrolmentId} />
            ) : null}
            <ListRow
              title={t('session.messageCentre')}
              leading={<IconTile name="chat-outline" />}
              onPress={() => navigation.popTo('Tabs', { screen: 'Messages' })}
            />
          </ListGroup>
          <ReportAbsenceSheet
            isVisible={openSheet === 'report' && !loadError}
            entry={entry}
            outcome={detail?.absenceOutcome}
            onClose={closeSheet}
          />
          {detail && (
            <WithdrawAbsenceSheet
              isVisible={openSheet === 'withdraw'}
              detail={detail}
              onClose={closeSheet}
            />
          )}
        </>
      )}
    </Screen>
  );
}
