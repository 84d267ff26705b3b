import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { SubmitFooter } from '../../components/buttons/SubmitFooter';
import { EmptyState } from '../../components/feedback/EmptyState';
import { showSuccessToast } from '../../components/feedback/toasts';
import { IconIllustration } from '../../components/illustrations/IconIllustration';
import { inputPresets } from '../../components/inputs/inputPresets';
import { TextField } from '../../components/inputs/TextField';
import { Screen } from '../../components/layout/Screen';
import { StackHeader } from '../../components/layout/StackHeader';
import { PageTitle } from '../../components/text/PageTitle';
import { useResetPassword } from '../../hooks/useAuth';
import type { AuthScreenProps } from '../../routes/paramLists';
import { hasErrorCode } from '../../services/ApiError';
import { MIN_PASSWORD_LENGTH, newPasswordSchema } from '../../utils/authSchemas';

const formSchema = z.object({ password: newPasswordSchema });

export function ResetPasswordScreen({ navigation, route }: AuthScreenProps<'ResetPassword'>) {
  const { t } = useTranslation('auth');
  const { token } = route.params;
  const form = useForm({ resolver: zodResolver(formSchema), defaultValues: { password: '' } });
  const resetPassword = useResetPassword();
  const header = <StackHeader title={t('reset.title')} />;

  // Signing in usually replaces the navigator. This screen survives only for the current user.
  const handleSuccess = () => {
    showSuccessToast(t('reset.success'));
    navigation.popToTop();
  };
  const submitForm = form.handleSubmit(({ password }) =>
    resetPassword.mutate({ token, password }, { onSuccess: handleSuccess }),
  );

  // A newer link replaces `token` while this screen stays mounted.
  const error = resetPassword.variables?.token === token ? resetPassword.error : null;
  if (hasErrorCode(error, 'link_invalid')) {
    return (
      <Screen header={header}>
        <EmptyState
          illustration={<IconIllustration icon="link-variant-off" tone="amber" />}
          title={t('reset.invalidTitle')}
          message={t('reset.invalidMessage')}
          action={{
            label: t('reset.requestLink'),
            onPress: () => navigation.replace('ForgotPassword'),
          }}
        />
      </Screen>
    );
  }
  return (
    <Screen
      header={header}
      footer={
        <SubmitFooter
          label={t('reset.submit')}
          isBusy={resetPassword.isPending}
          error={error}
          onSubmit={submitForm}
        />
      }
    >
      <PageTitle title={t('reset.heading')} subtitle={t('reset.subtitle')} />
      <TextField
        control={form.control}
        name="password"
        label={t('fields.newPassword')}
        hint={t('fields.passwordHint', { count: MIN_PASSWORD_LENGTH })}
        {...inputPresets.newPassword}
        returnKeyType="go"
        onSubmitEditing={submitForm}
      />
    </Screen>
  );
}
