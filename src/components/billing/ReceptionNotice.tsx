import { useTranslation } from 'react-i18next';
import { useMembership } from '../../providers/MembershipContext';
import { Notice } from '../feedback/Notice';

export function ReceptionNotice() {
  const { t } = useTranslation('billing');
  const { centre } = useMembership();
  return (
    <Notice
      tone="primary"
      icon="storefront-outline"
      title={t('reception.title')}
      message={t('reception.message', { centreName: centre.name, phone: centre.phone })}
    />
  );
}
