import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { SignInValues } from '../../utils/authSchemas';
import { inputPresets } from '../inputs/inputPresets';
import { TextField } from '../inputs/TextField';

/** The email that a password manager pairs with `password`. Reads its form from a FormProvider. */
export function LoginEmailField({ isReadOnly }: { isReadOnly: boolean }) {
  const { t } = useTranslation('auth');
  const { control, setFocus } = useFormContext<SignInValues>();
  return (
    <TextField
      control={control}
      name="email"
      label={t('fields.email')}
      {...inputPresets.email}
      textContentType="username"
      readOnly={isReadOnly}
      returnKeyType="next"
      onSubmitEditing={() => setFocus('password')}
    />
  );
}
