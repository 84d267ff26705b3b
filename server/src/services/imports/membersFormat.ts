import { subYears } from 'date-fns';
import { z } from 'zod';
import type { Centre } from '../../models/schemas/centres.js';
import { emailSchema, externalIdSchema, phoneSchema } from '../../models/schemas/common.js';
import { studentInputSchema } from '../../models/schemas/students.js';
import { getLocalDate } from '../../rules/calendar.js';
import { toAuthId } from '../auth/users.js';
import { createAmountCell, createListCell, nameCell } from './cells.js';
import { createDateCell, type DateOrder } from './dateCells.js';
import type { TableFormat } from './readTable.js';
import type { Row } from './rows.js';

const HEADERS = {
  memberNumber: 'Member number',
  holderFirstName: 'Holder first name',
  holderLastName: 'Holder last name',
  email: 'Email',
  phone: 'Phone',
  firstName: 'Student first name',
  lastName: 'Student last name',
  birthDate: 'Date of birth',
  medicalNote: 'Medical note',
  levels: 'Levels',
  classCodes: 'Classes',
  balance: 'Opening balance',
  balanceDueOn: 'Balance due date',
};

export type MembersField = keyof typeof HEADERS;

export const MEMBERS_FORMAT: TableFormat<MembersField> = {
  headers: HEADERS,
  requiredFields: ['memberNumber', 'holderFirstName', 'holderLastName', 'email', 'phone'],
};

export function createMemberRowSchema(centre: Centre, dateOrder: DateOrder | undefined, now: Date) {
  const today = getLocalDate(now, centre.timezone);
  return z
    .object({
      memberNumber: externalIdSchema,
      holderFirstName: nameCell,
      holderLastName: nameCell,
      email: emailSchema.transform(toAuthId),
      phone: phoneSchema,
      firstName: nameCell,
      lastName: nameCell,
      // This reference date puts every two-digit year in the past.
      birthDate: createDateCell(dateOrder, subYears(now, 49)).refine(
        (date) => date <= today,
        'The date is in the future',
      ),
      medicalNote: studentInputSchema.shape.medicalNote.transform((note) => note ?? undefined),
      levels: createListCell(/[;|\n]/),
      classCodes: createListCell(/[,;|\n]/),
      balance: createAmountCell(centre.currency),
      balanceDueOn: createDateCell(dateOrder, now),
    })
    .partial()
    .required({ memberNumber: true });
}

export type MemberRow = Row<z.output<ReturnType<typeof createMemberRowSchema>>>;
