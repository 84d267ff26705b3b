import { useTranslation } from 'react-i18next';
import type { Schema } from '../../services/apiTypes';
import { isZeroAmount } from '../../utils/money';
import { PriceSummary } from '../booking/PriceSummary';

const AMOUNT_FIELDS = ['amountDue', 'refundAmount', 'reductionAmount'] as const;

export function MovePriceSummary({ price }: { price: Schema<'MovePrice'> }) {
  const { t } = useTranslation('moves');
  const nonZeroFields = AMOUNT_FIELDS.filter((field) => !isZeroAmount(price[field]));
  const fields = nonZeroFields.length > 0 ? nonZeroFields : (['amountDue'] as const);
  return fields.map((field) => (
    <PriceSummary key={field} label={t(`price.${field}`)} amount={price[field]} />
  ));
}
