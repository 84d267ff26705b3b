import { useWaitingListFormat } from '../../hooks/useWaitingListFormat';
import type { Schema } from '../../services/apiTypes';
import { Pill } from '../feedback/Pill';

export function EntryStatusPill({ entry }: { entry: Schema<'WaitingListEntry'> }) {
  const { formatPosition, formatHeldUntil } = useWaitingListFormat();
  if (entry.offerExpiresAt) {
    return <Pill tone="success" label={formatHeldUntil(entry.offerExpiresAt)} />;
  }
  return entry.position === null ? null : (
    <Pill tone="primary" label={formatPosition(entry.position)} />
  );
}
