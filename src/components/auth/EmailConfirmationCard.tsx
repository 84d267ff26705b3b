import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useCancelEmailChange, useResendConfirmationEmail } from '../../hooks/useProfile';
import { useMembership } from '../../providers/MembershipContext';
import { formatEmail } from '../../utils/lineBreaks';
import { Button } from '../buttons/Button';
import { Notice } from '../feedback/Notice';
import { showErrorToast, showSuccessToast } from '../feedback/toasts';

/** Shows nothing unless an address awaits confirmation. */
export function EmailConfirmationCard() {
  const { t } = useTranslation('auth');
  const { user } = useMembership();
  const isOnline = useIsOnline();
  const resendEmail = useResendConfirmationEmail();
  const cancelChange = useCancelEmailChange();
  if (user.isEmailConfirmed && !user.pendingEmail) {
    return null;
  }

  const email = formatEmail(user.pendingEmail ?? user.email);
  const resendLink = () =>
    resendEmail.mutate(undefined, {
      onSuccess: () => showSuccessToast(t('confirmation.resent', { email })),
      onError: showErrorToast,
    });

  return (
    <View className="rounded-card bg-warningTint">
      <Notice
        tone="warning"
        icon="email-outline"
        title={t(user.pendingEmail ? 'confirmation.pendingTitle' : 'confirmation.title')}
        message={t(user.pendingEmail ? 'confirmation.pendingMessage' : 'confirmation.message', {
          email,
        })}
      />
      <View className="-mt-4 flex-row flex-wrap justify-end">
        {user.pendingEmail !== null && (
          <Button
            isCompact
            variant="plain"
            label={t('confirmation.cancel')}
            isBusy={cancelChange.isPending}
            isDisabled={!isOnline}
            onPress={() => cancelChange.mutate(undefined, { onError: showErrorToast })}
          />
        )}
        <Button
          isCompact
          variant="plain"
          label={t('confirmation.resend')}
          isBusy={resendEmail.isPending}
          isDisabled={!isOnline}
          onPress={resendLink}
        />
      </View>
    </View>
  );
}
