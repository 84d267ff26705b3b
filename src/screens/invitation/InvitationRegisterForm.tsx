import { RegistrationFields } from '../../components/auth/RegistrationFields';
import { DiscardGuard } from '../../components/feedback/DiscardGuard';
import { useRegistrationForm } from '../../hooks/useAuthForms';
import { InvitationFormLayout, type InvitationFormProps } from './InvitationFormLayout';

export function InvitationRegisterForm(props: InvitationFormProps) {
  const form = useRegistrationForm(props.invitation.invitee);
  const submitForm = form.handleSubmit(({ password, firstName, lastName, phone }) =>
    props.acceptInvitation.mutate({ password, details: { firstName, lastName, phone } }),
  );
  return (
    <InvitationFormLayout {...props} onSubmit={submitForm}>
      <RegistrationFields isEmailReadOnly form={form} onSubmit={submitForm} />
      <DiscardGuard hasUnsavedChanges={form.formState.isDirty} />
    </InvitationFormLayout>
  );
}
