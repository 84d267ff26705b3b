import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useShowMore } from '../../hooks/useShowMore';
import type { Schema } from '../../services/apiTypes';
import { Button } from '../buttons/Button';
import { EmptyState } from '../feedback/EmptyState';
import { IconIllustration } from '../illustrations/IconIllustration';
import { BookingOptionCard } from './BookingOptionCard';

type BookingOption = Schema<'BookingOption'>;

export const getOptionId = ({ sessionId, classId }: BookingOption) => sessionId ?? classId;

interface BookingOptionListProps {
  options: BookingOption[];
  selectedOption: BookingOption | undefined;
  emptyMessage: string;
  onSelect: (optionId: string) => void;
}

export function BookingOptionList({
  options,
  selectedOption,
  emptyMessage,
  onSelect,
}: BookingOptionListProps) {
  const { t } = useTranslation('booking');
  const navigation = useNavigation();
  const { visibleItems, hasMore, showMore } = useShowMore(options);
  if (options.length === 0) {
    return (
      <EmptyState
        illustration={<IconIllustration icon="calendar-remove-outline" />}
        title={t('options.empty.title')}
        message={emptyMessage}
        action={{
          label: t('messageCentre'),
          onPress: () => navigation.navigate('Tabs', { screen: 'Messages' }, { pop: true }),
        }}
      />
    );
  }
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
      {hasMore && <Button variant="plain" label={t('options.showMore')} onPress={showMore} />}
    </>
  );
}
