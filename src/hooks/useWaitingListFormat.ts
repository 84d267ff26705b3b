import { useTranslation } from 'react-i18next';
import { useCentreFormat } from './useCentreFormat';

export function useWaitingListFormat() {
  const { t } = useTranslation('waitingLists');
  const { formatLocalDate, formatTime } = useCentreFormat();
  return {
    formatPosition: (position: number) => t('position', { count: position, ordinal: true }),
    formatHeldUntil: (instant: string) =>
      t('heldUntil', { date: formatLocalDate(instant, 'weekdayShort'), time: formatTime(instant) }),
  };
}
