import { useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { MembershipContext } from '../../providers/MembershipContext';
import { useServices } from '../../providers/ServicesContext';
import { selectIsOnline } from '../../stores/connectivityStore';
import { ErrorNotice } from '../feedback/ErrorNotice';
import { OfflineCaption } from '../feedback/OfflineCaption';
import { Button } from './Button';

interface SubmitFooterProps {
  label: string;
  variant?: 'primary' | 'danger';
  isBusy?: boolean;
  error?: Error | null;
  offlineMessage?: string;
  onSubmit: () => void;
}

/** A form's error and main button, for a Screen's footer. It works signed in or out. */
export function SubmitFooter({
  label,
  variant,
  isBusy,
  error = null,
  offlineMessage,
  onSubmit,
}: SubmitFooterProps) {
  const { t } = useTranslation();
  const connectivity = useStore(useServices().connectivityStore);
  // Without a membership no socket notices the server's return, so the button must stay usable.
  const hasMembership = useContext(MembershipContext) !== null;
  const isOnline = hasMembership ? selectIsOnline(connectivity) : connectivity.isDeviceConnected;

  return (
    <>
      <ErrorNotice error={error} />
      {!isOnline && <OfflineCaption message={offlineMessage ?? t('offline.connectToContinue')} />}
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
