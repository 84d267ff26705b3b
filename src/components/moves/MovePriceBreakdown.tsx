import { useTranslation } from 'react-i18next';
import { useBookingOptionFormat } from '../../hooks/useBookingOptionFormat';
import { useCentreFormat } from '../../hooks/useCentreFormat';
import type { MoveDraft } from '../../routes/paramLists';
import { ListGroup } from '../lists/ListGroup';
import { ListRow } from '../lists/ListRow';
import { Text } from '../text/Text';

export function MovePriceBreakdown({ draft: { currentClass, option } }: { draft: MoveDraft }) {
  const { t } = useTranslation(['moves', 'booking']);
  const { formatMoney } = useCentreFormat();
  const { formatPriceBreakdown } = useBookingOptionFormat();
  return (
    <ListGroup>
      <ListRow
        title={t('price.newClass')}
        subtitle={formatPriceBreakdown(option)}
        trailing={<Text variant="bodyStrong">{formatMoney(option.amount)}</Text>}
      />
      <ListRow
        title={t('price.unused')}
        subtitle={t('booking:lessonCount', { count: currentClass.unusedSessionCount })}
        trailing={<Text variant="bodyStrong">{`−${formatMoney(currentClass.unusedAmount)}`}</Text>}
      />
    </ListGroup>
  );
}
