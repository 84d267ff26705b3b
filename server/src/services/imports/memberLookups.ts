import { and, eq, inArray, isNotNull, sql } from 'drizzle-orm';
import type { Transaction } from '../../models/database.js';
import type { Centre } from '../../models/schemas/centres.js';
import { accounts } from '../../models/tables/accounts.js';
import { levels, programs } from '../../models/tables/pathways.js';
import { classOfferings } from '../../models/tables/timetable.js';
import { findClassDetails } from '../booking/classQueries.js';
import { lockClasses } from '../capacity/locks.js';
import type { Level } from '../progress/studentLevels.js';
import { toNameKey } from './cells.js';
import type { ImportHistory } from './importHistory.js';
import type { ImportReport } from './ImportReport.js';
import type { MembersField } from './membersFormat.js';
import type { NewStudentLessons } from './newStudentLessons.js';
import type { Family } from './readFamilies.js';
import type { RowReader } from './rows.js';
import type { StoredFamilies } from './storedFamilies.js';

export function toLevelKey(text: string): string {
  return toNameKey(text).replace(/ ?: ?/g, ':');
}

async function lockNamedAccounts(tx: Transaction, centre: Centre, families: Family[]) {
  const memberKeys = new Set(families.map(({ memberNumber }) => toNameKey(memberNumber)));
  const centreRows = await tx
    .select({ id: accounts.id, externalId: sql<string>`${accounts.externalId}` })
    .from(accounts)
    .where(and(eq(accounts.centreId, centre.id), isNotNull(accounts.externalId)));
  const rows = centreRows.filter(({ externalId }) => memberKeys.has(toNameKey(externalId)));
  await tx
    .select({ id: accounts.id })
    .from(accounts)
    .where(
      inArray(
        accounts.id,
        rows.map(({ id }) => id),
      ),
    )
    .orderBy(accounts.id)
    .for('no key update');
  return rows.map(({ id }) => id);
}

async function lockNamedClasses(tx: Transaction, centre: Centre, families: Family[]) {
  const memberRows = families.flatMap(({ students }) => students.flatMap(({ rows }) => rows));
  const codeKeys = new Set(memberRows.flatMap(({ classCodes = [] }) => classCodes.map(toNameKey)));
  const centreClasses = await findClassDetails(tx, eq(classOfferings.centreId, centre.id));
  const classes = centreClasses.filter(({ classOffering }) =>
    codeKeys.has(toNameKey(classOffering.externalId)),
  );
  await lockClasses(
    tx,
    classes.map(({ classOffering }) => classOffering.id),
  );
  return new Map(classes.map((details) => [toNameKey(details.classOffering.externalId), details]));
}

/** Indexes each level under its name, which several pathways may share, and "Program: Level". */
async function indexLevels(tx: Transaction, centre: Centre) {
  const rows = await tx
    .select({ level: levels, programName: programs.name })
    .from(levels)
    .innerJoin(programs, eq(programs.pathwayId, levels.pathwayId))
    .where(eq(programs.centreId, centre.id));
  const levelsByKey = new Map<string, Level[]>();
  for (const { level, programName } of rows) {
    for (const key of [level.name, `${programName}:${level.name}`].map(toLevelKey)) {
      const otherLevels = levelsByKey.get(key)?.filter(({ id }) => id !== level.id) ?? [];
      levelsByKey.set(key, [...otherLevels, level]);
    }
  }
  return levelsByKey;
}

/**
 * Locks every stored account of the file before any class, as `capacity/locks.ts` requires. Accounts
 * that the import inserts later are invisible to other transactions, so none can wait for them.
 */
export async function lockAndLoadLookups(tx: Transaction, centre: Centre, families: Family[]) {
  const accountIds = await lockNamedAccounts(tx, centre, families);
  const classesByCode = await lockNamedClasses(tx, centre, families);
  return { accountIds, classesByCode, levelsByKey: await indexLevels(tx, centre) };
}

/** What each step of a members import receives. */
export interface MembersImport extends Awaited<ReturnType<typeof lockAndLoadLookups>> {
  tx: Transaction;
  centre: Centre;
  /** Read after the locks. */
  now: Date;
  report: ImportReport;
  reader: RowReader<MembersField>;
  stored: StoredFamilies;
  /** Whether the file replaces changes that were made since an earlier import. */
  isOverwrite: boolean;
  newLessons: NewStudentLessons;
}

export type FamilyImport = MembersImport & { history: ImportHistory };
