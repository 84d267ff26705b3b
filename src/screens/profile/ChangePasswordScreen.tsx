import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { ForgotPasswordLink } from '../../components/auth/ForgotPasswordLink';
import { SubmitFooter } from '../../components/buttons/SubmitFooter';
import { DiscardGuard } from '../../components/feedback/DiscardGuard';
import { showSuccessToast } from '../../components/feedback/toasts';
import { inputPresets } from '../../components/inputs/inputPresets';
import { TextField } from '../../components/inputs/TextField';
import { Screen } from '../../components/layout/Screen';
import { StackHeader } from '../../components/layout/StackHeader';
import { Text } from '../../components/text/Text';
import { useGoBackWhen } from '../../hooks/useGoBackWhen';
import { useChangePassword } from '../../hooks/useProfile';
import { useMembership } from '../../providers/MembershipContext';
import { hasErrorCode } from '../../services/ApiError';
import { getErrorMessage } from '../../services/getErrorMessage';
import {
  currentPasswordSchema,
  MIN_PASSWORD_LENGTH,
  newPasswordSchema,
} from '../../utils/authSchemas';

const formSchema = z.object({
  currentPassword: currentPasswordSchema,
  newPassword: newPasswordSchema,
});

export function ChangePasswordScreen() {
  const { t } = useTranslation('auth');
  const { user } = useMembership();
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { currentPassword: '', newPassword: '' },
  });
  const changePassword = useChangePassword();
  useGoBackWhen(changePassword.isSuccess);

  const moveErrorToField = (error: Error) => {
    if (hasErrorCode(error, 'password_incorrect')) {
      form.setError('currentPassword', { message: getErrorMessage(error) }, { shouldFocus: true });
      changePassword.reset();
    }
  };
  const submitForm = form.handleSubmit((values) =>
    changePassword.mutate(values, {
      onSuccess: () => showSuccessToast(t('reset.success')),
      onError: moveErrorToField,
    }),
  );

  return (
    <Screen
      header={<StackHeader title={t('changePassword.title')} />}
      footer={
        <SubmitFooter
          label={t('changePassword.submit')}
          isBusy={changePassword.isPending}
          error={changePassword.error}
          onSubmit={submitForm}
        />
      }
    >
      <Text color="textMuted" className="mb-1">
        {t('changePassword.intro')}
      </Text>
      <TextField
        control={form.control}
        name="currentPassword"
        label={t('fields.currentPassword')}
        {...inputPresets.currentPassword}
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('newPassword')}
      />
      <ForgotPasswordLink getEmail={() => user.email} />
      <TextField
        control={form.control}
        name="newPassword"
        label={t('fields.newPassword')}
        hint={t('fields.passwordHint', { count: MIN_PASSWORD_LENGTH })}
        {...inputPresets.newPassword}
        returnKeyType="done"
        onSubmitEditing={submitForm}
      />
      <DiscardGuard hasUnsavedChanges={form.formState.isDirty && !changePassword.isSuccess} />
    </Screen>
  );
}
