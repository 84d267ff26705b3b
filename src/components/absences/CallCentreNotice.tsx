import { useTranslation } from 'react-i18next';
import { useLinks } from '../../hooks/useLinks';
import { useMembership } from '../../providers/MembershipContext';
import { Button } from '../buttons/Button';
import { OfflineCaption } from '../feedback/OfflineCaption';

/** Explains that absences need a connection, and offers the phone instead. */
export function CallCentreNotice() {
  const { t } = useTranslation('absences');
  const { phone } = useMembership().centre;
  const { callPhone } = useLinks();
  return (
    <>
      <OfflineCaption message={t('session.offline')} />
      <Button
        variant="secondary"
        icon="phone-outline"
        label={t('session.call', { phone: phone.replace(/ /g, '\u00a0') })}
        onPress={() => callPhone(phone)}
      />
    </>
  );
}
