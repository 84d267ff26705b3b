import { BookingCheckout } from '../../components/booking/BookingCheckout';
import type { MemberScreenProps } from '../../routes/paramLists';

export function BookConfirmScreen({ navigation, route }: MemberScreenProps<'BookConfirm'>) {
  const draft = route.params;
  const { student, program } = draft;
  return (
    <BookingCheckout
      draft={draft}
      stepNumber={5}
      onConflict={(conflictCode) =>
        navigation.popTo('BookOption', { student, program, conflictCode })
      }
    />
  );
}
