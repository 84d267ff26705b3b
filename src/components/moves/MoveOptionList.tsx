import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useBookingOptionFormat } from '../../hooks/useBookingOptionFormat';
import { useMoveFormat } from '../../hooks/useMoveFormat';
import type { Schema } from '../../services/apiTypes';
import { formatClassName } from '../../utils/formatClassName';
import { getOptionId } from '../../utils/getOptionId';
import { BookingOptionCard } from '../booking/BookingOptionCard';
import { NoSpotsState } from '../booking/NoSpotsState';
import { PageTitle } from '../text/PageTitle';
import { Text } from '../text/Text';

interface MoveOptionListProps {
  move: Schema<'MoveOptions'>;
  selectedOption: Schema<'MoveOption'> | undefined;
  onSelect: (optionId: string) => void;
}

export function MoveOptionList({ move, selectedOption, onSelect }: MoveOptionListProps) {
  const { t } = useTranslation('moves');
  const { formatWeekday } = useBookingOptionFormat();
  const { formatDifference } = useMoveFormat();
  const { student, programName, levelName, currentClass, options } = move;
  const { firstName } = student;

  if (options.length === 0) {
    return <NoSpotsState message={t('options.empty', { firstName, levelName })} />;
  }
  const title = t('options.title', { firstName });
  return (
    <>
      <PageTitle title={title} subtitle={formatClassName(programName, levelName)} />
      <View role="radiogroup" aria-label={title} className="gap-3">
        {options.map((option) => (
          <BookingOptionCard
            key={option.classId}
            option={option}
            priceLabel={formatDifference(option.price)}
            isSelected={option === selectedOption}
            onSelect={() => onSelect(getOptionId(option))}
          />
        ))}
      </View>
      <Text variant="caption" color="textMuted" className="px-1">
        {t('options.current', {
          firstName,
          levelName: currentClass.levelName,
          weekday: formatWeekday(currentClass.weekday),
          startTime: currentClass.startTime,
        })}
      </Text>
    </>
  );
}
