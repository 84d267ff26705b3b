import type { assessmentRequests } from '../../models/tables/progress.js';

export function toAssessment(request: typeof assessmentRequests.$inferSelect) {
  return {
    ...request,
    scheduledAt: request.scheduledAt?.toISOString() ?? null,
    createdAt: request.createdAt.toISOString(),
  };
}
