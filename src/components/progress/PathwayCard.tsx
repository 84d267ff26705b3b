import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useCentreFormat } from '../../hooks/useCentreFormat';
import { useServices } from '../../providers/ServicesContext';
import type { Schema } from '../../services/apiTypes';
import { SharePdfButton } from '../documents/SharePdfButton';
import { Text } from '../text/Text';
import { LevelSkills } from './LevelSkills';
import { PathwayTrack } from './PathwayTrack';

interface PathwayCardProps {
  student: Schema<'Student'>;
  pathway: Schema<'PathwayProgress'>;
  /** Unset where a PathwayChoice above the card names the pathway. */
  hasTitle: boolean;
}

export function PathwayCard({ student, pathway, hasTitle }: PathwayCardProps) {
  const { t } = useTranslation(['progress', 'documents']);
  const { haptics } = useServices();
  const { getLocalDate, formatRelativeDate } = useCentreFormat();
  const [tappedIndex, setTappedIndex] = useState<number>();
  // The current level or, in a finished pathway, the last one.
  const reachedIndex = pathway.levels.filter((level) => level.state !== 'locked').length - 1;
  const selectedIndex = Math.min(tappedIndex ?? reachedIndex, pathway.levels.length - 1);
  const selectedLevel = pathway.levels[selectedIndex];

  return (
    <View className="overflow-hidden rounded-card bg-surface pb-4 pt-3">
      {hasTitle && (
        <Text variant="captionStrong" color="textMuted" role="heading" className="px-4 pb-1.5">
          {pathway.name}
        </Text>
      )}
      <PathwayTrack
        key={reachedIndex}
        levels={pathway.levels}
        anchorIndex={reachedIndex}
        selectedIndex={selectedIndex}
        onSelect={(index) => {
          haptics.playSelection();
          setTappedIndex(index);
        }}
      />
      <View className="mx-4 mt-3 gap-3 border-t border-border pt-3">
        {selectedLevel && <LevelSkills level={selectedLevel} />}
        {selectedLevel?.completedAt && (
          <SharePdfButton
            key={selectedLevel.id}
            variant="secondary"
            label={t('documents:shareCertificate')}
            title={t('documents:certificateTitle', {
              name: student.firstName,
              achievement: selectedLevel.name,
            })}
            download={(api) =>
              api.request('GET /v1/students/{studentId}/levels/{levelId}/certificate', {
                path: { studentId: student.id, levelId: selectedLevel.id },
                responseType: 'arraybuffer',
              })
            }
          />
        )}
        <Text variant="caption" color="textMuted">
          {t('lastUpdated', {
            date: formatRelativeDate(getLocalDate(pathway.updatedAt), 'shortWithYear'),
          })}
        </Text>
      </View>
    </View>
  );
}
