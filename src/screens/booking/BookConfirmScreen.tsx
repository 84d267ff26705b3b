import { BookingCheckout } from '../../components/booking/BookingCheckout';
import type { MemberScreenProps } from '../../routes/paramLists';
import { getOptionId } from '../../utils/getOptionId';

export function BookConfirmScreen({ navigation, route }: MemberScreenProps<'BookConfirm'>) {
  const draft = route.params;
  const { student, program } = draft;
  const attemptedOptionId = getOptionId(draft.option);
  return (
    <BookingCheckout
      draft={draft}
      stepNumber={5}
      onConflict={(conflictCode) =>
        navigation.popTo('BookOption', { student, program, attemptedOptionId, conflictCode })
      }
    />
  );
}
