import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DateField } from '../../components/inputs/DateField';
import { inputPresets } from '../../components/inputs/inputPresets';
import { TextField } from '../../components/inputs/TextField';
import { useCentreFormat } from '../../hooks/useCentreFormat';
import type { StudentFormValues } from './useStudentForm';

const TYPICAL_AGE_YEARS = { child: 6, adult: 35 };

interface StudentFieldsProps {
  form: UseFormReturn<StudentFormValues>;
  isAccountHolder: boolean;
}

export function StudentFields({ form, isAccountHolder }: StudentFieldsProps) {
  const { t } = useTranslation('students');
  const { today } = useCentreFormat();
  const typicalBirthYear =
    Number(today.slice(0, 4)) - TYPICAL_AGE_YEARS[isAccountHolder ? 'adult' : 'child'];

  // Autofill is off because it would suggest the phone owner's name for a child.
  return (
    <View className="gap-4">
      <TextField
        {...inputPresets.firstName}
        autoComplete="off"
        control={form.control}
        name="firstName"
        label={t('form.firstName')}
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('lastName')}
      />
      <TextField
        {...inputPresets.lastName}
        autoComplete="off"
        control={form.control}
        name="lastName"
        label={t('form.lastName')}
        returnKeyType="done"
      />
      <DateField
        control={form.control}
        name="birthDate"
        label={t('form.birthDate')}
        placeholder={t('form.birthDatePlaceholder')}
        initialDate={`${typicalBirthYear}-01-01`}
        maximumDate={today}
      />
      <TextField
        multiline
        control={form.control}
        name="medicalNote"
        label={t('form.medicalNote')}
        hint={t('form.medicalNoteHint')}
      />
    </View>
  );
}
