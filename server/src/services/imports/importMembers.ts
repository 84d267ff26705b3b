import type { StaffAccount } from '../../models/schemas/accounts.js';
import type { Centre } from '../../models/schemas/centres.js';
import { accounts, memberships } from '../../models/tables/accounts.js';
import { invoices } from '../../models/tables/billing.js';
import { attendances, enrolments } from '../../models/tables/enrolments.js';
import { invitations, invitees } from '../../models/tables/invitations.js';
import { studentLevels } from '../../models/tables/progress.js';
import { students } from '../../models/tables/students.js';
import { classOfferings, sessions } from '../../models/tables/timetable.js';
import { sendHolderInvitation } from '../accounts/inviteHolder.js';
import { getAccount } from '../accounts/listAccounts.js';
import type { DataContext, LinkContext } from '../context.js';
import { toNameKey } from './cells.js';
import { importAccount } from './importAccount.js';
import { importLessons } from './importLessons.js';
import { importOpeningBalance } from './importOpeningBalance.js';
import type { ImportReport } from './ImportReport.js';
import { lockAndLoadLookups, type MembersImport } from './memberLookups.js';
import { createMemberRowSchema, MEMBERS_FORMAT } from './membersFormat.js';
import { type Family, readFamilies } from './readFamilies.js';
import { readTable } from './readTable.js';
import { createRowReader } from './rows.js';
import { type ImportOptions, runImport, writeItems } from './runImport.js';

const QUERIED_TABLES = [
  accounts,
  memberships,
  invitees,
  invitations,
  students,
  studentLevels,
  enrolments,
  attendances,
  invoices,
  classOfferings,
  sessions,
];

export interface MembersImportOptions extends ImportOptions {
  /** Holders whose account has one of `statuses` are invited. Without it, none is. */
  invitations?: { config: LinkContext['config']; statuses: StaffAccount['status'][] };
}

/** Returns the account's id, or undefined when the family was skipped or refused. */
async function importFamily(step: MembersImport, family: Family): Promise<string | undefined> {
  const storedId = step.accountIdsByKey.get(toNameKey(family.memberNumber));
  const stored = storedId ? await getAccount(step.tx, step.centre, storedId, step.now) : undefined;
  if (stored?.status === 'erased') {
    step.report.warnings.push({
      rowNumber: family.rowNumber,
      column: MEMBERS_FORMAT.headers.memberNumber,
      message: `Skipped: account ${family.memberNumber} was erased at its holder's request. Delete the family from the file too`,
    });
    return undefined;
  }

  const account = await importAccount(step, family, stored);
  for (const student of account?.students ?? []) {
    await importLessons(step, student);
  }
  if (account && family.balance) {
    await importOpeningBalance(step, account.id, family.balance);
  }
  return account?.id;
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
  const families = readFamilies(
    reader,
    schema,
    readTable(content, options.encoding, MEMBERS_FORMAT, report),
  );

  await runImport(context, centre, options, report, async (tx) => {
    const lookups = await lockAndLoadLookups(tx, centre, families);
    const step = { ...lookups, tx, centre, now: context.clock.now(), report, reader };
    await writeItems(tx, families, QUERIED_TABLES, options, async (family) => {
      const accountId = await importFamily(step, family);
      if (accountId && options.invitations) {
        const { config, statuses } = options.invitations;
        const { status } = await getAccount(tx, centre, accountId, step.now);
        if (statuses.includes(status)) {
          await sendHolderInvitation({ ...context, config }, tx, centre, accountId);
          report.changes.push({
            rowNumber: family.rowNumber,
            kind: 'Invitations queued',
            subject: family.holder.email,
          });
        }
      }
    });
  });
  return report;
}
