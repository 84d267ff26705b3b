import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ChoiceCard } from '../../components/inputs/ChoiceCard';
import { StudentAvatar } from '../../components/students/StudentAvatar';
import { SectionHeader } from '../../components/text/SectionHeader';
import { Text } from '../../components/text/Text';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useScreenReaderAnnouncement } from '../../hooks/useScreenReaderAnnouncement';
import type { Schema } from '../../services/apiTypes';

interface SharedStudentsFieldProps {
  students: Schema<'Student'>[];
  selectedIds: string[];
  onChange: (studentIds: string[]) => void;
}

export function SharedStudentsField({ students, selectedIds, onChange }: SharedStudentsFieldProps) {
  const { t } = useTranslation('relatives');
  const isLargeText = useIsLargeText();
  const error = selectedIds.length === 0 ? t('sharing.required') : undefined;
  useScreenReaderAnnouncement(error);

  const toggleStudent = (studentId: string) =>
    onChange(
      selectedIds.includes(studentId)
        ? selectedIds.filter((id) => id !== studentId)
        : [...selectedIds, studentId],
    );

  return (
    <>
      <SectionHeader title={t('sharing.heading')} />
      {students.map((student) => (
        <ChoiceCard
          key={student.id}
          role="checkbox"
          isSelected={selectedIds.includes(student.id)}
          onPress={() => toggleStudent(student.id)}
        >
          <View className="flex-row items-center gap-3">
            <Text variant="itemTitle" className="flex-1">
              {student.firstName}
            </Text>
            {!isLargeText && <StudentAvatar student={student} />}
          </View>
        </ChoiceCard>
      ))}
      {error !== undefined && (
        <Text variant="caption" color="danger">
          {error}
        </Text>
      )}
    </>
  );
}
