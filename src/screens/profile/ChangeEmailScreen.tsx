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
import { useRequestEmailChange } from '../../hooks/useProfile';
import { useMembership } from '../../providers/MembershipContext';
import { hasErrorCode } from '../../services/ApiError';
import { getErrorMessage } from '../../services/getErrorMessage';
import { currentPasswordSchema } from '../../utils/authSchemas';
import { emailSchema } from '../../utils/fieldSchemas';
import { formatEmail } from '../../utils/lineBreaks';

export function ChangeEmailScreen() {
  const { t } = useTranslation('auth');
  const { user } = useMembership();
  const formSchema = z.object({
    email: emailSchema.refine(
      (email) => email.toLowerCase() !== user.email.toLowerCase(),
      t('changeEmail.unchanged'),
    ),
    currentPassword: currentPasswordSchema,
  });
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { email: '', currentPassword: '' },
  });
  const requestChange = useRequestEmailChange();
  useGoBackWhen(requestChange.isSuccess);

  const moveErrorToField = (error: Error) => {
    if (hasErrorCode(error, 'email_taken', 'password_incorrect')) {
      const fieldName = hasErrorCode(error, 'email_taken') ? 'email' : 'currentPassword';
      form.setError(fieldName, { message: getErrorMessage(error) }, { shouldFocus: true });
      requestChange.reset();
    }
  };
  const submitForm = form.handleSubmit((values) =>
    requestChange.mutate(values, {
      onSuccess: () =>
        showSuccessToast(t('confirmation.resent', { email: formatEmail(values.email) })),
      onError: moveErrorToField,
    }),
  );

  return (
    <Screen
      header={<StackHeader title={t('changeEmail.title')} />}
      footer={
        <SubmitFooter
          label={t('changeEmail.submit')}
          isBusy={requestChange.isPending}
          error={requestChange.error}
          onSubmit={submitForm}
        />
      }
    >
      <Text color="textMuted" className="mb-1">
        {t('changeEmail.intro', { email: formatEmail(user.email) })}
      </Text>
      <TextField
        control={form.control}
        name="email"
        label={t('fields.newEmail')}
        {...inputPresets.email}
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('currentPassword')}
      />
      <TextField
        control={form.control}
        name="currentPassword"
        label={t('fields.currentPassword')}
        {...inputPresets.currentPassword}
        returnKeyType="send"
        onSubmitEditing={submitForm}
      />
      <ForgotPasswordLink getEmail={() => user.email} />
      <DiscardGuard hasUnsavedChanges={form.formState.isDirty && !requestChange.isSuccess} />
    </Screen>
  );
}
