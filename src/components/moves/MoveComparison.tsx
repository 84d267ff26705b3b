import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useCentreFormat } from '../../hooks/useCentreFormat';
import type { MoveDraft } from '../../routes/paramLists';
import { ComparedClass } from './ComparedClass';

/** Above this, a weekday's name no longer fits in half of a phone's width. */
const MAX_SIDE_BY_SIDE_FONT_SCALE = 1.2;

export function MoveComparison({ draft }: { draft: MoveDraft }) {
  const { t } = useTranslation('moves');
  const { formatLocalDate } = useCentreFormat();
  const isStacked = useWindowDimensions().fontScale > MAX_SIDE_BY_SIDE_FONT_SCALE;
  const { currentClass, levelName, option } = draft;
  return (
    <View className={isStacked ? 'gap-2' : 'flex-row gap-2'}>
      <ComparedClass
        isStacked={isStacked}
        heading={t('comparison.from')}
        levelName={currentClass.levelName}
        details={currentClass}
        dateLabel={t('comparison.lastLesson')}
        date={
          currentClass.lastStartsAt
            ? formatLocalDate(currentClass.lastStartsAt, 'weekdayShort')
            : t('comparison.notStarted')
        }
      />
      <ComparedClass
        isStacked={isStacked}
        isHighlighted
        heading={t('comparison.to')}
        levelName={levelName}
        details={option}
        dateLabel={t('comparison.firstLesson')}
        date={formatLocalDate(option.firstStartsAt, 'weekdayShort')}
      />
    </View>
  );
}
