import { MoveConfirmation } from '../../components/moves/MoveConfirmation';
import { useMoveFormat } from '../../hooks/useMoveFormat';
import type { MemberScreenProps } from '../../routes/paramLists';

/** Ends a move that took no card payment. */
export function MoveResultScreen({ route }: MemberScreenProps<'MoveResult'>) {
  const { formatOutcome } = useMoveFormat();
  const draft = route.params;
  return <MoveConfirmation draft={draft} paymentMessage={formatOutcome(draft.option)} />;
}
