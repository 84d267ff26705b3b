import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useShowMore } from '../../hooks/useShowMore';
import type { Schema } from '../../services/apiTypes';
import { getOptionId } from '../../utils/getOptionId';
import { Button } from '../buttons/Button';
import { BookingOptionCard } from './BookingOptionCard';

type BookingOption = Schema<'BookingOption'>;

interface BookingOptionListProps {
  options: BookingOption[];
  selectedOption: BookingOption | undefined;
  onSelect: (optionId: string) => void;
  /** Undefined when no class has a waiting list. */
  onJoinWaitingList: (() => void) | undefined;
}

export function BookingOptionList({
  options,
  selectedOption,
  onSelect,
  onJoinWaitingList,
}: BookingOptionListProps) {
  const { t } = useTranslation(['booking', 'waitingLists']);
  const { visibleItems, hasMore, showMore } = useShowMore(options);
  return (
    <>
      <View role="radiogroup" className="gap-3">
        {visibleItems.map((option) => (
          <BookingOptionCard
            key={getOptionId(option)}
            option={option}
            isSelected={option === selectedOption}
            onSelect={() => onSelect(getOptionId(option))}
          />
        ))}
      </View>
      {hasMore && <Button variant="secondary" label={t('options.showMore')} onPress={showMore} />}
      {onJoinWaitingList && (
        <Button
          isCompact
          variant="plain"
          label={t('waitingLists:link')}
          onPress={onJoinWaitingList}
        />
      )}
    </>
  );
}
