import { ForgotPasswordLink } from '../../components/auth/ForgotPasswordLink';
import { SignInFields } from '../../components/auth/SignInFields';
import { useSignInForm } from '../../hooks/useAuthForms';
import { InvitationFormLayout, type InvitationFormProps } from './InvitationFormLayout';

export function InvitationSignInForm(props: InvitationFormProps) {
  const { email } = props.invitation.invitee;
  const form = useSignInForm(email);
  const submitForm = form.handleSubmit(({ password }) =>
    props.acceptInvitation.mutate({ password }),
  );
  return (
    <InvitationFormLayout {...props} onSubmit={submitForm}>
      <SignInFields isEmailReadOnly form={form} onSubmit={submitForm} />
      <ForgotPasswordLink getEmail={() => email} />
    </InvitationFormLayout>
  );
}
