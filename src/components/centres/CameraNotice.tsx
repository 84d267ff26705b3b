import { useTranslation } from 'react-i18next';
import { useScreenReaderAnnouncement } from '../../hooks/useScreenReaderAnnouncement';
import { useServices } from '../../providers/ServicesContext';
import { Button } from '../buttons/Button';
import { Notice } from '../feedback/Notice';
import { showErrorToast } from '../feedback/toasts';

export type CameraProblem = 'denied' | 'blocked' | 'unavailable';

export function CameraNotice({ problem }: { problem: CameraProblem }) {
  const { t } = useTranslation(['connect', 'common']);
  const { qrScanner } = useServices();
  const title = problem === 'unavailable' ? undefined : t('scan.deniedTitle');
  const message = t(`scan.${problem}`);
  useScreenReaderAnnouncement(title ?? message);
  return (
    <Notice
      tone="warning"
      icon="camera-off-outline"
      title={title}
      message={message}
      action={
        problem === 'blocked' && (
          <Button
            isCompact
            label={t('common:openSettings')}
            onPress={() => qrScanner.openSettings().catch(showErrorToast)}
          />
        )
      }
    />
  );
}
