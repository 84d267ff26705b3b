import { and, eq } from 'drizzle-orm';
import { centres } from '../../../models/tables/centres.js';
import { programs } from '../../../models/tables/pathways.js';
import { assessmentRequests } from '../../../models/tables/progress.js';
import { students } from '../../../models/tables/students.js';
import type { NotificationDefinition } from '../NotificationDefinition.js';
import { listStudentViewers } from '../recipients.js';
import { formatStart } from './sessionChanged.js';

/** For the first time and venue of an assessment, and for each change to them. */
export const assessmentScheduled: NotificationDefinition<{ assessmentId: string }> = {
  kind: 'sessions',
  async createDrafts(db, { assessmentId }) {
    const [row] = await db
      .select({
        request: assessmentRequests,
        firstName: students.firstName,
        programName: programs.name,
        timezone: centres.timezone,
      })
      .from(assessmentRequests)
      .innerJoin(students, eq(students.id, assessmentRequests.studentId))
      .innerJoin(programs, eq(programs.id, assessmentRequests.programId))
      .innerJoin(centres, eq(centres.id, programs.centreId))
      .where(
        and(eq(assessmentRequests.id, assessmentId), eq(assessmentRequests.status, 'scheduled')),
      );
    if (!row?.request.scheduledAt) {
      return [];
    }
    const { studentId, scheduledAt, venue } = row.request;
    const viewers = await listStudentViewers(db, [studentId]);
    return viewers.map(({ membershipId }) => ({
      membershipId,
      title: `${row.programName} assessment booked for ${row.firstName}`,
      body: `It is on ${formatStart(scheduledAt, row.timezone)}, in ${venue}.`,
      target: { type: 'progress', studentId },
    }));
  },
};
