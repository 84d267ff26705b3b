import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useBookingOptionFormat } from '../../hooks/useBookingOptionFormat';
import { useCentreFormat } from '../../hooks/useCentreFormat';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import type { BookingDraft } from '../../routes/paramLists';
import { MAX_FONT_SCALE, REDUCED_MAX_FONT_SCALE } from '../../theme/MaxFontScaleContext';
import { hasLongWord } from '../../utils/lineBreaks';
import { ACTIVITY_ICONS } from '../icons/activityIcons';
import { Icon } from '../icons/Icon';
import { HeroCard } from '../layout/HeroCard';
import { StudentAvatar } from '../students/StudentAvatar';
import { Text } from '../text/Text';

export function BookingSummary({ draft }: { draft: BookingDraft }) {
  const { t } = useTranslation('booking');
  const { formatLocalDate } = useCentreFormat();
  const { formatSchedule } = useBookingOptionFormat();
  const isLargeText = useIsLargeText();
  const { student, program, levelName, option } = draft;
  const separator = isLargeText ? '\n' : ' · ';
  const duration = t('duration', { minutes: option.durationMin });
  const details = [duration, option.venue, option.instructor].join(separator);
  const dateRange = t('dateRange', {
    first: formatLocalDate(option.firstStartsAt, 'short'),
    last: formatLocalDate(option.lastStartsAt, 'short'),
  });
  return (
    <HeroCard>
      <View className="mb-2 flex-row items-center gap-2.5">
        {!isLargeText && <StudentAvatar student={student} />}
        <Text variant="bodyStrong" color="onHero" className="flex-1">
          {student.firstName}
        </Text>
        <Icon name={ACTIVITY_ICONS[program.activity]} color="onHeroMuted" size={28} />
      </View>
      <Text variant="stepTitle" color="onHero">
        {formatSchedule(option)}
      </Text>
      <Text variant="itemTitle" color="onHero">{`${program.name} · ${levelName}`}</Text>
      {option.sessionCount > 1 && (
        <Text color="onHeroMuted">
          {[option.termName, dateRange].filter(Boolean).join(separator)}
        </Text>
      )}
      <Text
        color="onHeroMuted"
        maxFontSizeMultiplier={hasLongWord(details) ? REDUCED_MAX_FONT_SCALE : MAX_FONT_SCALE}
      >
        {details}
      </Text>
    </HeroCard>
  );
}
