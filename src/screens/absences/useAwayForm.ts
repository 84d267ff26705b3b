import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useCentreFormat } from '../../hooks/useCentreFormat';
import type { MemberParamList } from '../../routes/paramLists';
import { addCalendarDays } from '../../utils/dates';
import { createTextSchema } from '../../utils/fieldSchemas';

const DEFAULT_DAY_COUNT = 7;

/** `period` is undefined while the students or the dates are invalid. */
export function useAwayForm(params: MemberParamList['Away'], allStudentIds: string[]) {
  const { t } = useTranslation('away');
  const { today } = useCentreFormat();
  const dateSchema = z.iso.date(t('chooseDate'));
  const periodSchema = z
    .object({
      studentIds: z.array(z.string()).min(1, t('studentsRequired')),
      from: dateSchema.refine((date) => date >= today, t('fromInPast')),
      to: dateSchema,
    })
    .refine(({ from, to }) => from <= to, { path: ['to'], message: t('toBeforeFrom') });

  const initialDate = params.from < today ? today : params.from;
  const form = useForm({
    mode: 'onChange',
    resolver: zodResolver(periodSchema.safeExtend({ reason: createTextSchema(500) })),
    defaultValues: {
      studentIds: params.studentId ? [params.studentId] : allStudentIds,
      from: initialDate,
      to: addCalendarDays(initialDate, DEFAULT_DAY_COUNT - 1),
      reason: params.reason ?? '',
    },
  });
  const [studentIds, from, to] = useWatch({
    control: form.control,
    name: ['studentIds', 'from', 'to'],
  });

  /** Keeps the last day on or after a newly chosen first day. */
  function adjustLastDate(firstDate: string) {
    const lastDate = firstDate > to ? addCalendarDays(firstDate, DEFAULT_DAY_COUNT - 1) : to;
    form.setValue('to', lastDate, { shouldValidate: true });
  }

  return {
    form,
    from,
    adjustLastDate,
    period: periodSchema.safeParse({ studentIds, from, to }).data,
  };
}
