import { useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { MembershipContext } from '../../providers/MembershipContext';
import { useServices } from '../../providers/ServicesContext';
import { selectIsOnline } from '../../stores/connectivityStore';
import { Button } from '../buttons/Button';
import { ErrorNotice } from '../feedback/ErrorNotice';
import { Text } from '../text/Text';

interface SubmitFooterProps {
  label: string;
  variant?: 'primary' | 'danger';
  isBusy?: boolean;
  error?: Error | null;
  onSubmit: () => void;
}

/** A form's error and main button, for a Screen's footer. It works signed in or out. */
export function SubmitFooter({
  label,
  variant,
  isBusy,
  error = null,
  onSubmit,
}: SubmitFooterProps) {
  const { t } = useTranslation('auth');
  const connectivity = useStore(useServices().connectivityStore);
  // Without a membership no socket notices the server's return, so the button must stay usable.
  const hasMembership = useContext(MembershipContext) !== null;
  const isOnline = hasMembership ? selectIsOnline(connectivity) : connectivity.isDeviceConnected;

  return (
    <>
      <ErrorNotice error={error} />
      {!isOnline && (
        <Text variant="caption" color="textMuted" className="text-center">
          {t('offline')}
        </Text>
      )}
      <Button
        label={label}
        variant={variant}
        isBusy={isBusy}
        isDisabled={!isOnline}
        onPress={onSubmit}
      />
    </>
  );
}
