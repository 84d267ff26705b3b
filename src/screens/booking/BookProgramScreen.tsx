import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BookingStep } from '../../components/booking/BookingStep';
import { EmptyState } from '../../components/feedback/EmptyState';
import { QueryContent } from '../../components/feedback/QueryContent';
import { Skeleton } from '../../components/feedback/Skeleton';
import { ACTIVITY_ICONS } from '../../components/icons/activityIcons';
import { IconTile } from '../../components/icons/IconTile';
import { IconIllustration } from '../../components/illustrations/IconIllustration';
import { ChoiceCard } from '../../components/inputs/ChoiceCard';
import { PageTitle } from '../../components/text/PageTitle';
import { Text } from '../../components/text/Text';
import { usePrograms } from '../../hooks/useBooking';
import type { MemberScreenProps } from '../../routes/paramLists';
import { findSelectedItem } from '../../utils/findSelectedItem';

export function BookProgramScreen({ navigation, route }: MemberScreenProps<'BookProgram'>) {
  const { t } = useTranslation('booking');
  const { student } = route.params;
  const programsQuery = usePrograms();
  const [selectedId, setSelectedId] = useState<string>();
  const selectedProgram = findSelectedItem(programsQuery.data, ({ id }) => id === selectedId);

  return (
    <BookingStep
      stepNumber={2}
      onContinue={
        selectedProgram &&
        (() => navigation.navigate('BookLevel', { student, program: selectedProgram }))
      }
    >
      <PageTitle
        title={t('programs.title', { studentName: student.firstName })}
        subtitle={t('programs.subtitle')}
      />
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
                <ChoiceCard
                  key={program.id}
                  isSelected={program === selectedProgram}
                  onPress={() => setSelectedId(program.id)}
                >
                  <View className="flex-row items-center gap-3">
                    <View className="flex-1">
                      <Text variant="itemTitle">{program.name}</Text>
                      {program.pathwayName !== program.name && (
                        <Text variant="caption" color="textMuted">
                          {program.pathwayName}
                        </Text>
                      )}
                    </View>
                    <IconTile name={ACTIVITY_ICONS[program.activity]} />
                  </View>
                </ChoiceCard>
              ))}
            </View>
          )
        }
      </QueryContent>
    </BookingStep>
  );
}
