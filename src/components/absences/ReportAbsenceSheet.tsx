import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';
import { useCentreFormat } from '../../hooks/useCentreFormat';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useReportAbsence } from '../../hooks/useSessionDetail';
import { useServices } from '../../providers/ServicesContext';
import { isConflict } from '../../services/ApiError';
import type { Schema } from '../../services/apiTypes';
import { createTextSchema } from '../../utils/fieldSchemas';
import { Button } from '../buttons/Button';
import { ErrorNotice } from '../feedback/ErrorNotice';
import { Skeleton } from '../feedback/Skeleton';
import { showErrorToast, showSuccessToast } from '../feedback/toasts';
import { TextField } from '../inputs/TextField';
import { Sheet } from '../layout/Sheet';
import { Text } from '../text/Text';
import { AbsenceOutcomeNotice } from './AbsenceOutcomeNotice';
import { CallCentreNotice } from './CallCentreNotice';

const formSchema = z.object({ reason: createTextSchema(500) });

interface ReportAbsenceSheetProps {
  isVisible: boolean;
  entry: Schema<'ScheduleEntry'>;
  /** Undefined while it loads. */
  outcome: Schema<'SessionDetail'>['absenceOutcome'] | undefined;
  onClose: () => void;
}

/** Stays mounted while hidden, so that closing it by accident keeps the typed reason. */
export function ReportAbsenceSheet({
  isVisible,
  entry,
  outcome,
  onClose,
}: ReportAbsenceSheetProps) {
  const { t } = useTranslation(['absences', 'away', 'common']);
  const navigation = useNavigation();
  const { haptics } = useServices();
  const { formatLocalDate, formatTime, getLocalDate } = useCentreFormat();
  const isOnline = useIsOnline();
  const reportAbsence = useReportAbsence(entry.attendanceId);
  const form = useForm({ resolver: zodResolver(formSchema), defaultValues: { reason: '' } });
  const name = entry.student.firstName;

  // The cutoff can pass while the sheet is open, so the toast states the actual outcome.
  const handleSuccess = ({ credit }: Schema<'SessionDetail'>) => {
    haptics.playSuccess();
    showSuccessToast(
      t(credit ? 'report.successWithCredit' : 'report.successWithoutCredit', { name }),
    );
    form.reset();
    onClose();
  };

  const handleError = (error: Error) => {
    if (isConflict(error)) {
      showErrorToast(error);
      onClose();
    }
  };

  const submitForm = form.handleSubmit((values) =>
    reportAbsence.mutate(values, { onSuccess: handleSuccess, onError: handleError }),
  );

  const openAwayScreen = () => {
    onClose();
    navigation.navigate('Away', {
      from: getLocalDate(entry.startsAt),
      studentId: entry.student.id,
      reason: form.getValues('reason'),
    });
  };

  return (
    <Sheet isVisible={isVisible} title={t('report.title', { name })} onClose={onClose}>
      <Text color="textMuted" className="-mt-2">
        {t('report.session', {
          program: entry.programName,
          date: formatLocalDate(entry.startsAt, 'weekdayShort'),
          time: formatTime(entry.startsAt),
        })}
      </Text>
      {outcome && <AbsenceOutcomeNotice name={name} outcome={outcome} />}
      {outcome === undefined && isOnline && <Skeleton blockHeights={[74]} />}
      <TextField
        control={form.control}
        name="reason"
        label={t('report.reason')}
        returnKeyType="done"
      />
      <ErrorNotice error={reportAbsence.error} />
      {!isOnline && <CallCentreNotice />}
      <Button
        label={t('report.confirm')}
        isBusy={reportAbsence.isPending}
        isDisabled={!isOnline || (!outcome && !reportAbsence.isPending)}
        onPress={submitForm}
      />
      <View className="flex-row flex-wrap justify-evenly">
        <Button
          isCompact
          variant="plain"
          label={t('away:sheetLink')}
          isDisabled={!isOnline || reportAbsence.isPending}
          onPress={openAwayScreen}
        />
        <Button isCompact variant="plain" label={t('common:cancel')} onPress={onClose} />
      </View>
    </Sheet>
  );
}
