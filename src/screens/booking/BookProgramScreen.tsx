import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BookingStep } from '../../components/booking/BookingStep';
import { ProgramChoiceCard } from '../../components/booking/ProgramChoiceCard';
import { EmptyState } from '../../components/feedback/EmptyState';
import { QueryContent } from '../../components/feedback/QueryContent';
import { Skeleton } from '../../components/feedback/Skeleton';
import { IconIllustration } from '../../components/illustrations/IconIllustration';
import { PageTitle } from '../../components/text/PageTitle';
import { usePrograms } from '../../hooks/useBooking';
import type { MemberScreenProps } from '../../routes/paramLists';
import { findSelectedItem } from '../../utils/findSelectedItem';

export function BookProgramScreen({ navigation, route }: MemberScreenProps<'BookProgram'>) {
  const { t } = useTranslation('booking');
  const { student } = route.params;
  const programsQuery = usePrograms();
  const [selectedId, setSelectedId] = useState<string>();
  const selectedProgram = findSelectedItem(programsQuery.data, selectedId, ({ id }) => id);

  return (
    <BookingStep
      stepNumber={2}
      hasFooter={Boolean(programsQuery.data?.length)}
      onContinue={
        selectedProgram &&
        (() => navigation.navigate('BookLevel', { student, program: selectedProgram }))
      }
    >
      {programsQuery.data?.length !== 0 && (
        <PageTitle
          title={t('programs.title', { studentName: student.firstName })}
          subtitle={t('programs.subtitle')}
        />
      )}
      <QueryContent query={programsQuery} skeleton={<Skeleton blockHeights={[72, 72, 72]} />}>
        {(programs) =>
          programs.length === 0 ? (
            <EmptyState
              illustration={<IconIllustration icon="calendar-blank-outline" />}
              title={t('programs.empty.title')}
              message={t('programs.empty.message')}
              action={{
                label: t('messageCentre'),
                onPress: () => navigation.popTo('Tabs', { screen: 'Messages' }),
              }}
            />
          ) : (
            <View role="radiogroup" className="gap-3">
              {programs.map((program) => (
                <ProgramChoiceCard
                  key={program.id}
                  program={program}
                  isSelected={program === selectedProgram}
                  onSelect={() => setSelectedId(program.id)}
                />
              ))}
            </View>
          )
        }
      </QueryContent>
    </BookingStep>
  );
}
