import type { Centre } from '../models/schemas/centres.js';

/** A signed-in user, outside any membership. */
export interface UserActor {
  userId: string;
  authSessionId: string;
}

/** A user acting through one active membership. */
export interface MemberActor extends UserActor {
  membershipId: string;
  accountId: string;
  role: 'holder' | 'relative';
  centre: Centre;
}

/** A centre's management system, identified by its key. */
export interface StaffActor {
  staffKeyId: string;
  centre: Centre;
}
