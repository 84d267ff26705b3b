import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type LayoutRectangle, ScrollView, useWindowDimensions, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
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
  const { width: windowWidth } = useWindowDimensions();
  const isMotionReduced = useReducedMotion();
  const scrollRef = useRef<ScrollView>(null);
  const [centerXById, setCenterXById] = useState<Record<string, number>>({});
  const selectedCenterX = selectedId === null ? undefined : centerXById[selectedId];

  // A notification can select a student whose chip is off screen.
  useEffect(() => {
    if (selectedCenterX !== undefined) {
      const x = Math.max(0, selectedCenterX - windowWidth / 2);
      scrollRef.current?.scrollTo({ x, animated: !isMotionReduced });
    }
  }, [selectedCenterX, windowWidth, isMotionReduced]);

  const storeCenterX = (studentId: string, { x, width }: LayoutRectangle) =>
    setCenterXById((previous) => ({ ...previous, [studentId]: x + width / 2 }));

  return (
    <ScrollView
      ref={scrollRef}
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
          <View
            key={student.id}
            onLayout={({ nativeEvent }) => storeCenterX(student.id, nativeEvent.layout)}
          >
            <Chip
              label={student.firstName}
              leading={<StudentAvatar student={student} size={28} />}
              isSelected={student.id === selectedId}
              onPress={() => onSelect(student.id)}
            />
          </View>
        ))}
      </View>
    </ScrollView>
  );
}
