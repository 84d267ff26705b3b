import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useBookingOptionFormat } from '../../hooks/useBookingOptionFormat';
import { useMoveFormat } from '../../hooks/useMoveFormat';
import type { Schema } from '../../services/apiTypes';
import { BookingOptionCard } from '../booking/BookingOptionCard';
import { EmptyState } from '../feedback/EmptyState';
import { IconIllustration } from '../illustrations/IconIllustration';
import { PageTitle } from '../text/PageTitle';
import { Text } from '../text/Text';

interface MoveOptionListProps {
  move: Schema<'MoveOptions'>;
  selectedClassId: string | undefined;
  onSelect: (classId: string) => void;
}

export function MoveOptionList({ move, selectedClassId, onSelect }: MoveOptionListProps) {
  const { t } = useTranslation(['moves', 'booking']);
  const navigation = useNavigation();
  const { formatWeekday } = useBookingOptionFormat();
  const { formatDifference } = useMoveFormat();
  const { student, programName, levelName, currentClass, options } = move;
  const { firstName } = student;

  if (options.length === 0) {
    return (
      <EmptyState
        illustration={<IconIllustration icon="calendar-remove-outline" />}
        title={t('options.empty.title')}
        message={t('options.empty.message', { firstName, levelName })}
        action={{
          label: t('booking:messageCentre'),
          onPress: () => navigation.navigate('Tabs', { screen: 'Messages' }, { pop: true }),
        }}
      />
    );
  }
  const title = t('options.title', { firstName });
  return (
    <>
      <PageTitle title={title} subtitle={`${programName} · ${levelName}`} />
      <View role="radiogroup" aria-label={title} className="gap-3">
        {options.map((option) => (
          <BookingOptionCard
            key={option.classId}
            option={option}
            priceLabel={formatDifference(option.price)}
            isSelected={option.classId === selectedClassId}
            onSelect={() => onSelect(option.classId)}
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
