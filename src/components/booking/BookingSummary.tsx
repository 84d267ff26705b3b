import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useBookingOptionFormat } from '../../hooks/useBookingOptionFormat';
import { useCentreFormat } from '../../hooks/useCentreFormat';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import type { BookingDraft } from '../../routes/paramLists';
import { formatClassName } from '../../utils/formatClassName';
import { ACTIVITY_ICONS } from '../icons/activityIcons';
import { Icon } from '../icons/Icon';
import { HeroCard } from '../layout/HeroCard';
import { StudentAvatar } from '../students/StudentAvatar';
import { Text } from '../text/Text';
import { DetailsText } from './DetailsText';

export function BookingSummary({ draft }: { draft: BookingDraft }) {
  const { t } = useTranslation('booking');
  const { formatLocalDate } = useCentreFormat();
  const { formatSchedule } = useBookingOptionFormat();
  const isLargeText = useIsLargeText();
  const { student, program, levelName, option } = draft;
  const duration = t('duration', { minutes: option.durationMin });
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
      <Text variant="itemTitle" color="onHero">
        {formatClassName(program.name, levelName)}
      </Text>
      {option.sessionCount > 1 && (
        <DetailsText variant="body" color="onHeroMuted" details={[option.termName, dateRange]} />
      )}
      <DetailsText
        variant="body"
        color="onHeroMuted"
        details={[duration, option.venue, option.instructor]}
      />
    </HeroCard>
  );
}
