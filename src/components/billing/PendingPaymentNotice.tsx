import { useTranslation } from 'react-i18next';
import { Button } from '../buttons/Button';
import { Notice } from '../feedback/Notice';

interface PendingPaymentNoticeProps {
  message: string;
  onView: () => void;
}

export function PendingPaymentNotice({ message, onView }: PendingPaymentNoticeProps) {
  const { t } = useTranslation('billing');
  return (
    <Notice
      tone="warning"
      icon="timer-sand"
      title={t('pending.title')}
      message={message}
      action={<Button isCompact label={t('pending.view')} onPress={onView} />}
    />
  );
}
