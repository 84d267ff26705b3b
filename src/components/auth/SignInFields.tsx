import { FormProvider, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { SignInValues } from '../../utils/authSchemas';
import { inputPresets } from '../inputs/inputPresets';
import { TextField } from '../inputs/TextField';
import { LoginEmailField } from './LoginEmailField';

interface SignInFieldsProps {
  form: UseFormReturn<SignInValues>;
  isEmailReadOnly?: boolean;
  onSubmit: () => void;
}

export function SignInFields({ form, isEmailReadOnly = false, onSubmit }: SignInFieldsProps) {
  const { t } = useTranslation('auth');
  return (
    <FormProvider {...form}>
      <LoginEmailField isReadOnly={isEmailReadOnly} />
      <TextField
        control={form.control}
        name="password"
        label={t('fields.password')}
        {...inputPresets.currentPassword}
        returnKeyType="go"
        onSubmitEditing={onSubmit}
      />
    </FormProvider>
  );
}
