import { useTranslation } from 'react-i18next';
import { useCentreFormat } from './useCentreFormat';
import type { Schema } from '../services/apiTypes';

type BookingOption = Schema<'BookingOption'>;

const WEEKDAY_KEYS = [
  'monday',
  'tuesday',
  'wednesday',
  'thursday',
  'friday',
  'saturday',
  'sunday',
] as const;

export function useBookingOptionFormat() {
  const { t } = useTranslation('booking');
  const { formatLocalDate, formatTime, formatMoney } = useCentreFormat();
  const formatWeekday = (weekday: number) => t(`weekdays.${WEEKDAY_KEYS[weekday - 1] ?? 'monday'}`);
  const formatWeeklyTime = ({ weekday, startTime }: Pick<BookingOption, 'weekday' | 'startTime'>) =>
    `${formatWeekday(weekday)}, ${startTime}`;
  return {
    formatWeekday,
    formatWeeklyTime,
    /** "Mondays, 16:00" for a term, and "Mon 18 Jan, 16:00" for one session. */
    formatSchedule: ({ type, weekday, startTime, firstStartsAt }: BookingOption) =>
      type === 'upfront'
        ? formatWeeklyTime({ weekday, startTime })
        : `${formatLocalDate(firstStartsAt, 'weekdayShort')}, ${formatTime(firstStartsAt)}`,
    formatPriceBreakdown: ({ sessionCount, pricePerSession }: BookingOption) =>
      t('priceBreakdown', { count: sessionCount, price: formatMoney(pricePerSession) }),
  };
}
