import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Chip } from '../inputs/Chip';
import { StudentAvatar, type StudentIdentity } from './StudentAvatar';

interface StudentChipsProps {
  students: StudentIdentity[];
  /** Null selects the "All" chip. */
  selectedId: string | null;
  onSelect: (studentId: string) => void;
  /** Adds the "All" chip. */
  onSelectAll?: () => void;
}

export function StudentChips({ students, selectedId, onSelect, onSelectAll }: StudentChipsProps) {
  const { t } = useTranslation();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      className="-mx-4 -my-1 shrink-0 grow-0"
    >
      {/* A ScrollView clips hit slop, so the padding holds the chips' own. */}
      <View role="radiogroup" className="flex-row gap-2 px-4 py-1">
        {onSelectAll && (
          <Chip label={t('allStudents')} isSelected={selectedId === null} onPress={onSelectAll} />
        )}
        {students.map((student) => (
          <Chip
            key={student.id}
            label={student.firstName}
            leading={<StudentAvatar student={student} size={28} />}
            isSelected={student.id === selectedId}
            onPress={() => onSelect(student.id)}
          />
        ))}
      </View>
    </ScrollView>
  );
}
