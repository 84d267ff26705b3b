import { useTranslation } from 'react-i18next';
import { AssessmentStatus } from '../../components/booking/AssessmentStatus';
import { BookingStep } from '../../components/booking/BookingStep';
import { StatusSkeleton } from '../../components/booking/StatusSkeleton';
import { StepHeader } from '../../components/booking/StepHeader';
import { Button } from '../../components/buttons/Button';
import { EmptyState } from '../../components/feedback/EmptyState';
import { QueryContent } from '../../components/feedback/QueryContent';
import { ACTIVITY_ICONS } from '../../components/icons/activityIcons';
import { IconIllustration } from '../../components/illustrations/IconIllustration';
import { Screen } from '../../components/layout/Screen';
import { PageTitle } from '../../components/text/PageTitle';
import { useLevelCheck } from '../../hooks/useBooking';
import type { MemberScreenProps } from '../../routes/paramLists';
import { joinLastWords } from '../../utils/joinLastWords';

export function BookLevelScreen({ navigation, route }: MemberScreenProps<'BookLevel'>) {
  const { t } = useTranslation(['booking', 'common']);
  const { student, program } = route.params;
  const levelQuery = useLevelCheck(student.id, program.id);
  const studentName = student.firstName;

  if (levelQuery.data?.assessment) {
    return (
      <Screen
        header={<StepHeader stepNumber={3} />}
        footer={<Button label={t('common:done')} onPress={() => navigation.popToTop()} />}
      >
        <AssessmentStatus
          assessment={levelQuery.data.assessment}
          studentName={studentName}
          programName={program.name}
        />
      </Screen>
    );
  }
  return (
    <BookingStep
      stepNumber={3}
      hasFooter={levelQuery.data !== undefined}
      onContinue={() => navigation.navigate('BookOption', { student, program })}
    >
      <PageTitle title={t('level.title')} subtitle={program.name} />
      <QueryContent query={levelQuery} skeleton={<StatusSkeleton />}>
        {({ level }) =>
          level && (
            <EmptyState
              illustration={<IconIllustration icon={ACTIVITY_ICONS[program.activity]} />}
              title={joinLastWords(t('level.result', { studentName, levelName: level.name }))}
              message={t('level.message', { studentName })}
            />
          )
        }
      </QueryContent>
    </BookingStep>
  );
}
