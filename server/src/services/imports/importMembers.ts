import type { StaffAccount } from '../../models/schemas/accounts.js';
import type { Centre } from '../../models/schemas/centres.js';
import { accounts, memberships } from '../../models/tables/accounts.js';
import { invoices } from '../../models/tables/billing.js';
import { attendances, enrolments } from '../../models/tables/enrolments.js';
import { invitations, invitees } from '../../models/tables/invitations.js';
import { students } from '../../models/tables/students.js';
import { classOfferings, sessions } from '../../models/tables/timetable.js';
import { sendHolderInvitation } from '../accounts/inviteHolder.js';
import { getAccount } from '../accounts/listAccounts.js';
import type { DataContext, LinkContext } from '../context.js';
import { toNameKey } from './cells.js';
import { importAccount } from './importAccount.js';
import { createHistory, type ImportHistory, saveHistories } from './importHistory.js';
import { importLessons } from './importLessons.js';
import { importOpeningBalance } from './importOpeningBalance.js';
import type { ImportReport } from './ImportReport.js';
import { type FamilyImport, lockAndLoadLookups, type MembersImport } from './memberLookups.js';
import { createMemberRowSchema, MEMBERS_FORMAT } from './membersFormat.js';
import { enrolNewStudents, insertNewStudentLevels } from './newStudentLessons.js';
import { type Family, readFamilies } from './readFamilies.js';
import { readTable } from './readTable.js';
import { createRowReader, groupRows } from './rows.js';
import { type ImportOptions, runImport, writeItems } from './runImport.js';
import { loadStoredFamilies } from './storedFamilies.js';

const CLASS_TABLES = [enrolments, attendances, classOfferings, sessions];
const FAMILY_TABLES = [
  accounts,
  memberships,
  invitees,
  invitations,
  students,
  invoices,
  ...CLASS_TABLES,
];

export interface MembersImportOptions extends ImportOptions {
  /** Holders whose account has one of `statuses` are invited. Without it, none is. */
  invitations?: { config: LinkContext['config']; statuses: StaffAccount['status'][] };
  /** Also applies values that an earlier import applied, and so undoes later changes to them. */
  isOverwrite?: boolean;
}

/** Returns undefined when the family was skipped or refused. */
async function importFamily(step: MembersImport, family: Family) {
  const stored = step.stored.accountsByKey.get(toNameKey(family.memberNumber));
  if (stored?.status === 'erased') {
    step.report.warnings.push({
      rowNumber: family.rowNumber,
      column: MEMBERS_FORMAT.headers.memberNumber,
      message: `Skipped: account ${family.memberNumber} was erased at its holder's request. Delete the family from the file too`,
    });
    return undefined;
  }

  const earlierValues =
    stored && !step.isOverwrite ? step.stored.valuesByAccountId.get(stored.id) : undefined;
  const history = createHistory(earlierValues);
  const familyStep: FamilyImport = { ...step, history };
  const account = await importAccount(familyStep, family, stored);
  for (const student of account?.students ?? []) {
    await importLessons(familyStep, student);
  }
  if (account && family.balance) {
    await importOpeningBalance(familyStep, account.id, family.balance);
  }
  return account && { accountId: account.id, history };
}

async function inviteFamily(
  context: DataContext,
  { tx, centre, now, report }: MembersImport,
  { rowNumber, holder, accountId }: Family & { accountId: string },
  { config, statuses }: NonNullable<MembersImportOptions['invitations']>,
): Promise<void> {
  const account = await getAccount(tx, centre, accountId, now);
  if (statuses.includes(account.status)) {
    await sendHolderInvitation({ ...context, config }, tx, centre, accountId);
    const subject = (account.holder ?? holder).email;
    report.changes.push({ rowNumber, kind: 'Invitations queued', subject });
  }
}

/** Adds and updates accounts, students, levels, enrolments and opening balances. Deletes nothing. */
export async function importMembers(
  context: DataContext,
  centre: Centre,
  content: Buffer,
  options: MembersImportOptions,
): Promise<ImportReport> {
  const report: ImportReport = { changes: [], warnings: [], errors: [] };
  const reader = createRowReader(MEMBERS_FORMAT.headers, report);
  const schema = createMemberRowSchema(centre, options.dateOrder, context.clock.now());
  const table = readTable(content, options.encoding, MEMBERS_FORMAT, report);
  const families = readFamilies(reader, schema, table.rows);

  await runImport(context, centre, options, report, async (tx) => {
    const lookups = await lockAndLoadLookups(tx, centre, families);
    const now = context.clock.now();
    const step: MembersImport = {
      ...lookups,
      tx,
      centre,
      now,
      stored: await loadStoredFamilies(tx, centre, lookups.accountIds, now),
      report,
      reader,
      isOverwrite: options.isOverwrite ?? false,
      newLessons: { levels: [], enrolments: [], bookedSessionsByStudentId: new Map() },
    };
    const historiesByAccountId = new Map<string, ImportHistory>();
    await writeItems(tx, families, FAMILY_TABLES, options, 'families', async (family) => {
      const imported = await importFamily(step, family);
      if (imported) {
        historiesByAccountId.set(imported.accountId, imported.history);
      }
      if (imported && options.invitations) {
        await inviteFamily(context, step, { ...family, ...imported }, options.invitations);
      }
    });
    await saveHistories(tx, historiesByAccountId);
    await insertNewStudentLevels(step);
    const classGroups = groupRows(step.newLessons.enrolments, (entry) => entry.classOffering.id);
    await writeItems(tx, classGroups, CLASS_TABLES, options, 'classes', (group) =>
      enrolNewStudents(step, group),
    );
  });
  return report;
}
