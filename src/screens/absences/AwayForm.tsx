import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { CallCentreNotice } from '../../components/absences/CallCentreNotice';
import { AwayConfirmation } from '../../components/away/AwayConfirmation';
import { AwaySessionList } from '../../components/away/AwaySessionList';
import { AwayStudentsField } from '../../components/away/AwayStudentsField';
import { Button } from '../../components/buttons/Button';
import { DiscardGuard } from '../../components/feedback/DiscardGuard';
import { ErrorNotice } from '../../components/feedback/ErrorNotice';
import { Notice } from '../../components/feedback/Notice';
import { RetryNotice } from '../../components/feedback/RetryNotice';
import { Skeleton } from '../../components/feedback/Skeleton';
import { DateField } from '../../components/inputs/DateField';
import { TextField } from '../../components/inputs/TextField';
import { Screen } from '../../components/layout/Screen';
import { StackHeader } from '../../components/layout/StackHeader';
import { SectionHeader } from '../../components/text/SectionHeader';
import { LiveText } from '../../components/text/LiveText';
import { useAwayPreview, useReportAwayPeriod } from '../../hooks/useAwayPeriod';
import { useCentreFormat } from '../../hooks/useCentreFormat';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useServices } from '../../providers/ServicesContext';
import type { MemberParamList } from '../../routes/paramLists';
import type { Schema } from '../../services/apiTypes';
import { addCalendarDays } from '../../utils/dates';
import { useAwayForm } from './useAwayForm';

const MAX_DAYS_AHEAD = 366;

interface AwayFormProps {
  params: MemberParamList['Away'];
  students: Schema<'Student'>[];
}

export function AwayForm({ params, students }: AwayFormProps) {
  const { t } = useTranslation(['away', 'absences']);
  const { haptics } = useServices();
  const { today } = useCentreFormat();
  const isOnline = useIsOnline();
  const { form, from, adjustLastDate, period } = useAwayForm(
    params,
    students.map(({ id }) => id),
  );
  const previewQuery = useAwayPreview(period);
  const reportAwayPeriod = useReportAwayPeriod();
  const hasTypedReason = Boolean(form.formState.dirtyFields.reason);

  if (reportAwayPeriod.isSuccess) {
    return (
      <AwayConfirmation
        sessions={reportAwayPeriod.variables.sessions}
        result={reportAwayPeriod.data}
      />
    );
  }

  const sessions = previewQuery.data ?? [];
  const isPreviewLoading = isOnline && previewQuery.isPending;
  const creditCount = sessions.filter(({ creditExpiresOn }) => creditExpiresOn).length;
  const submitForm = form.handleSubmit(({ reason }) =>
    reportAwayPeriod.mutate({ sessions, reason }, { onSuccess: () => haptics.playSuccess() }),
  );
  const dateFieldProps = {
    control: form.control,
    placeholder: t('chooseDate'),
    initialDate: today,
    maximumDate: addCalendarDays(today, MAX_DAYS_AHEAD),
  };

  const footer = (
    <>
      <ErrorNotice error={reportAwayPeriod.error} />
      {!isOnline && <CallCentreNotice />}
      {isOnline && sessions.length > 0 && (
        <LiveText color="textMuted" className="text-center">
          {t('summary', { count: creditCount })}
        </LiveText>
      )}
      <Button
        label={t('confirm', { count: sessions.length })}
        isBusy={reportAwayPeriod.isPending}
        isDisabled={!isOnline || sessions.length === 0}
        onPress={submitForm}
      />
    </>
  );

  return (
    <Screen header={<StackHeader title={t('title')} />} footer={footer}>
      <Controller
        control={form.control}
        name="studentIds"
        render={({ field, fieldState }) => (
          <AwayStudentsField
            students={students}
            selectedIds={field.value}
            error={fieldState.error?.message}
            onChange={field.onChange}
          />
        )}
      />
      <DateField
        {...dateFieldProps}
        name="from"
        label={t('from')}
        minimumDate={today}
        onDateChange={adjustLastDate}
      />
      <DateField {...dateFieldProps} name="to" label={t('to')} minimumDate={from} />
      {/* These notices precede the reason, so that a small phone shows why the button is disabled. */}
      {period && previewQuery.data?.length === 0 && (
        <Notice
          tone="primary"
          icon="calendar-blank-outline"
          title={t('preview.emptyTitle')}
          message={t('preview.emptyMessage')}
        />
      )}
      {period && isOnline && previewQuery.isLoadingError && (
        <RetryNotice
          title={t('preview.loadFailed')}
          error={previewQuery.error}
          onRetry={() => void previewQuery.refetch()}
        />
      )}
      <TextField
        control={form.control}
        name="reason"
        label={t('absences:report.reason')}
        returnKeyType="done"
      />
      {period && (sessions.length > 0 || isPreviewLoading) && (
        <>
          <SectionHeader title={t('preview.heading')} />
          {isPreviewLoading ? (
            <Skeleton blockHeights={[210]} />
          ) : (
            <AwaySessionList sessions={sessions} />
          )}
        </>
      )}
      <DiscardGuard hasUnsavedChanges={hasTypedReason} />
    </Screen>
  );
}
