import { useTranslation } from 'react-i18next';
import type { Schema } from '../../services/apiTypes';
import { formatDate } from '../../utils/dates';
import { EmptyState } from '../feedback/EmptyState';
import { IconIllustration } from '../illustrations/IconIllustration';
import { SpotAlertOffer } from './SpotAlertOffer';

interface NoMakeupOptionsProps {
  credit: Schema<'Credit'>;
  onRefresh: () => void;
  onOpenCredits: () => void;
}

export function NoMakeupOptions({ credit, onRefresh, onOpenCredits }: NoMakeupOptionsProps) {
  const { t } = useTranslation('absences');
  const values = { name: credit.student.firstName, date: formatDate(credit.expiresOn, 'long') };

  if (credit.status === 'available') {
    return <SpotAlertOffer credit={credit} onRefresh={onRefresh} />;
  }
  const isUsed = credit.status === 'used';
  return (
    <EmptyState
      illustration={<IconIllustration icon="ticket-confirmation-outline" />}
      title={t(isUsed ? 'makeup.creditUsedTitle' : 'credit.expiredTitle')}
      message={t(isUsed ? 'credit.usedMessageWithoutSession' : 'credit.expiredMessage', values)}
      action={{ label: t('makeup.openCredits'), onPress: onOpenCredits }}
    />
  );
}
