import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import type { Schema } from '../../services/apiTypes';
import { Card } from '../lists/Card';
import { SectionHeader } from '../text/SectionHeader';
import { Text } from '../text/Text';
import { AWARD_KINDS } from './awardKinds';
import { AwardTile } from './AwardTile';
import { Medal } from './Medal';

const MAX_TILE_COUNT = 10;

interface AwardsStripProps {
  student: Schema<'Student'>;
  /** The student's awards, newest first. */
  awards: Schema<'Award'>[];
}

export function AwardsStrip({ student, awards }: AwardsStripProps) {
  const { t } = useTranslation('progress');
  const navigation = useNavigation();

  if (awards.length === 0) {
    return (
      <>
        <SectionHeader title={t('awards.title')} />
        <Card className="items-center gap-2">
          <View className="flex-row gap-2">
            {AWARD_KINDS.map((kind) => (
              <Medal key={kind} kind={kind} size={44} />
            ))}
          </View>
          <Text variant="itemTitle">{t('awards.emptyTitle')}</Text>
          <Text variant="caption" color="textMuted" className="text-center">
            {t('awards.emptyMessage', { name: student.firstName })}
          </Text>
        </Card>
      </>
    );
  }

  return (
    <>
      <SectionHeader
        title={t('awards.title')}
        action={{
          label: t('awards.seeAll', { count: awards.length }),
          onPress: () => navigation.navigate('Awards', { studentId: student.id }),
        }}
      />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        className="-mx-4 shrink-0 grow-0"
      >
        <View className="flex-row gap-2 px-4">
          {awards
            .filter((award, index) => index < MAX_TILE_COUNT || !award.seen)
            .map((award) => (
              <AwardTile key={award.id} award={award} />
            ))}
        </View>
      </ScrollView>
    </>
  );
}
