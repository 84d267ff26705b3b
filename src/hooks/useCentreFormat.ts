import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useMembership } from '../providers/MembershipContext';
import {
  countDaysBetween,
  type DateStyle,
  formatDate,
  formatTime,
  getLocalDate,
  type Instant,
} from '../utils/dates';
import { formatMoney } from '../utils/money';
import { useNow } from './useNow';

const RELATIVE_DAY_KEYS = new Map<number, 'yesterday' | 'today' | 'tomorrow'>([
  [-1, 'yesterday'],
  [0, 'today'],
  [1, 'tomorrow'],
]);

/** Formats in the centre's timezone and currency, whatever the phone's settings. */
export function useCentreFormat() {
  const { t } = useTranslation();
  const { timezone, currency } = useMembership().centre;
  const today = getLocalDate(useNow(), timezone);

  return useMemo(
    () => ({
      today,
      getLocalDate: (instant: Instant) => getLocalDate(instant, timezone),
      formatTime: (instant: Instant) => formatTime(instant, timezone),
      formatLocalDate: (instant: Instant, style: DateStyle) =>
        formatDate(getLocalDate(instant, timezone), style),
      /** "Yesterday", "Today" or "Tomorrow", and otherwise the date in `style`. */
      formatRelativeDate: (calendarDate: string, style: DateStyle) => {
        const key = RELATIVE_DAY_KEYS.get(countDaysBetween(today, calendarDate));
        return key ? t(key) : formatDate(calendarDate, style);
      },
      formatMoney: (amount: string) => formatMoney(amount, currency),
    }),
    [t, today, timezone, currency],
  );
}
