import { useMembership } from '../../providers/MembershipContext';
import { HolderDeletion } from './HolderDeletion';
import { RelativeDeletion } from './RelativeDeletion';

export function DeleteAccountScreen() {
  return useMembership().isHolder ? <HolderDeletion /> : <RelativeDeletion />;
}
