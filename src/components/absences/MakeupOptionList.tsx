import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useCentreFormat } from '../../hooks/useCentreFormat';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useMembership } from '../../providers/MembershipContext';
import type { Schema } from '../../services/apiTypes';
import { groupEntriesByDate } from '../../utils/scheduleEntries';
import { SiblingHint } from '../booking/SiblingHint';
import { Pill } from '../feedback/Pill';
import { ChoiceCard } from '../inputs/ChoiceCard';
import { Text } from '../text/Text';

interface MakeupOptionListProps {
  options: Schema<'MakeupOption'>[];
  selectedSessionId: string | undefined;
  onSelect: (sessionId: string) => void;
}

/** `options` are in start order. They are grouped by day in the centre's timezone. */
export function MakeupOptionList({ options, selectedSessionId, onSelect }: MakeupOptionListProps) {
  const { t } = useTranslation('absences');
  const { timezone } = useMembership().centre;
  const { formatRelativeDate, formatTime } = useCentreFormat();
  const dateStyle = useIsLargeText() ? 'weekdayShort' : 'weekdayLong';
  const optionsByDate = groupEntriesByDate(options, timezone);

  return (
    <View role="radiogroup" aria-label={t('makeup.title')} className="gap-4">
      {[...optionsByDate].map(([date, dayOptions]) => (
        <View key={date} className="gap-2">
          <Text variant="itemTitle" role="heading">
            {formatRelativeDate(date, dateStyle)}
          </Text>
          {dayOptions.map(({ sessionId, startsAt, makeupSpotCount, ...option }) => (
            <ChoiceCard
              key={sessionId}
              isSelected={sessionId === selectedSessionId}
              onPress={() => onSelect(sessionId)}
            >
              <View className="flex-row flex-wrap items-center justify-between gap-x-3">
                <Text variant="itemTitle">{formatTime(startsAt)}</Text>
                <Pill
                  tone={makeupSpotCount === 1 ? 'warning' : 'success'}
                  label={t('makeup.spotCount', { count: makeupSpotCount })}
                />
              </View>
              <Text variant="caption" color="textMuted">
                {t('makeup.optionDetails', option)}
              </Text>
              <SiblingHint hint={option.siblingHint} />
            </ChoiceCard>
          ))}
        </View>
      ))}
    </View>
  );
}
