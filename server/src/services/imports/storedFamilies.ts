import { and, eq, getTableColumns, inArray, isNull } from 'drizzle-orm';
import type { Transaction } from '../../models/database.js';
import type { Centre } from '../../models/schemas/centres.js';
import { enrolments } from '../../models/tables/enrolments.js';
import { importedValues } from '../../models/tables/imports.js';
import { levels } from '../../models/tables/pathways.js';
import { studentLevels } from '../../models/tables/progress.js';
import { students } from '../../models/tables/students.js';
import { findAccounts } from '../accounts/listAccounts.js';
import { toNameKey } from './cells.js';
import { groupRows } from './rows.js';

function indexRows<Item>(rows: Item[], getKey: (row: Item) => string): Map<string, Item[]> {
  return new Map(groupRows(rows, getKey).map((group) => [getKey(group[0]), group]));
}

function listCurrentLevels(tx: Transaction, accountIds: string[]) {
  return tx
    .select({ ...getTableColumns(levels), studentId: studentLevels.studentId })
    .from(studentLevels)
    .innerJoin(levels, eq(levels.id, studentLevels.currentLevelId))
    .innerJoin(students, eq(students.id, studentLevels.studentId))
    .where(inArray(students.accountId, accountIds));
}

/** Active and cancelled ones, without reservations that are pending or were never paid. */
function listUpfrontEnrolments(tx: Transaction, accountIds: string[]) {
  const { studentId, classId, status, type, reservedUntil } = enrolments;
  return tx
    .select({ studentId, classId, status })
    .from(enrolments)
    .innerJoin(students, eq(students.id, studentId))
    .where(
      and(inArray(students.accountId, accountIds), eq(type, 'upfront'), isNull(reservedUntil)),
    );
}

/** Reads what the file is compared with, in a fixed number of statements. Needs the account locks. */
export async function loadStoredFamilies(
  tx: Transaction,
  centre: Centre,
  accountIds: string[],
  now: Date,
) {
  const accounts = await findAccounts(tx, centre, accountIds, now);
  const levelRows = await listCurrentLevels(tx, accountIds);
  const enrolmentRows = await listUpfrontEnrolments(tx, accountIds);
  const valueRows = await tx
    .select()
    .from(importedValues)
    .where(inArray(importedValues.accountId, accountIds));
  return {
    accountsByKey: new Map(
      accounts.map((account) => [toNameKey(account.externalId ?? ''), account]),
    ),
    levelsByStudentId: indexRows(levelRows, (row) => row.studentId),
    enrolmentsByStudentId: indexRows(enrolmentRows, (row) => row.studentId),
    valuesByAccountId: indexRows(valueRows, (row) => row.accountId),
  };
}

export type StoredFamilies = Awaited<ReturnType<typeof loadStoredFamilies>>;
