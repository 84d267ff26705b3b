import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { ForgotPasswordLink } from '../../components/auth/ForgotPasswordLink';
import { SignInFields } from '../../components/auth/SignInFields';
import { Button } from '../../components/buttons/Button';
import { SubmitFooter } from '../../components/buttons/SubmitFooter';
import { CentreHero } from '../../components/centres/CentreHero';
import { Notice } from '../../components/feedback/Notice';
import { Screen } from '../../components/layout/Screen';
import { StackHeader } from '../../components/layout/StackHeader';
import { useSignIn } from '../../hooks/useAuth';
import { useSignInForm } from '../../hooks/useAuthForms';
import { useServices } from '../../providers/ServicesContext';
import type { AuthScreenProps } from '../../routes/paramLists';
import { hasErrorCode } from '../../services/ApiError';
import { getErrorMessage } from '../../services/getErrorMessage';

export function SignInScreen({ navigation, route }: AuthScreenProps<'SignIn'>) {
  const { t } = useTranslation('auth');
  const { centre, signOutReason } = useStore(useServices().sessionStore);
  const form = useSignInForm(route.params?.email);
  const signIn = useSignIn();

  const moveErrorToField = (error: Error) => {
    if (hasErrorCode(error, 'credentials_incorrect')) {
      form.setError('password', { message: getErrorMessage(error) }, { shouldFocus: true });
      signIn.reset();
    }
  };
  const submitForm = form.handleSubmit((values) =>
    signIn.mutate(values, { onError: moveErrorToField }),
  );
  const registerButton = centre && (
    <Button
      isCompact
      variant="secondary"
      label={t('signIn.register')}
      onPress={() => navigation.navigate('Register', { centre, email: form.getValues('email') })}
    />
  );

  return (
    <Screen
      header={<StackHeader title={t('signIn.title')} trailing={registerButton} />}
      footer={
        <SubmitFooter
          label={t('signIn.submit')}
          isBusy={signIn.isPending}
          error={signIn.error}
          onSubmit={submitForm}
        />
      }
    >
      {centre && (
        <CentreHero
          centre={centre}
          onChange={() => navigation.navigate('Connect', undefined, { pop: true })}
        />
      )}
      {signOutReason === 'forced' && (
        <Notice tone="blue" icon="lock-outline" message={t('signIn.expired')} />
      )}
      <SignInFields form={form} onSubmit={submitForm} />
      <ForgotPasswordLink getEmail={() => form.getValues('email')} />
    </Screen>
  );
}
