import { View } from 'react-native';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import type { Schema } from '../../services/apiTypes';
import { ACTIVITY_ICONS } from '../icons/activityIcons';
import { IconTile } from '../icons/IconTile';
import { ChoiceCard } from '../inputs/ChoiceCard';
import { Text } from '../text/Text';

interface ProgramChoiceCardProps {
  program: Schema<'BookableProgram'>;
  isSelected: boolean;
  onSelect: () => void;
}

export function ProgramChoiceCard({ program, isSelected, onSelect }: ProgramChoiceCardProps) {
  const isLargeText = useIsLargeText();
  return (
    <ChoiceCard isSelected={isSelected} onPress={onSelect}>
      <View className="flex-row items-center gap-3">
        {!isLargeText && <IconTile name={ACTIVITY_ICONS[program.activity]} />}
        <View className="flex-1">
          <Text variant="itemTitle">{program.name}</Text>
          {program.pathwayName !== program.name && (
            <Text variant="caption" color="textMuted">
              {program.pathwayName}
            </Text>
          )}
        </View>
      </View>
    </ChoiceCard>
  );
}
