import { useTranslation } from 'react-i18next';
import { Button } from '../buttons/Button';
import { ErrorNotice } from './ErrorNotice';

interface RetryNoticeProps {
  title: string;
  error: Error;
  onRetry: () => void;
}

/** A load error for one part of a screen, where an ErrorState would not fit. */
export function RetryNotice({ title, error, onRetry }: RetryNoticeProps) {
  const { t } = useTranslation();
  const action = <Button isCompact variant="danger" label={t('retry')} onPress={onRetry} />;
  return <ErrorNotice error={error} title={title} action={action} />;
}
