import { eq } from 'drizzle-orm';
import { getOnlyRow } from '../../models/database.js';
import type { InvitationPreview } from '../../models/schemas/invitations.js';
import { accounts } from '../../models/tables/accounts.js';
import { centres } from '../../models/tables/centres.js';
import { students } from '../../models/tables/students.js';
import { users } from '../../models/tables/users.js';
import { findUserByEmail, type User } from '../auth/users.js';
import type { Context } from '../context.js';
import { isStudentVisibleTo } from '../students/studentAccess.js';
import { getPendingInvitation } from './getPendingInvitation.js';

function getAcceptanceMethod(user: User | undefined): InvitationPreview['acceptanceMethod'] {
  if (!user) {
    return 'register';
  }
  return user.emailConfirmedAt ? 'sign_in' : 'set_password';
}

export async function previewInvitation(
  { db, clock }: Context,
  token: string,
): Promise<InvitationPreview> {
  const { membership, invitee } = await getPendingInvitation(db, token, clock.now());
  const { centre, holderFirstName } = getOnlyRow(
    await db
      .select({ centre: centres, holderFirstName: users.firstName })
      .from(accounts)
      .innerJoin(centres, eq(centres.id, accounts.centreId))
      .leftJoin(users, eq(users.id, accounts.holderUserId))
      .where(eq(accounts.id, membership.accountId)),
  );
  const visibleStudents = await db
    .select({ firstName: students.firstName })
    .from(students)
    .where(isStudentVisibleTo({ ...membership, membershipId: membership.id }))
    .orderBy(students.createdAt, students.colorIndex);
  const user = await findUserByEmail(db, invitee.email);

  return {
    role: membership.role,
    centre,
    holderFirstName,
    studentNames: visibleStudents.map((student) => student.firstName),
    invitee: user ?? invitee,
    acceptanceMethod: getAcceptanceMethod(user),
  };
}
