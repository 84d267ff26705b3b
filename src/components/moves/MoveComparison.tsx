import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useCentreFormat } from '../../hooks/useCentreFormat';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import type { MoveDraft } from '../../routes/paramLists';
import { hasLongWord } from '../../utils/lineBreaks';
import { ComparedClass } from './ComparedClass';

export function MoveComparison({ draft }: { draft: MoveDraft }) {
  const { t } = useTranslation('moves');
  const { formatLocalDate } = useCentreFormat();
  const isLargeText = useIsLargeText();
  const { currentClass, levelName, option } = draft;
  // Half of a small screen is narrower than a long word, even at the default text size.
  const isStacked =
    isLargeText ||
    [currentClass, option].some(({ venue, instructor }) => hasLongWord(`${venue} ${instructor}`));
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
