import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BookingStep } from '../../components/booking/BookingStep';
import { StudentChoiceCard } from '../../components/booking/StudentChoiceCard';
import { Button } from '../../components/buttons/Button';
import { EmptyState } from '../../components/feedback/EmptyState';
import { QueryContent } from '../../components/feedback/QueryContent';
import { Skeleton } from '../../components/feedback/Skeleton';
import { IconIllustration } from '../../components/illustrations/IconIllustration';
import { PageTitle } from '../../components/text/PageTitle';
import { useStudents } from '../../hooks/useStudents';
import { findSelectedItem } from '../../utils/findSelectedItem';

export function BookStudentScreen() {
  const { t } = useTranslation('booking');
  const navigation = useNavigation();
  const studentsQuery = useStudents();
  const [selectedId, setSelectedId] = useState<string>();
  const selectedStudent = findSelectedItem(studentsQuery.data, selectedId, ({ id }) => id);
  const addStudentAction = {
    label: t('students.add'),
    onPress: () => navigation.navigate('AddStudent'),
  };

  return (
    <BookingStep
      stepNumber={1}
      hasFooter={Boolean(studentsQuery.data?.length)}
      onContinue={
        selectedStudent && (() => navigation.navigate('BookProgram', { student: selectedStudent }))
      }
    >
      {studentsQuery.data?.length !== 0 && <PageTitle title={t('students.title')} />}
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
                  <StudentChoiceCard
                    key={student.id}
                    student={student}
                    isFirstNameShared={students.some(
                      (other) => other !== student && other.firstName === student.firstName,
                    )}
                    isSelected={student === selectedStudent}
                    onSelect={() => setSelectedId(student.id)}
                  />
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
