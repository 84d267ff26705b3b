import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useCentreFormat } from '../../hooks/useCentreFormat';
import { useDeletionStatus } from '../../hooks/useDeletion';
import { Button } from '../buttons/Button';
import { Notice } from '../feedback/Notice';

/** For holders only. Shows nothing unless a deletion request is pending. */
export function DeletionReminder() {
  const { t } = useTranslation('deletion', { keyPrefix: 'holder' });
  const navigation = useNavigation();
  const { formatLocalDate } = useCentreFormat();
  const erasesAt = useDeletionStatus().data?.erasesAt;
  if (!erasesAt) {
    return null;
  }
  return (
    <Notice
      isActionBelow
      tone="amber"
      icon="timer-sand"
      title={t('scheduledTitle', { date: formatLocalDate(erasesAt, 'long') })}
      message={t('scheduledMessage')}
      action={
        <Button
          isCompact
          label={t('review')}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      }
    />
  );
}
