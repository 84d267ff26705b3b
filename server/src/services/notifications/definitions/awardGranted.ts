import { eq } from 'drizzle-orm';
import { awards } from '../../../models/tables/awards.js';
import { students } from '../../../models/tables/students.js';
import type { NotificationDefinition } from '../NotificationDefinition.js';
import { listStudentViewers } from '../recipients.js';

export const awardGranted: NotificationDefinition<{ awardId: string }> = {
  kind: 'awards',
  getEventKey: ({ awardId }) => awardId,
  async createDrafts(db, { awardId }) {
    const [row] = await db
      .select({ award: awards, firstName: students.firstName })
      .from(awards)
      .innerJoin(students, eq(students.id, awards.studentId))
      .where(eq(awards.id, awardId));
    if (!row) {
      return [];
    }
    const viewers = await listStudentViewers(db, [row.award.studentId]);
    return viewers.map(({ membershipId }) => ({
      membershipId,
      title: `${row.firstName} earned an award for ${row.award.kind}`,
      body: row.award.note,
      target: { type: 'award', awardId },
    }));
  },
};
