import { useTranslation } from 'react-i18next';
import { EmailTakenSheet } from '../../components/auth/EmailTakenSheet';
import { RegistrationFields } from '../../components/auth/RegistrationFields';
import { SubmitFooter } from '../../components/buttons/SubmitFooter';
import { DiscardGuard } from '../../components/feedback/DiscardGuard';
import { Screen } from '../../components/layout/Screen';
import { StackHeader } from '../../components/layout/StackHeader';
import { PageTitle } from '../../components/text/PageTitle';
import { useRegister } from '../../hooks/useAuth';
import { useRegistrationForm } from '../../hooks/useAuthForms';
import type { AuthScreenProps } from '../../routes/paramLists';
import { hasErrorCode } from '../../services/ApiError';

export function RegisterScreen({ route }: AuthScreenProps<'Register'>) {
  const { t } = useTranslation('auth');
  const { centre, email } = route.params;
  const form = useRegistrationForm({ email });
  const register = useRegister();
  const isEmailTaken = hasErrorCode(register.error, 'email_taken');
  const submitForm = form.handleSubmit((values) =>
    register.mutate({ ...values, centreId: centre.id }),
  );

  return (
    <Screen
      header={<StackHeader title={t('register.title')} />}
      footer={
        <SubmitFooter
          label={t('register.submit')}
          isBusy={register.isPending}
          error={isEmailTaken ? null : register.error}
          onSubmit={submitForm}
        />
      }
    >
      <PageTitle
        title={t('register.heading')}
        subtitle={t('register.subtitle', { centre: centre.name })}
      />
      <RegistrationFields form={form} onSubmit={submitForm} />
      <EmailTakenSheet
        isVisible={isEmailTaken}
        email={register.variables?.email ?? ''}
        onClose={register.reset}
      />
      <DiscardGuard hasUnsavedChanges={form.formState.isDirty && !isEmailTaken} />
    </Screen>
  );
}
