import { useTranslation } from 'react-i18next';
import { useScreenReaderAnnouncement } from '../../hooks/useScreenReaderAnnouncement';
import { hasErrorCode } from '../../services/ApiError';
import { getErrorMessage } from '../../services/getErrorMessage';
import { IconIllustration } from '../illustrations/IconIllustration';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  error: unknown;
  onRetry: () => void;
}

export function ErrorState({ error, onRetry }: ErrorStateProps) {
  const { t } = useTranslation();
  const message = getErrorMessage(error);
  useScreenReaderAnnouncement(message);
  return (
    <EmptyState
      illustration={
        <IconIllustration
          icon={hasErrorCode(error, 'unreachable') ? 'cloud-off-outline' : 'lifebuoy'}
        />
      }
      title={t('loadFailed')}
      message={message}
      action={{ label: t('retry'), onPress: onRetry }}
    />
  );
}
