import { useTranslation } from 'react-i18next';
import { useCentreFormat } from '../../hooks/useCentreFormat';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useScreenReaderAnnouncement } from '../../hooks/useScreenReaderAnnouncement';
import type { Schema } from '../../services/apiTypes';
import { joinLastWords } from '../../utils/joinLastWords';
import type { PaymentState } from '../../utils/payments';
import { EmptyState } from '../feedback/EmptyState';
import { Notice } from '../feedback/Notice';
import { OfflineNotice } from '../feedback/OfflineNotice';
import { IconIllustration } from '../illustrations/IconIllustration';
import { ListGroup } from '../lists/ListGroup';
import { ListRow } from '../lists/ListRow';
import { Text } from '../text/Text';

const ILLUSTRATIONS = {
  awaitingPayer: { icon: 'credit-card-lock-outline', tone: 'primary' },
  processing: { icon: 'timer-sand', tone: 'amber' },
  declined: { icon: 'credit-card-remove-outline', tone: 'danger' },
  cancelled: { icon: 'credit-card-off-outline', tone: 'amber' },
  spotLost: { icon: 'credit-card-refund-outline', tone: 'blue' },
  alreadyPaid: { icon: 'credit-card-refund-outline', tone: 'blue' },
} as const;

interface PaymentStatusProps {
  payment: Schema<'Payment'>;
  state: Exclude<PaymentState, 'succeeded'>;
}

export function PaymentStatus({ payment, state }: PaymentStatusProps) {
  const { t } = useTranslation(['billing', 'moves']);
  const { formatMoney, formatTime } = useCentreFormat();
  const isOnline = useIsOnline();
  const title = t(`payment.states.${state}.title`);
  useScreenReaderAnnouncement(title);

  const isPending = payment.status === 'pending';
  const { enrolment } = payment;
  return (
    <>
      {isPending && !isOnline && <OfflineNotice message={t('payment.offline')} />}
      {isPending && enrolment?.status === 'pending_payment' && enrolment.reservedUntil !== null && (
        <Notice
          tone="primary"
          icon="clock-outline"
          message={t('payment.reservedUntil', { time: formatTime(enrolment.reservedUntil) })}
        />
      )}
      <EmptyState
        illustration={<IconIllustration {...ILLUSTRATIONS[state]} />}
        title={title}
        message={t(`payment.states.${state}.message`)}
      />
      {enrolment?.movedFromEnrolmentId ? (
        <Notice tone="success" icon="shield-check-outline" message={t('moves:currentClassKept')} />
      ) : null}
      <ListGroup>
        <ListRow
          title={joinLastWords(payment.description)}
          trailing={<Text variant="itemTitle">{formatMoney(payment.amount)}</Text>}
        />
      </ListGroup>
    </>
  );
}
