import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BookingStep } from '../../components/booking/BookingStep';
import { Button } from '../../components/buttons/Button';
import { EmptyState } from '../../components/feedback/EmptyState';
import { QueryContent } from '../../components/feedback/QueryContent';
import { Skeleton } from '../../components/feedback/Skeleton';
import { IconIllustration } from '../../components/illustrations/IconIllustration';
import { ChoiceCard } from '../../components/inputs/ChoiceCard';
import { StudentAvatar } from '../../components/students/StudentAvatar';
import { PageTitle } from '../../components/text/PageTitle';
import { Text } from '../../components/text/Text';
import { useStudents } from '../../hooks/useStudents';
import { findSelectedItem } from '../../utils/findSelectedItem';

export function BookStudentScreen() {
  const { t } = useTranslation('booking');
  const navigation = useNavigation();
  const studentsQuery = useStudents();
  const [selectedId, setSelectedId] = useState<string>();
  const selectedStudent = findSelectedItem(studentsQuery.data, ({ id }) => id === selectedId);
  const addStudentAction = {
    label: t('students.add'),
    onPress: () => navigation.navigate('AddStudent'),
  };

  return (
    <BookingStep
      stepNumber={1}
      onContinue={
        selectedStudent && (() => navigation.navigate('BookProgram', { student: selectedStudent }))
      }
    >
      <PageTitle title={t('students.title')} />
      <QueryContent query={studentsQuery} skeleton={<Skeleton blockHeights={[76, 76]} />}>
        {(students) =>
          students.length === 0 ? (
            <EmptyState
              illustration={<IconIllustration icon="account-plus-outline" tone="violet" />}
              title={t('students.empty.title')}
              message={t('students.empty.message')}
              action={addStudentAction}
            />
          ) : (
            <>
              <View role="radiogroup" className="gap-3">
                {students.map((student) => (
                  <ChoiceCard
                    key={student.id}
                    label={`${student.firstName} ${student.lastName}`}
                    isSelected={student === selectedStudent}
                    onPress={() => setSelectedId(student.id)}
                  >
                    <View className="flex-row items-center gap-3">
                      <StudentAvatar student={student} size={44} />
                      <View className="flex-1">
                        <Text variant="itemTitle">{student.firstName}</Text>
                        <Text variant="caption" color="textMuted">
                          {student.lastName}
                        </Text>
                      </View>
                    </View>
                  </ChoiceCard>
                ))}
              </View>
              <Button variant="secondary" icon="plus" {...addStudentAction} />
            </>
          )
        }
      </QueryContent>
    </BookingStep>
  );
}
