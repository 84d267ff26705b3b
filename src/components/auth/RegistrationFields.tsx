import { FormProvider, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useLinks } from '../../hooks/useLinks';
import { useServices } from '../../providers/ServicesContext';
import { MIN_PASSWORD_LENGTH, type RegistrationValues } from '../../utils/authSchemas';
import { Button } from '../buttons/Button';
import { inputPresets } from '../inputs/inputPresets';
import { TextField } from '../inputs/TextField';
import { LoginEmailField } from './LoginEmailField';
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
  const { apiUrl } = useServices();
  const { openWebPage } = useLinks();
  return (
    <FormProvider {...form}>
      <PersonalDetailsFields />
      <LoginEmailField isReadOnly={isEmailReadOnly} />
      <TextField
        control={form.control}
        name="password"
        label={t('fields.password')}
        hint={t('fields.passwordHint', { count: MIN_PASSWORD_LENGTH })}
        {...inputPresets.newPassword}
        returnKeyType="go"
        onSubmitEditing={onSubmit}
      />
      <Button
        isCompact
        variant="plain"
        label={t('register.privacy')}
        onPress={() => openWebPage(`${apiUrl}/privacy`)}
      />
    </FormProvider>
  );
}
