import { randomUUID } from 'node:crypto';
import type { StaffAnnouncement } from '../../src/models/schemas/announcements.js';
import type { ApiClient } from '../createApiClient.js';
import { findByName } from './findByName.js';
import { listAllPages } from './lookups.js';

async function findAudienceId(staff: ApiClient, collection: 'programs' | 'classes', name: string) {
  const items = await listAllPages<{ id: string; externalId: string; name?: string }>(
    staff,
    `/${collection}`,
  );
  const itemName = collection === 'programs' ? 'program' : 'class';
  return findByName(itemName, items, (item) => item.name ?? item.externalId, name).id;
}

export async function publishAnnouncement(
  staff: ApiClient,
  title: string,
  body: string,
  audience: { program?: string; class?: string },
) {
  await staff.put(`/announcements/${randomUUID()}`, {
    title,
    body,
    programId: audience.program && (await findAudienceId(staff, 'programs', audience.program)),
    classId: audience.class && (await findAudienceId(staff, 'classes', audience.class)),
  });
  return `Published "${title}".`;
}

export async function listAnnouncements(staff: ApiClient) {
  const announcements = await listAllPages<StaffAnnouncement>(staff, '/announcements');
  const lines = announcements.map(
    ({ publishedAt, title, withdrawnAt }) =>
      `${publishedAt} ${title}${withdrawnAt ? ' (withdrawn)' : ''}`,
  );
  return lines.sort().join('\n') || 'No announcements.';
}

export async function withdrawAnnouncement(staff: ApiClient, title: string) {
  const announcements = await listAllPages<StaffAnnouncement>(staff, '/announcements');
  const current = announcements.filter(({ withdrawnAt }) => !withdrawnAt);
  const announcement = findByName('announcement', current, (item) => item.title, title);
  await staff.delete(`/announcements/${encodeURIComponent(announcement.externalId)}`);
  return `Withdrew "${announcement.title}".`;
}
