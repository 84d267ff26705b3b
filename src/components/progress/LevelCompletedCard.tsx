import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useRecentCompletion } from '../../hooks/useRecentCompletion';
import { useScreenReaderAnnouncement } from '../../hooks/useScreenReaderAnnouncement';
import { useServices } from '../../providers/ServicesContext';
import type { Schema } from '../../services/apiTypes';
import { formatLevelName } from '../../utils/formatClassName';
import { IconButton } from '../buttons/IconButton';
import { Icon } from '../icons/Icon';
import { SpringIn } from '../illustrations/SpringIn';
import { HeroCard } from '../layout/HeroCard';
import { Text } from '../text/Text';

interface LevelCompletedCardProps {
  student: Schema<'Student'>;
  pathway: Schema<'PathwayProgress'>;
}

export function LevelCompletedCard({ student, pathway }: LevelCompletedCardProps) {
  const { t } = useTranslation('progress');
  const completion = useRecentCompletion(student.id, pathway);
  const { haptics } = useServices();
  const isLargeText = useIsLargeText();
  const title = completion
    ? t('levelCompleted.title', {
        name: student.firstName,
        level: formatLevelName(completion.level.name),
      })
    : undefined;
  useScreenReaderAnnouncement(title);
  useEffect(() => {
    if (title) {
      haptics.playSuccess();
    }
  }, [title, haptics]);

  if (!completion) {
    return null;
  }
  const { level, nextLevel, dismiss } = completion;
  const text = (
    <>
      <Text variant="itemTitle" color="onHero" role="heading">
        {title}
      </Text>
      <Text variant="caption" color="onHeroMuted">
        {nextLevel
          ? t('levelCompleted.nextLevel', { level: formatLevelName(nextLevel.name) })
          : t('levelCompleted.lastLevel', { pathway: pathway.name })}
      </Text>
    </>
  );
  return (
    <HeroCard>
      <View className="-mr-3 flex-row items-center">
        <SpringIn key={level.id}>
          <View className="h-14 w-14 items-center justify-center rounded-full bg-amberTint">
            <Icon name="trophy" color="amber" size={30} />
          </View>
        </SpringIn>
        <View className="flex-1 pl-3">{!isLargeText && text}</View>
        <IconButton
          icon="close"
          color="onHeroMuted"
          label={t('levelCompleted.dismiss')}
          onPress={dismiss}
        />
      </View>
      {isLargeText && text}
    </HeroCard>
  );
}
