import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BookingOptionList } from '../../components/booking/BookingOptionList';
import { BookingStep } from '../../components/booking/BookingStep';
import { NoSpotsState } from '../../components/booking/NoSpotsState';
import { PriceSummary } from '../../components/booking/PriceSummary';
import { ErrorNotice } from '../../components/feedback/ErrorNotice';
import { QueryContent } from '../../components/feedback/QueryContent';
import { Skeleton } from '../../components/feedback/Skeleton';
import { SegmentedControl } from '../../components/inputs/SegmentedControl';
import { PageTitle } from '../../components/text/PageTitle';
import { useBookableClasses } from '../../hooks/useBooking';
import { useBookingOptionFormat } from '../../hooks/useBookingOptionFormat';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import type { MemberScreenProps } from '../../routes/paramLists';
import { ApiError } from '../../services/ApiError';
import type { Schema } from '../../services/apiTypes';
import { findSelectedItem } from '../../utils/findSelectedItem';
import { formatClassName } from '../../utils/formatClassName';
import { getOptionId } from '../../utils/getOptionId';

type BookingType = Schema<'BookingType'>;

const BOOKING_TYPES: BookingType[] = ['single', 'upfront'];

function resolveBookingType(
  classes: Schema<'BookableClasses'> | undefined,
  chosenType?: BookingType,
): BookingType {
  if (chosenType && classes?.bookingTypes.includes(chosenType)) {
    return chosenType;
  }
  return classes?.upfrontOptions.length ? 'upfront' : 'single';
}

export function BookOptionScreen({ navigation, route }: MemberScreenProps<'BookOption'>) {
  const { t } = useTranslation('booking');
  const { student, program, attemptedOptionId, conflictCode } = route.params;
  const { formatPriceBreakdown } = useBookingOptionFormat();
  const isShortWindow = useIsShortWindow();
  const classesQuery = useBookableClasses(student.id, program.id);
  const [chosenType, setChosenType] = useState<BookingType>();
  const [selectedId, setSelectedId] = useState<string>();

  const classes = classesQuery.data;
  const bookingType = resolveBookingType(classes, chosenType);
  const options = classes?.[`${bookingType}Options`] ?? [];
  const openOptions = options.filter(({ conflict }) => conflict === null);
  const option = findSelectedItem(openOptions, selectedId ?? attemptedOptionId, getOptionId);
  const draft =
    option && classes?.level
      ? { student, program, option, levelName: classes.level.name, checkout: classes.checkout }
      : undefined;
  const hasAnyOption = BOOKING_TYPES.some((type) => classes?.[`${type}Options`].length);
  const openFullClasses = classes?.fullOptions.length
    ? () => navigation.navigate('FullClasses', { student, program })
    : undefined;

  return (
    <BookingStep
      // Remounting scrolls to the top, where the conflict is explained.
      key={conflictCode}
      stepNumber={4}
      hasFooter={options.length > 0}
      summary={
        option &&
        !isShortWindow && (
          <PriceSummary label={formatPriceBreakdown(option)} amount={option.amount} />
        )
      }
      onContinue={
        draft &&
        (() => {
          navigation.setParams({ conflictCode: undefined });
          navigation.navigate('BookConfirm', draft);
        })
      }
    >
      <PageTitle
        title={t('options.title', { studentName: student.firstName })}
        subtitle={classes?.level ? formatClassName(program.name, classes.level.name) : program.name}
      />
      <ErrorNotice error={conflictCode ? new ApiError(conflictCode) : null} />
      <QueryContent query={classesQuery} skeleton={<Skeleton blockHeights={[48, 104, 104, 104]} />}>
        {({ bookingTypes }) => (
          <>
            {hasAnyOption && bookingTypes.length > 1 && (
              <SegmentedControl
                options={BOOKING_TYPES.map((value) => ({
                  value,
                  label: t(`options.types.${value}`),
                }))}
                value={bookingType}
                onChange={setChosenType}
              />
            )}
            {options.length > 0 ? (
              <BookingOptionList
                options={options}
                selectedOption={option}
                onSelect={setSelectedId}
                onJoinWaitingList={openFullClasses}
              />
            ) : (
              <NoSpotsState
                message={t(`options.empty.${hasAnyOption ? bookingType : 'all'}`)}
                onJoinWaitingList={openFullClasses}
              />
            )}
          </>
        )}
      </QueryContent>
    </BookingStep>
  );
}
