import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { PersonalDetailsValues } from '../../utils/authSchemas';
import { inputPresets } from '../inputs/inputPresets';
import { TextField } from '../inputs/TextField';

/** Reads its form from a FormProvider, so that it fits any form that has these three fields. */
export function PersonalDetailsFields() {
  const { t } = useTranslation('auth');
  const { control, setFocus } = useFormContext<PersonalDetailsValues>();
  return (
    <>
      <TextField
        control={control}
        name="firstName"
        label={t('fields.firstName')}
        {...inputPresets.firstName}
        returnKeyType="next"
        onSubmitEditing={() => setFocus('lastName')}
      />
      <TextField
        control={control}
        name="lastName"
        label={t('fields.lastName')}
        {...inputPresets.lastName}
        returnKeyType="next"
        onSubmitEditing={() => setFocus('phone')}
      />
      <TextField
        control={control}
        name="phone"
        label={t('fields.phone')}
        {...inputPresets.phone}
        returnKeyType="done"
      />
    </>
  );
}
