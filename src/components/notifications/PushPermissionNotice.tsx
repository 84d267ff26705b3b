import { useTranslation } from 'react-i18next';
import { usePushPermission } from '../../hooks/usePushPermission';
import { useServices } from '../../providers/ServicesContext';
import { Button } from '../buttons/Button';
import { Notice } from '../feedback/Notice';

export function PushPermissionNotice() {
  const { t } = useTranslation(['notifications', 'common']);
  const { push } = useServices();
  const { permission, requestPermission } = usePushPermission();
  if (permission === undefined || permission === 'granted') {
    return null;
  }
  return (
    <Notice
      tone="warning"
      icon="bell-off-outline"
      title={t('permission.offTitle')}
      message={t(`permission.${permission}Message`)}
      action={
        permission === 'denied' ? (
          <Button
            isCompact
            label={t('common:openSettings')}
            onPress={() => void push.openSettings()}
          />
        ) : (
          <Button isCompact label={t('permission.allow')} onPress={requestPermission} />
        )
      }
    />
  );
}
