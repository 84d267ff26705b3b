import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schema } from '../../services/apiTypes';
import type { Tone } from '../../theme/colors';
import { formatDate } from '../../utils/dates';
import { Pill } from '../feedback/Pill';
import { Icon } from '../icons/Icon';
import { Text } from '../text/Text';

export function LevelSkills({ level }: { level: Schema<'LevelProgress'> }) {
  const { t } = useTranslation('progress');

  function getStatus(): { label: string; tone?: Tone } {
    if (level.state === 'locked') {
      return { label: t('skills.locked') };
    }
    if (level.state === 'done') {
      const date = level.completedAt && formatDate(level.completedAt, 'shortWithYear');
      return {
        label: date ? t('skills.completedOn', { date }) : t('skills.completed'),
        tone: 'success',
      };
    }
    const count = level.skills.filter((skill) => !skill.isDone).length;
    if (count > 0) {
      return { label: t('skills.remaining', { count }), tone: 'primary' };
    }
    return {
      label: t(level.skills.length > 0 ? 'skills.allTicked' : 'skills.current'),
      tone: 'primary',
    };
  }

  return (
    <View className="gap-3">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
        <Text variant="itemTitle" role="heading" className="shrink">
          {t('skills.title', { level: level.name })}
        </Text>
        <Pill {...getStatus()} />
      </View>
      {level.skills.length === 0 && <Text color="textMuted">{t('skills.empty')}</Text>}
      {level.skills.map(({ id, name, isDone }) => (
        <View
          key={id}
          accessible
          aria-label={t(isDone ? 'skills.done' : 'skills.notDone', { skill: name })}
          className="flex-row items-center gap-2.5"
        >
          <Icon
            name={isDone ? 'check-circle' : 'circle-outline'}
            color={isDone ? 'success' : 'borderStrong'}
          />
          <Text className="flex-1" color={level.state === 'locked' ? 'textMuted' : 'text'}>
            {name}
          </Text>
        </View>
      ))}
    </View>
  );
}
