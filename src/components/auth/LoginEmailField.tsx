import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { SignInValues } from '../../utils/authSchemas';
import { formatEmail } from '../../utils/lineBreaks';
import { Field } from '../inputs/Field';
import { inputPresets } from '../inputs/inputPresets';
import { TextField } from '../inputs/TextField';
import { Text } from '../text/Text';

/** The email that a password manager pairs with `password`. Reads its form from a FormProvider. */
export function LoginEmailField({ isReadOnly }: { isReadOnly: boolean }) {
  const { t } = useTranslation('auth');
  const { control, getValues, setFocus } = useFormContext<SignInValues>();
  // Text wraps, whereas a read-only input clips a long address and cannot be scrolled.
  if (isReadOnly) {
    return (
      <Field isReadOnly label={t('fields.email')}>
        <Text color="textMuted" className="flex-1 px-4 py-3">
          {formatEmail(getValues('email'))}
        </Text>
      </Field>
    );
  }
  return (
    <TextField
      control={control}
      name="email"
      label={t('fields.email')}
      {...inputPresets.email}
      textContentType="username"
      returnKeyType="next"
      onSubmitEditing={() => setFocus('password')}
    />
  );
}
