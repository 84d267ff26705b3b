import type { z } from 'zod';
import type { AccountInput } from '../../models/schemas/accounts.js';
import type { StudentInput } from '../../models/schemas/students.js';
import { isPositiveAmount } from '../../rules/money.js';
import { toNameKey } from './cells.js';
import type { createMemberRowSchema, MemberRow, MembersField } from './membersFormat.js';
import type { TableRow } from './readTable.js';
import { groupRows, type Row, type RowGroup, type RowReader } from './rows.js';

type Reader = RowReader<MembersField>;

export interface StudentEntry {
  /** One row, or several that each list some of the student's levels and classes. */
  rows: RowGroup<MemberRow>;
  input: StudentInput;
}

export interface Family {
  rowNumber: number;
  memberNumber: string;
  holder: AccountInput['holder'];
  students: StudentEntry[];
  balance?: Row<{ amount: string; dueOn?: string }>;
}

const STUDENT_FIELDS = [
  'firstName',
  'lastName',
  'birthDate',
  'medicalNote',
  'levels',
  'classCodes',
] as const;

export function getStudentKey({ firstName = '', lastName = '' }): string {
  return toNameKey(`${firstName} ${lastName}`).slice(0, 100).trim();
}

function readStudents(reader: Reader, rows: MemberRow[]): StudentEntry[] {
  const studentRows = rows.filter((row) => STUDENT_FIELDS.some((field) => row[field]));
  return groupRows(studentRows, getStudentKey).flatMap((group) => {
    const firstName = reader.getRequiredValue([group[0]], 'firstName');
    const lastName = reader.getRequiredValue([group[0]], 'lastName');
    const birthDate = reader.getRequiredValue(group, 'birthDate');
    const medicalNote = reader.getSharedValue(group, 'medicalNote') ?? null;
    return firstName && lastName && birthDate
      ? [{ rows: group, input: { firstName, lastName, birthDate, medicalNote } }]
      : [];
  });
}

/** A balance on two rows could be one total or two parts, so it is refused. */
function readBalance(reader: Reader, rows: MemberRow[]): Family['balance'] {
  const [row, ...otherRows] = rows.filter(({ balance }) => balance && isPositiveAmount(balance));
  if (!row?.balance) {
    return undefined;
  }
  for (const otherRow of otherRows) {
    reader.addError(
      otherRow,
      'balance',
      `Row ${row.rowNumber} already has a balance. Give the family's total on one row`,
    );
  }
  return {
    rowNumber: row.rowNumber,
    amount: row.balance,
    dueOn: reader.getSharedValue(rows, 'balanceDueOn'),
  };
}

function readFamily(reader: Reader, rows: RowGroup<MemberRow>): Family | undefined {
  const [{ rowNumber, memberNumber }] = rows;
  const firstName = reader.getRequiredValue(rows, 'holderFirstName');
  const lastName = reader.getRequiredValue(rows, 'holderLastName');
  const email = reader.getRequiredValue(rows, 'email');
  const phone = reader.getRequiredValue(rows, 'phone');
  const students = readStudents(reader, rows);
  const balance = readBalance(reader, rows);
  if (!firstName || !lastName || !email || !phone) {
    return undefined;
  }
  return {
    rowNumber,
    memberNumber,
    holder: { firstName, lastName, email, phone },
    students,
    balance,
  };
}

/** Groups rows by member number. A family with an invalid cell is reported and left out. */
export function readFamilies(
  reader: Reader,
  schema: ReturnType<typeof createMemberRowSchema>,
  tableRows: TableRow<MembersField>[],
): Family[] {
  return groupRows(tableRows, ({ cells }) => toNameKey(cells.memberNumber ?? '')).flatMap(
    (group) => {
      const [firstRow, ...otherRows] = group.map((row) =>
        reader.parseRow<z.output<typeof schema>>(schema, row),
      );
      if (!firstRow || !otherRows.every((row) => row !== undefined)) {
        return [];
      }
      return readFamily(reader, [firstRow, ...otherRows]) ?? [];
    },
  );
}
