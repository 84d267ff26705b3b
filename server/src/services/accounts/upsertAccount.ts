import { and, eq, sql } from 'drizzle-orm';
import { AppError } from '../../models/AppError.js';
import { getOnlyRow, type Transaction } from '../../models/database.js';
import type { AccountInput, StaffAccount } from '../../models/schemas/accounts.js';
import type { Centre } from '../../models/schemas/centres.js';
import { accounts, memberships } from '../../models/tables/accounts.js';
import { invitees } from '../../models/tables/invitations.js';
import { students } from '../../models/tables/students.js';
import { chooseColorIndex, MAX_STUDENTS_PER_ACCOUNT } from '../../rules/students.js';
import { toAuthId } from '../auth/users.js';
import type { Context } from '../context.js';
import { createInvitedMembership, endInvitations } from '../invitations/invitationLifecycle.js';
import { assertBirthDateNotInFuture } from '../students/assertBirthDateNotInFuture.js';
import { getAccount, listAccountIdsByHolderEmail } from './listAccounts.js';
import { mergeStudentInputs, type StudentValues, toStudentValues } from './mergeStudentInputs.js';

type Account = typeof accounts.$inferSelect;

/** The update on conflict changes nothing, but it locks the row and returns it. */
async function insertOrLockAccount(
  tx: Transaction,
  centreId: string,
  externalId: string,
  now: Date,
): Promise<Account> {
  const account = getOnlyRow(
    await tx
      .insert(accounts)
      .values({ centreId, externalId, createdAt: now })
      .onConflictDoUpdate({
        target: [accounts.centreId, accounts.externalId],
        set: { createdAt: sql`${accounts.createdAt}` },
      })
      .returning(),
  );
  if (account.erasedAt) {
    throw new AppError(
      'account_erased',
      `Account "${externalId}" was erased at its holder's request`,
    );
  }
  return account;
}

async function saveInvitedHolder(
  tx: Transaction,
  centre: Centre,
  account: Account,
  holder: AccountInput['holder'],
  now: Date,
): Promise<void> {
  const otherAccountId = (await listAccountIdsByHolderEmail(tx, centre, holder.email)).find(
    (id) => id !== account.id,
  );
  if (otherAccountId) {
    throw new AppError(
      'account_conflict',
      `The holder's email already belongs to account ${otherAccountId}`,
    );
  }

  const [invitee] = await tx
    .select({ membershipId: invitees.membershipId, email: invitees.email })
    .from(invitees)
    .innerJoin(memberships, eq(memberships.id, invitees.membershipId))
    .where(and(eq(memberships.accountId, account.id), eq(memberships.role, 'holder')));
  if (!invitee) {
    await createInvitedMembership(
      tx,
      { centreId: centre.id, accountId: account.id, role: 'holder', createdAt: now },
      holder,
    );
    return;
  }
  if (toAuthId(invitee.email) !== toAuthId(holder.email)) {
    await endInvitations(tx, [invitee.membershipId], 'revoked');
  }
  await tx.update(invitees).set(holder).where(eq(invitees.membershipId, invitee.membershipId));
}

async function saveStudents(
  tx: Transaction,
  accountId: string,
  inputs: StudentValues[],
  now: Date,
) {
  if (inputs.length === 0) {
    return [];
  }
  const existingStudents = await tx
    .select()
    .from(students)
    .where(eq(students.accountId, accountId));
  const colorIndexes = existingStudents.map((student) => student.colorIndex);
  const values = inputs.map((input) => {
    const existingStudent = existingStudents.find(
      ({ externalId }) => externalId === input.externalId,
    );
    const colorIndex = existingStudent?.colorIndex ?? chooseColorIndex(colorIndexes);
    if (!existingStudent) {
      colorIndexes.push(colorIndex);
    }
    return { ...input, accountId, colorIndex, createdAt: now };
  });
  if (colorIndexes.length > MAX_STUDENTS_PER_ACCOUNT) {
    throw new AppError(
      'student_limit_reached',
      `An account holds at most ${MAX_STUDENTS_PER_ACCOUNT} students`,
    );
  }

  return tx
    .insert(students)
    .values(values)
    .onConflictDoUpdate({
      target: [students.accountId, students.externalId],
      set: {
        firstName: sql`excluded.first_name`,
        lastName: sql`excluded.last_name`,
        birthDate: sql`excluded.birth_date`,
        medicalNote: sql`excluded.medical_note`,
        staffFieldHashes: sql`excluded.staff_field_hashes`,
      },
    })
    .returning({ id: students.id, externalId: students.externalId });
}

/** Saves the holder and every field of each student, without a savepoint. Takes the account lock. */
export async function saveAccount(
  tx: Transaction,
  centre: Centre,
  externalId: string,
  input: AccountInput,
  now: Date,
) {
  const account = await insertOrLockAccount(tx, centre.id, externalId, now);
  if (!account.holderUserId) {
    await saveInvitedHolder(tx, centre, account, input.holder, now);
  }
  const values = input.students.map(toStudentValues);
  return { id: account.id, students: await saveStudents(tx, account.id, values, now) };
}

export async function upsertAccount(
  { db, clock }: Context,
  centre: Centre,
  externalId: string,
  input: AccountInput,
): Promise<StaffAccount> {
  const now = clock.now();
  input.students.forEach(({ birthDate }) =>
    assertBirthDateNotInFuture(birthDate, now, centre.timezone),
  );
  return db.transaction(async (tx) => {
    const { id } = await saveAccount(tx, centre, externalId, { ...input, students: [] }, now);
    await saveStudents(tx, id, await mergeStudentInputs(tx, id, input.students), now);
    return getAccount(tx, centre, id, now);
  });
}
