import { useTranslation } from 'react-i18next';
import type { MoveDraft } from '../routes/paramLists';
import type { Schema } from '../services/apiTypes';
import { isZeroAmount } from '../utils/money';
import { useCentreFormat } from './useCentreFormat';

export function useMoveFormat() {
  const { t } = useTranslation('moves');
  const { formatMoney, formatLocalDate } = useCentreFormat();

  function formatDifference({ difference }: Schema<'MovePrice'>): string {
    if (isZeroAmount(difference)) {
      return t('options.difference.none');
    }
    const amount = formatMoney(difference.replace('-', ''));
    return t(`options.difference.${difference.startsWith('-') ? 'returned' : 'due'}`, { amount });
  }

  /** What happens to the money in a move that takes no card payment. */
  function formatOutcome({ price, firstStartsAt }: MoveDraft['option']): string {
    const date = formatLocalDate(firstStartsAt, 'long');
    const outcomes = [
      ['payAtReception', price.amountDue],
      ['refund', price.refundAmount],
      ['reduction', price.reductionAmount],
    ] as const;
    const sentences = outcomes
      .filter(([, amount]) => !isZeroAmount(amount))
      .map(([key, amount]) => t(`outcome.${key}`, { amount: formatMoney(amount), date }));
    return sentences.join(' ') || t('outcome.none');
  }

  return { formatDifference, formatOutcome };
}
