import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AwardsSection } from '../../components/awards/AwardsSection';
import { QueryContent } from '../../components/feedback/QueryContent';
import { Screen } from '../../components/layout/Screen';
import { TabHeader } from '../../components/layout/TabHeader';
import { PushPrompt } from '../../components/notifications/PushPrompt';
import { AssessmentNotice } from '../../components/progress/AssessmentNotice';
import { LevelCompletedCard } from '../../components/progress/LevelCompletedCard';
import { NoLevelCard } from '../../components/progress/NoLevelCard';
import { NoStudentsState } from '../../components/progress/NoStudentsState';
import { PathwayCard } from '../../components/progress/PathwayCard';
import { PathwayChoice } from '../../components/progress/PathwayChoice';
import { ProgressSkeleton } from '../../components/progress/ProgressSkeleton';
import { StudentChips } from '../../components/students/StudentChips';
import { useAwards } from '../../hooks/useAwards';
import { useInvalidate } from '../../hooks/useInvalidate';
import { useProgress } from '../../hooks/useProgress';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { useRefreshOnFocus } from '../../hooks/useRefreshOnFocus';
import { useMembership } from '../../providers/MembershipContext';
import type { TabParamList } from '../../routes/paramLists';

export function ProgressScreen({
  route,
  navigation,
}: BottomTabScreenProps<TabParamList, 'Progress'>) {
  const { t } = useTranslation('progress');
  const { centre } = useMembership();
  const progressQuery = useProgress();
  const awardsQuery = useAwards();
  const invalidate = useInvalidate();
  const reloadProgress = useCallback(() => invalidate('progress', 'awards'), [invalidate]);
  const pullToRefresh = usePullToRefresh(reloadProgress);
  useRefreshOnFocus(reloadProgress);

  const [pathwayId, setPathwayId] = useState<string>();
  const allProgress = progressQuery.data ?? [];
  const selectedProgress =
    allProgress.find(({ student }) => student.id === route.params?.studentId) ?? allProgress[0];
  const pathway =
    selectedProgress?.pathways.find(({ id }) => id === pathwayId) ?? selectedProgress?.pathways[0];

  function renderContent() {
    if (!selectedProgress) {
      return <NoStudentsState />;
    }
    const { student, pathways, openAssessments } = selectedProgress;
    return (
      <>
        <StudentChips
          students={allProgress.map((progress) => progress.student)}
          selectedId={student.id}
          onSelect={(studentId) => navigation.setParams({ studentId })}
        />
        {openAssessments.map((assessment) => (
          <AssessmentNotice
            key={assessment.id}
            assessment={assessment}
            studentName={student.firstName}
          />
        ))}
        {pathway && (
          <>
            {pathways.length > 1 && (
              <PathwayChoice pathways={pathways} selectedId={pathway.id} onSelect={setPathwayId} />
            )}
            <LevelCompletedCard student={student} pathway={pathway} />
            <PathwayCard
              key={`${student.id}:${pathway.id}`}
              student={student}
              pathway={pathway}
              hasTitle={pathways.length === 1}
            />
          </>
        )}
        {!pathway && openAssessments.length === 0 && <NoLevelCard student={student} />}
        <AwardsSection student={student} query={awardsQuery} />
        <PushPrompt />
      </>
    );
  }

  return (
    <Screen
      header={
        <TabHeader
          caption={centre.name}
          title={t('title')}
          updatedAt={progressQuery.dataUpdatedAt}
        />
      }
      pullToRefresh={pullToRefresh}
    >
      <QueryContent query={progressQuery} skeleton={<ProgressSkeleton />}>
        {renderContent}
      </QueryContent>
    </Screen>
  );
}
