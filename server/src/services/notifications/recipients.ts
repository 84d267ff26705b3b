import { and, eq, inArray, isNotNull, or } from 'drizzle-orm';
import type { Database } from '../../models/database.js';
import { memberships } from '../../models/tables/accounts.js';
import { sharedStudents, students } from '../../models/tables/students.js';

/** One row per student and active membership that may see that student. */
export function listStudentViewers(db: Database, studentIds: string[]) {
  return db
    .select({ membershipId: memberships.id, role: memberships.role, studentId: students.id })
    .from(students)
    .innerJoin(memberships, eq(memberships.accountId, students.accountId))
    .leftJoin(
      sharedStudents,
      and(
        eq(sharedStudents.membershipId, memberships.id),
        eq(sharedStudents.studentId, students.id),
      ),
    )
    .where(
      and(
        inArray(students.id, studentIds),
        eq(memberships.status, 'active'),
        or(eq(memberships.role, 'holder'), isNotNull(sharedStudents.studentId)),
      ),
    );
}

/** Empty until an imported holder accepts their invitation. */
export function listAccountHolders(db: Database, accountId: string) {
  return db
    .select({ membershipId: memberships.id })
    .from(memberships)
    .where(
      and(
        eq(memberships.accountId, accountId),
        eq(memberships.role, 'holder'),
        eq(memberships.status, 'active'),
      ),
    );
}
