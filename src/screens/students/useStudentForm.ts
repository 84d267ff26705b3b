import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useCentreFormat } from '../../hooks/useCentreFormat';
import { createTextSchema, nameSchema } from '../../utils/fieldSchemas';

export interface StudentFormValues {
  firstName: string;
  lastName: string;
  birthDate: string;
  medicalNote: string;
}

export function useStudentForm(defaultValues: StudentFormValues) {
  const { t } = useTranslation('students');
  const { today } = useCentreFormat();
  const schema = z.object({
    firstName: nameSchema,
    lastName: nameSchema,
    birthDate: z
      .string()
      .min(1, t('form.birthDateRequired'))
      .refine((birthDate) => birthDate <= today, t('form.birthDateInFuture')),
    medicalNote: createTextSchema(1000),
  });
  return useForm<StudentFormValues>({ resolver: zodResolver(schema), defaultValues });
}
