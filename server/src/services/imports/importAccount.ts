import type { AppError } from '../../models/AppError.js';
import type { StaffAccount } from '../../models/schemas/accounts.js';
import { saveAccount } from '../accounts/upsertAccount.js';
import { toAuthId } from '../auth/users.js';
import { mergeFields, recordValue, warnOfKeptChange } from './importHistory.js';
import { listChangedFields, recordUpsert } from './ImportReport.js';
import type { FamilyImport, MembersImport } from './memberLookups.js';
import { MEMBERS_FORMAT } from './membersFormat.js';
import { type Family, getStudentKey, type StudentEntry } from './readFamilies.js';
import { catchRefusal } from './runImport.js';

/** Returns the stored student that `entry` names, and the input to save when there is a change. */
function planStudent(
  { report, history }: FamilyImport,
  entry: StudentEntry,
  account: StaffAccount | undefined,
) {
  const [{ rowNumber }] = entry.rows;
  const key = getStudentKey(entry.input);
  const name = `${entry.input.firstName} ${entry.input.lastName}`;
  const subject = `${name}, born ${entry.input.birthDate}`;
  const storedStudents = account?.students ?? [];
  const stored =
    storedStudents.find(({ externalId }) => externalId === key) ??
    storedStudents.find((student) => getStudentKey(student) === key);
  if (!recordValue(history, 'student', key) && !stored) {
    warnOfKeptChange(report, rowNumber, `${name} was deleted or renamed after an earlier import`);
    return { entry };
  }
  const medicalNote = entry.input.medicalNote ?? stored?.medicalNote ?? null;
  const listed = { ...entry.input, medicalNote };
  const { merged, staleFields } = mergeFields(history, key, listed, stored);
  const isActive = account?.status === 'active';
  if (staleFields.length > 0 && !isActive) {
    warnOfKeptChange(
      report,
      rowNumber,
      `${name}'s ${staleFields.join(', ')} changed after an earlier import`,
    );
  }
  const changedFields = stored && listChangedFields(stored, isActive ? listed : merged);
  if (changedFields?.length === 0) {
    return { entry, stored };
  }
  // A spreadsheet must not replace a medical note that the parent has since corrected.
  if (changedFields && isActive) {
    report.warnings.push({
      rowNumber,
      message: `The family manages this student in the app. Not updated: ${changedFields.join(', ')}`,
    });
    return { entry, stored };
  }

  const similarStudent = storedStudents.find(
    ({ birthDate }) => birthDate === entry.input.birthDate,
  );
  if (!stored && similarStudent) {
    report.warnings.push({
      rowNumber,
      message: `Treated as a new student, though ${similarStudent.firstName} ${similarStudent.lastName} has the same date of birth`,
    });
  }
  recordUpsert(report, { rowNumber, kind: 'Students', subject }, changedFields);
  return { entry, stored, input: { ...merged, externalId: stored?.externalId ?? key } };
}

/** `changedFields` is undefined for a new account. */
function planHolder(
  { report, history }: FamilyImport,
  family: Family,
  account: StaffAccount | undefined,
) {
  if (account?.status === 'active') {
    return { holder: family.holder, changedFields: [] };
  }
  const stored = account?.holder
    ? { ...account.holder, email: toAuthId(account.holder.email) }
    : undefined;
  const { merged, staleFields } = mergeFields(history, 'holder', family.holder, stored);
  if (staleFields.length > 0) {
    warnOfKeptChange(
      report,
      family.rowNumber,
      `the holder's ${staleFields.join(', ')} changed after an earlier import`,
    );
  }
  return { holder: merged, changedFields: stored && listChangedFields(stored, merged) };
}

/** The holder may have changed their email, or the member number may be another family's. */
function warnOfOtherEmail(
  { report }: MembersImport,
  family: Family,
  { status, holder }: StaffAccount,
): void {
  if (status === 'active' && holder && toAuthId(holder.email) !== family.holder.email) {
    report.warnings.push({
      rowNumber: family.rowNumber,
      column: MEMBERS_FORMAT.headers.email,
      message: `Not updated: ${family.memberNumber} signs in as ${holder.email}. Check that this is the same family`,
    });
  }
}

function reportRefusal(
  { reader }: MembersImport,
  family: Family,
  { code, message }: AppError,
): void {
  if (code === 'account_conflict') {
    reader.addError(
      family,
      'email',
      `${family.holder.email} already holds another account at this centre, from the app or under another member number. Correct the email or remove this family's rows`,
    );
  } else {
    reader.addError(family, 'memberNumber', message);
  }
}

/** Saves the holder and the students if any differ. Returns their ids, or undefined after an error. */
export async function importAccount(
  step: FamilyImport,
  family: Family,
  stored: StaffAccount | undefined,
) {
  const { tx, centre, now, report } = step;
  const { rowNumber, memberNumber } = family;
  if (stored) {
    warnOfOtherEmail(step, family, stored);
  }
  const { holder, changedFields } = planHolder(step, family, stored);
  const hasHolderChange = changedFields?.length !== 0;
  if (hasHolderChange) {
    recordUpsert(
      report,
      {
        rowNumber,
        kind: 'Accounts',
        subject: `${memberNumber}, ${holder.firstName} ${holder.lastName}`,
      },
      changedFields,
    );
  }
  const plans = family.students.map((entry) => planStudent(step, entry, stored));
  const students = plans.flatMap(({ input }) => input ?? []);

  const account =
    hasHolderChange || students.length > 0
      ? await catchRefusal(
          saveAccount(tx, centre, stored?.externalId ?? memberNumber, { holder, students }, now),
          (error) => reportRefusal(step, family, error),
        )
      : stored;
  return (
    account && {
      id: account.id,
      students: plans.flatMap((plan) => {
        const student =
          plan.stored ??
          account.students.find(({ externalId }) => externalId === plan.input?.externalId);
        return student
          ? [{ ...plan.entry, id: student.id, accountId: account.id, isNew: !plan.stored }]
          : [];
      }),
    }
  );
}

export type ImportedStudent = StudentEntry & { id: string; accountId: string; isNew: boolean };
