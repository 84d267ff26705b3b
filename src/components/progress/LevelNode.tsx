import { clsx } from 'clsx';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import type { Schema } from '../../services/apiTypes';
import { useColors } from '../../theme/ColorSchemeContext';
import { Icon } from '../icons/Icon';
import { Text } from '../text/Text';
import { CURRENT_NODE_SIZE, NODE_SIZE } from './pathwayLayout';
import { SkillRing } from './SkillRing';

interface LevelNodeProps {
  level: Schema<'LevelProgress'>;
  width: number;
  centerY: number;
  isSelected: boolean;
  onPress: () => void;
}

export function LevelNode({ level, width, centerY, isSelected, onPress }: LevelNodeProps) {
  const { t } = useTranslation('progress');
  const colors = useColors();
  const isDone = level.state === 'done';
  const size = level.state === 'current' ? CURRENT_NODE_SIZE : NODE_SIZE;
  const counts = {
    doneCount: level.skills.filter((skill) => skill.isDone).length,
    skillCount: level.skills.length,
  };

  return (
    <Pressable
      role="tab"
      aria-label={t(`node.${level.state}`, { level: level.name, ...counts })}
      aria-selected={isSelected}
      className="items-center gap-1 active:opacity-70"
      style={{ width, paddingTop: centerY - size / 2 }}
      onPress={onPress}
    >
      {level.state === 'current' ? (
        <SkillRing {...counts} />
      ) : (
        <View>
          <Svg width={size} height={size}>
            <Circle
              cx={size / 2}
              cy={size / 2}
              r={size / 2}
              fill={isDone ? colors.primary : colors.surfaceMuted}
            />
          </Svg>
          <View className="absolute inset-0 items-center justify-center">
            <Icon
              name={isDone ? 'check-bold' : 'lock-outline'}
              color={isDone ? 'onPrimary' : 'textMuted'}
              size={20}
            />
          </View>
        </View>
      )}
      <View
        className={clsx(
          'max-w-full rounded-[10px] px-1.5 py-0.5',
          isSelected ? 'bg-primaryTint' : 'bg-transparent',
        )}
      >
        <Text
          variant="label"
          color={isSelected ? 'primary' : 'textMuted'}
          numberOfLines={2}
          className="text-center"
        >
          {level.name}
        </Text>
      </View>
    </Pressable>
  );
}
