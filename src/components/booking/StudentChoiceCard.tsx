import { View } from 'react-native';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import type { Schema } from '../../services/apiTypes';
import { ChoiceCard } from '../inputs/ChoiceCard';
import { StudentAvatar } from '../students/StudentAvatar';
import { Text } from '../text/Text';

interface StudentChoiceCardProps {
  student: Schema<'Student'>;
  /** Adds the last name. */
  isFirstNameShared: boolean;
  isSelected: boolean;
  onSelect: () => void;
}

export function StudentChoiceCard({
  student,
  isFirstNameShared,
  isSelected,
  onSelect,
}: StudentChoiceCardProps) {
  const isLargeText = useIsLargeText();
  const fullName = `${student.firstName} ${student.lastName}`;
  return (
    <ChoiceCard label={fullName} isSelected={isSelected} onPress={onSelect}>
      <View className="flex-row items-center gap-3">
        {!isLargeText && <StudentAvatar student={student} size={44} />}
        <Text variant="itemTitle" className="flex-1">
          {isFirstNameShared ? fullName : student.firstName}
        </Text>
      </View>
    </ChoiceCard>
  );
}
