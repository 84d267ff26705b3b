import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { useAwards } from '../../hooks/useAwards';
import type { Schema } from '../../services/apiTypes';
import { RetryNotice } from '../feedback/RetryNotice';
import { SectionHeader } from '../text/SectionHeader';
import { AwardsStrip } from './AwardsStrip';
import { AwardsStripSkeleton } from './AwardsStripSkeleton';
import { NoAwardsCard } from './NoAwardsCard';
import { SiblingAwards } from './SiblingAwards';

interface AwardsSectionProps {
  student: Schema<'Student'>;
  query: ReturnType<typeof useAwards>;
}

export function AwardsSection({ student, query }: AwardsSectionProps) {
  const { t } = useTranslation('progress');
  const navigation = useNavigation();

  if (!query.data) {
    return (
      <>
        <SectionHeader title={t('awards.title')} />
        {query.error ? (
          <RetryNotice
            title={t('awards.loadFailed')}
            error={query.error}
            onRetry={() => void query.refetch()}
          />
        ) : (
          <AwardsStripSkeleton />
        )}
      </>
    );
  }

  const awards = query.data.filter((award) => award.student.id === student.id);
  const hasAwards = awards.length > 0;
  const seeAllAction = {
    label: t('awards.seeAll', { count: awards.length }),
    onPress: () => navigation.navigate('Awards', { studentId: student.id }),
  };
  return (
    <>
      <SectionHeader title={t('awards.title')} action={hasAwards ? seeAllAction : undefined} />
      {hasAwards ? (
        <AwardsStrip key={student.id} awards={awards} />
      ) : (
        <NoAwardsCard studentName={student.firstName} />
      )}
      <SiblingAwards awards={query.data} selectedStudentId={student.id} />
    </>
  );
}
