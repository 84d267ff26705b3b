import { useTranslation } from 'react-i18next';
import { Button } from '../buttons/Button';
import { Sheet } from '../layout/Sheet';
import { Text } from '../text/Text';
import { ErrorNotice } from './ErrorNotice';

interface ConfirmSheetProps {
  isVisible: boolean;
  title: string;
  /** Names the person and the consequence. */
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isBusy?: boolean;
  error?: Error | null;
  onConfirm: () => void;
  onCancel: () => void;
}

export function ConfirmSheet({
  isVisible,
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  isBusy = false,
  error = null,
  onConfirm,
  onCancel,
}: ConfirmSheetProps) {
  const { t } = useTranslation();
  return (
    <Sheet isVisible={isVisible} title={title} onClose={onCancel}>
      <Text color="textMuted" className="mb-2">
        {message}
      </Text>
      <ErrorNotice error={error} />
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'danger' : 'primary'}
        isBusy={isBusy}
        onPress={onConfirm}
      />
      <Button label={cancelLabel ?? t('cancel')} variant="plain" onPress={onCancel} />
    </Sheet>
  );
}
