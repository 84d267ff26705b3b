import { useTranslation } from 'react-i18next';
import { useCentreFormat } from '../../hooks/useCentreFormat';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import type { Schema } from '../../services/apiTypes';
import { isSameYear, type DateStyle } from '../../utils/dates';

const MAX_INLINE_NAME_LENGTH = 16;

/** `dateStyle` applies within the current year; an older award shows its year. */
export function useAwardText(award: Schema<'Award'>, dateStyle: DateStyle) {
  const { t } = useTranslation('progress');
  const { today, getLocalDate, formatRelativeDate } = useCentreFormat();
  const isLargeText = useIsLargeText();
  const awardDate = getLocalDate(award.awardedAt);
  const isThisYear = isSameYear(awardDate, today);
  const date = formatRelativeDate(awardDate, isThisYear ? dateStyle : 'shortWithYear');
  const kind = t(`awards.kinds.${award.kind}`);
  const label = t(award.seen ? 'awards.label' : 'awards.unseenLabel', { kind, date });
  const isDateBelowName = isLargeText || award.awardedBy.length > MAX_INLINE_NAME_LENGTH;
  const byline = [award.awardedBy, date].join(isDateBelowName ? '\n' : ' · ');
  return { kind, date, byline, label };
}
