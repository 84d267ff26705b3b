import { FormProvider, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { MIN_PASSWORD_LENGTH, type RegistrationValues } from '../../utils/authSchemas';
import { inputPresets } from '../inputs/inputPresets';
import { TextField } from '../inputs/TextField';
import { PersonalDetailsFields } from './PersonalDetailsFields';

interface RegistrationFieldsProps {
  form: UseFormReturn<RegistrationValues>;
  isEmailReadOnly?: boolean;
  onSubmit: () => void;
}

export function RegistrationFields({
  form,
  isEmailReadOnly = false,
  onSubmit,
}: RegistrationFieldsProps) {
  const { t } = useTranslation('auth');
  return (
    <FormProvider {...form}>
      <PersonalDetailsFields />
      <TextField
        control={form.control}
        name="email"
        label={t('fields.email')}
        {...inputPresets.email}
        textContentType="username"
        readOnly={isEmailReadOnly}
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <TextField
        control={form.control}
        name="password"
        label={t('fields.password')}
        hint={t('fields.passwordHint', { count: MIN_PASSWORD_LENGTH })}
        {...inputPresets.newPassword}
        returnKeyType="go"
        onSubmitEditing={onSubmit}
      />
    </FormProvider>
  );
}
