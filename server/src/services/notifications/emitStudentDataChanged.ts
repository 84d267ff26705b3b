import type { ChangedResource } from '../../models/schemas/socketEvents.js';
import type { Context } from '../context.js';
import { listStudentViewers } from './recipients.js';

/** Makes the open apps that show these students reload `resource`. Call it after the commit. */
export async function emitStudentDataChanged(
  { db, realtime }: Context,
  studentIds: string[],
  resource: ChangedResource,
): Promise<void> {
  const viewers = await listStudentViewers(db, studentIds);
  const membershipIds = new Set(viewers.map((viewer) => viewer.membershipId));
  realtime.emitToMemberships([...membershipIds], 'data:changed', { resource });
}
