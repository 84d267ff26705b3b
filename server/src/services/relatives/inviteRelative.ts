import { subDays } from 'date-fns';
import { and, count, eq, gt } from 'drizzle-orm';
import { createRelativeInvitationEmail } from '../../emails/invitationEmails.js';
import { AppError } from '../../models/AppError.js';
import { getOnlyRow, type Transaction } from '../../models/database.js';
import type { NewRelative, Relative } from '../../models/schemas/relatives.js';
import { memberships } from '../../models/tables/accounts.js';
import { invitations } from '../../models/tables/invitations.js';
import type { MemberActor } from '../actors.js';
import { getUser, toAuthId } from '../auth/users.js';
import { lockAccount } from '../capacity/locks.js';
import type { Context } from '../context.js';
import {
  createInvitedMembership,
  issueInvitationLink,
} from '../invitations/invitationLifecycle.js';
import { enqueueJob } from '../jobs/enqueueJob.js';
import { getRelative, listRelatives } from './listRelatives.js';
import { replaceSharedStudents } from './shareStudents.js';

const MAX_RELATIVES_PER_ACCOUNT = 10;
const MAX_INVITATIONS_PER_DAY = 20;

async function assertCanInvite(
  tx: Transaction,
  holder: MemberActor,
  email: string,
  now: Date,
): Promise<void> {
  const relatives = await listRelatives(tx, holder.accountId, now);
  const people = [await getUser(tx, holder.userId), ...relatives];
  if (people.some((person) => toAuthId(person.email) === toAuthId(email))) {
    throw new AppError(
      'relative_already_added',
      'The email belongs to the holder or to a relative',
    );
  }
  if (relatives.length >= MAX_RELATIVES_PER_ACCOUNT) {
    throw new AppError(
      'relative_limit_reached',
      `An account has at most ${MAX_RELATIVES_PER_ACCOUNT} relatives`,
    );
  }
}

async function assertBelowDailyLimit(tx: Transaction, accountId: string, now: Date): Promise<void> {
  const { sentCount } = getOnlyRow(
    await tx
      .select({ sentCount: count() })
      .from(invitations)
      .innerJoin(memberships, eq(memberships.id, invitations.membershipId))
      .where(and(eq(memberships.accountId, accountId), gt(invitations.createdAt, subDays(now, 1)))),
  );
  if (sentCount >= MAX_INVITATIONS_PER_DAY) {
    throw new AppError(
      'invitation_limit_reached',
      `An account sends at most ${MAX_INVITATIONS_PER_DAY} invitations in 24 hours`,
    );
  }
}

async function sendInvitation(
  context: Context,
  tx: Transaction,
  holder: MemberActor,
  relativeId: string,
  email: string,
): Promise<Relative> {
  const now = context.clock.now();
  await assertBelowDailyLimit(tx, holder.accountId, now);
  const url = await issueInvitationLink(context, tx, relativeId);
  const { firstName } = await getUser(tx, holder.userId);
  await enqueueJob(
    tx,
    'send_email',
    createRelativeInvitationEmail(email, url, firstName, holder.centre.name),
  );
  return getRelative(tx, holder.accountId, relativeId, now);
}

export function inviteRelative(
  context: Context,
  holder: MemberActor,
  { email, studentIds }: NewRelative,
): Promise<Relative> {
  const { accountId, centre } = holder;
  const now = context.clock.now();
  return context.db.transaction(async (tx) => {
    await lockAccount(tx, accountId);
    await assertCanInvite(tx, holder, email, now);
    const relativeId = await createInvitedMembership(
      tx,
      { centreId: centre.id, accountId, role: 'relative', createdAt: now },
      { email },
    );
    await replaceSharedStudents(tx, accountId, relativeId, studentIds);
    return sendInvitation(context, tx, holder, relativeId, email);
  });
}

export function resendInvitation(
  context: Context,
  holder: MemberActor,
  relativeId: string,
): Promise<Relative> {
  return context.db.transaction(async (tx) => {
    await lockAccount(tx, holder.accountId);
    const relative = await getRelative(tx, holder.accountId, relativeId, context.clock.now());
    if (relative.status === 'active') {
      throw new AppError(
        'membership_already_active',
        `Relative ${relativeId} has already accepted`,
      );
    }
    return sendInvitation(context, tx, holder, relativeId, relative.email);
  });
}
