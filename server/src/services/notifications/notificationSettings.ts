import { eq } from 'drizzle-orm';
import { createNotFoundError } from '../../models/AppError.js';
import type { NotificationSetting } from '../../models/schemas/notifications.js';
import { notificationKind, notificationSettings } from '../../models/tables/notifications.js';
import type { MemberActor } from '../actors.js';
import type { Context } from '../context.js';
import { POLICY_BY_KIND } from './notificationKinds.js';

function listAvailableSettings({ role }: MemberActor) {
  return notificationKind.enumValues
    .filter((kind) => role === 'holder' || !POLICY_BY_KIND[kind].isHolderOnly)
    .flatMap((kind) => POLICY_BY_KIND[kind].channels.map((channel) => ({ kind, channel })));
}

export async function listNotificationSettings(
  { db }: Context,
  member: MemberActor,
): Promise<NotificationSetting[]> {
  const savedSettings = await db
    .select()
    .from(notificationSettings)
    .where(eq(notificationSettings.membershipId, member.membershipId));
  return listAvailableSettings(member).map(({ kind, channel }) => {
    const saved = savedSettings.find((row) => row.kind === kind && row.channel === channel);
    return { kind, channel, isEnabled: saved?.isEnabled ?? true };
  });
}

export async function updateNotificationSetting(
  { db }: Context,
  member: MemberActor,
  { kind, channel, isEnabled }: NotificationSetting,
): Promise<void> {
  if (!listAvailableSettings(member).some((row) => row.kind === kind && row.channel === channel)) {
    throw createNotFoundError('Notification setting', `${kind}/${channel}`);
  }
  await db
    .insert(notificationSettings)
    .values({ membershipId: member.membershipId, kind, channel, isEnabled })
    .onConflictDoUpdate({
      target: [
        notificationSettings.membershipId,
        notificationSettings.kind,
        notificationSettings.channel,
      ],
      set: { isEnabled },
    });
}
