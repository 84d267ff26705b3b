import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons/Button';
import { Notice } from '../../components/feedback/Notice';
import { showErrorToast, showSuccessToast } from '../../components/feedback/toasts';
import { useCentreFormat } from '../../hooks/useCentreFormat';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useResendInvitation } from '../../hooks/useRelatives';
import type { Schema } from '../../services/apiTypes';
import { formatEmail } from '../../utils/lineBreaks';

/** Shows nothing once the relative has accepted. */
export function InvitationNotice({ relative }: { relative: Schema<'Relative'> }) {
  const { t } = useTranslation('relatives');
  const { formatLocalDate } = useCentreFormat();
  const isOnline = useIsOnline();
  const resendInvitation = useResendInvitation(relative.id);
  if (!relative.invitationExpiresAt) {
    return null;
  }

  const resendLink = () =>
    resendInvitation.mutate(undefined, {
      onSuccess: ({ email }) =>
        showSuccessToast(t('invite.success', { email: formatEmail(email) })),
      onError: showErrorToast,
    });

  return (
    <Notice
      tone="warning"
      icon="email-fast-outline"
      message={
        relative.status === 'expired'
          ? t('detail.expiredMessage')
          : t('detail.invitedMessage', {
              date: formatLocalDate(relative.invitationExpiresAt, 'weekdayLong'),
            })
      }
      action={
        <Button
          isCompact
          label={t('detail.resend')}
          isBusy={resendInvitation.isPending}
          isDisabled={!isOnline}
          onPress={resendLink}
        />
      }
    />
  );
}
