import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FormSkeleton } from '../../components/account/FormSkeleton';
import { EmptyState } from '../../components/feedback/EmptyState';
import { ErrorState } from '../../components/feedback/ErrorState';
import { IconIllustration } from '../../components/illustrations/IconIllustration';
import { Screen } from '../../components/layout/Screen';
import { StackHeader } from '../../components/layout/StackHeader';
import { useAcceptInvitation, useInvitation } from '../../hooks/useInvitation';
import type { AuthScreenProps } from '../../routes/paramLists';
import { hasErrorCode } from '../../services/ApiError';
import { getErrorMessage } from '../../services/getErrorMessage';
import { InvitationRegisterForm } from './InvitationRegisterForm';
import { InvitationSignInForm } from './InvitationSignInForm';

const LINK_ERROR_CODES = [
  'invitation_expired',
  'invitation_used',
  'invitation_replaced',
  'invitation_revoked',
  'link_invalid',
] as const;

/** Accepting opens the new membership, which replaces the navigator and this screen with it. */
export function InvitationScreen({ navigation, route }: AuthScreenProps<'Invitation'>) {
  const { t } = useTranslation(['invitation', 'common']);
  const { token } = route.params;
  const { data: invitation, error, refetch } = useInvitation(token);
  const acceptInvitation = useAcceptInvitation(token);
  const linkErrorCode = LINK_ERROR_CODES.find((code) => hasErrorCode(error, code));
  const header = <StackHeader title={t('title')} />;

  if (linkErrorCode) {
    return (
      <Screen header={header}>
        <EmptyState
          illustration={<IconIllustration icon="link-variant-off" tone="amber" />}
          title={t(`unusable.${linkErrorCode}`)}
          message={getErrorMessage(error)}
          action={{ label: t('common:continue'), onPress: () => navigation.goBack() }}
        />
      </Screen>
    );
  }
  if (!invitation) {
    return (
      <Screen header={header}>
        {error ? (
          <ErrorState error={error} onRetry={refetch} />
        ) : (
          <FormSkeleton fieldCount={3}>
            <View className="h-32 rounded-hero bg-surfaceMuted" />
          </FormSkeleton>
        )}
      </Screen>
    );
  }
  const Form =
    invitation.acceptanceMethod === 'sign_in' ? InvitationSignInForm : InvitationRegisterForm;
  return <Form key={token} invitation={invitation} acceptInvitation={acceptInvitation} />;
}
