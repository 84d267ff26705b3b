import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { OverdueBanner } from '../../components/billing/OverdueBanner';
import { PendingPaymentNotice } from '../../components/billing/PendingPaymentNotice';
import { Button } from '../../components/buttons/Button';
import { EmptyState } from '../../components/feedback/EmptyState';
import { ErrorNotice } from '../../components/feedback/ErrorNotice';
import { OfflineNotice } from '../../components/feedback/OfflineNotice';
import { QueryContent } from '../../components/feedback/QueryContent';
import { Skeleton } from '../../components/feedback/Skeleton';
import { IconIllustration } from '../../components/illustrations/IconIllustration';
import { Screen } from '../../components/layout/Screen';
import { StackHeader } from '../../components/layout/StackHeader';
import { MoveOptionList } from '../../components/moves/MoveOptionList';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useMoveOptions } from '../../hooks/useMoves';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import type { MemberScreenProps } from '../../routes/paramLists';
import { ApiError, isConflict } from '../../services/ApiError';
import { getErrorMessage } from '../../services/getErrorMessage';
import { findSelectedItem } from '../../utils/findSelectedItem';
import { getOptionId } from '../../utils/getOptionId';

export function MoveClassScreen({ navigation, route }: MemberScreenProps<'MoveClass'>) {
  const { t } = useTranslation(['moves', 'common']);
  const { enrolmentId, attemptedOptionId, conflictCode } = route.params;
  const isOnline = useIsOnline();
  const moveQuery = useMoveOptions(enrolmentId);
  const pullToRefresh = usePullToRefresh(moveQuery.refetch);
  const [selectedId, setSelectedId] = useState<string>();

  const header = <StackHeader title={t('title')} />;

  // A conflict means that the enrolment has ended, so its earlier options no longer apply.
  if (isConflict(moveQuery.error)) {
    return (
      <Screen header={header}>
        <EmptyState
          illustration={<IconIllustration icon="calendar-remove-outline" />}
          title={t('unavailable.title')}
          message={getErrorMessage(moveQuery.error)}
          action={{ label: t('unavailable.action'), onPress: () => navigation.goBack() }}
        />
      </Screen>
    );
  }

  const move = moveQuery.data;
  const openOptions = move?.options.filter(({ conflict }) => conflict === null) ?? [];
  const option = findSelectedItem(openOptions, selectedId ?? attemptedOptionId, getOptionId);
  const { overdueAmount, pendingPaymentId } = move ?? {};

  function openConfirmation() {
    if (move && option) {
      const { student, levelName, currentClass, checkout } = move;
      navigation.setParams({ conflictCode: undefined });
      navigation.navigate('MoveConfirm', {
        enrolmentId,
        student,
        levelName,
        currentClass,
        option,
        checkout,
      });
    }
  }

  return (
    <Screen
      // Remounting scrolls to the top, where the conflict is explained.
      key={conflictCode}
      isFooterPinned
      header={header}
      footer={
        openOptions.length > 0 && (
          <Button
            label={t('common:continue')}
            isDisabled={!option || !isOnline || Boolean(overdueAmount || pendingPaymentId)}
            onPress={openConfirmation}
          />
        )
      }
      pullToRefresh={pullToRefresh}
    >
      {!isOnline && <OfflineNotice message={t('offline')} />}
      {overdueAmount ? <OverdueBanner amount={overdueAmount} /> : null}
      {pendingPaymentId ? (
        <PendingPaymentNotice
          message={t('options.pendingPayment')}
          onView={() => navigation.navigate('Payment', { paymentId: pendingPaymentId })}
        />
      ) : null}
      <ErrorNotice error={move && conflictCode ? new ApiError(conflictCode) : null} />
      <QueryContent query={moveQuery} skeleton={<Skeleton blockHeights={[56, 104, 104, 104]} />}>
        {(loadedMove) => (
          <MoveOptionList move={loadedMove} selectedOption={option} onSelect={setSelectedId} />
        )}
      </QueryContent>
    </Screen>
  );
}
