import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MakeupConfirmation } from '../../components/absences/MakeupConfirmation';
import { MakeupOptionList } from '../../components/absences/MakeupOptionList';
import { NoMakeupOptions } from '../../components/absences/NoMakeupOptions';
import { OverdueBanner } from '../../components/billing/OverdueBanner';
import { Button } from '../../components/buttons/Button';
import { ErrorNotice } from '../../components/feedback/ErrorNotice';
import { QueryContent } from '../../components/feedback/QueryContent';
import { Skeleton } from '../../components/feedback/Skeleton';
import { showErrorToast } from '../../components/feedback/toasts';
import { Screen } from '../../components/layout/Screen';
import { StackHeader } from '../../components/layout/StackHeader';
import { PageTitle } from '../../components/text/PageTitle';
import { Text } from '../../components/text/Text';
import { useCentreFormat } from '../../hooks/useCentreFormat';
import { useBookMakeup, useMakeupOptions } from '../../hooks/useCredits';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { useRefreshOnFocus } from '../../hooks/useRefreshOnFocus';
import { useServices } from '../../providers/ServicesContext';
import type { MemberScreenProps } from '../../routes/paramLists';
import { isConflict } from '../../services/ApiError';
import { formatDate } from '../../utils/dates';
import { findSelectedItem } from '../../utils/findSelectedItem';
import { formatClassName } from '../../utils/formatClassName';

export function BookMakeupScreen({ navigation, route }: MemberScreenProps<'BookMakeup'>) {
  const { creditId } = route.params;
  const { t } = useTranslation('absences');
  const { haptics } = useServices();
  const { formatLocalDate, formatTime } = useCentreFormat();
  const isOnline = useIsOnline();
  const isShortWindow = useIsShortWindow();
  const query = useMakeupOptions(creditId);
  const bookMakeup = useBookMakeup(creditId);
  const pullToRefresh = usePullToRefresh(query.refetch);
  const [chosenSessionId, setChosenSessionId] = useState<string>();
  useRefreshOnFocus(query.refetch);

  if (bookMakeup.isSuccess) {
    return (
      <MakeupConfirmation
        spentCredit={bookMakeup.data}
        requestedCreditId={creditId}
        option={bookMakeup.variables}
      />
    );
  }

  const options = query.data?.options ?? [];
  const overdueAmount = query.data?.overdueAmount;
  const selectedOption = findSelectedItem(options, chosenSessionId, ({ sessionId }) => sessionId);

  const selectSession = (sessionId: string) => {
    haptics.playSelection();
    setChosenSessionId(sessionId);
  };

  // A conflict removes the selection from the list, so a notice in the footer would be left stale.
  const handleError = (error: Error) => {
    if (isConflict(error)) {
      showErrorToast(error);
      bookMakeup.reset();
    }
  };

  const getFooterText = () => {
    if (!isOnline) {
      return t('makeup.offline');
    }
    if (overdueAmount) {
      return t('makeup.overdue');
    }
    return selectedOption
      ? t('makeup.summary', {
          date: formatLocalDate(selectedOption.startsAt, 'weekdayShort'),
          time: formatTime(selectedOption.startsAt),
        })
      : t('makeup.prompt');
  };

  const footer = (
    <>
      <ErrorNotice error={bookMakeup.error} />
      {/* A short window needs the height for the list, which shows the same facts. */}
      {!isShortWindow && (
        <Text color="textMuted" className="text-center">
          {getFooterText()}
        </Text>
      )}
      <Button
        label={t(isShortWindow ? 'makeup.shortConfirm' : 'makeup.confirm')}
        isBusy={bookMakeup.isPending}
        isDisabled={!isOnline || !selectedOption || Boolean(overdueAmount)}
        onPress={() =>
          selectedOption && bookMakeup.mutate(selectedOption, { onError: handleError })
        }
      />
    </>
  );

  return (
    <Screen
      header={<StackHeader title={t('makeup.title')} updatedAt={query.dataUpdatedAt} />}
      footer={options.length > 0 && footer}
      isFooterPinned
      pullToRefresh={pullToRefresh}
    >
      {overdueAmount ? <OverdueBanner amount={overdueAmount} /> : null}
      <QueryContent
        query={query}
        skeleton={<Skeleton blockHeights={[56, 20, 76, 20, 76, 20, 76]} />}
      >
        {({ credit }) =>
          options.length === 0 ? (
            <NoMakeupOptions
              credit={credit}
              onRefresh={pullToRefresh.onRefresh}
              onOpenCredits={() => navigation.popTo('Credits')}
            />
          ) : (
            <>
              <PageTitle
                title={t('makeup.heading', { name: credit.student.firstName })}
                subtitle={t('makeup.subheading', {
                  className: formatClassName(credit.programName, credit.levelName),
                  date: formatDate(credit.expiresOn, 'long'),
                })}
              />
              <MakeupOptionList
                options={options}
                selectedSessionId={selectedOption?.sessionId}
                onSelect={selectSession}
              />
            </>
          )
        }
      </QueryContent>
    </Screen>
  );
}
