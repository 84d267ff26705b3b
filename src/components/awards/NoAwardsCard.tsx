import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../lists/Card';
import { Text } from '../text/Text';
import { AWARD_KINDS } from './awardKinds';
import { Medal } from './Medal';

export function NoAwardsCard({ studentName }: { studentName: string }) {
  const { t } = useTranslation('progress');
  return (
    <Card className="gap-2">
      <View className="flex-row justify-center gap-2">
        {AWARD_KINDS.map((kind) => (
          <Medal key={kind} kind={kind} size={44} />
        ))}
      </View>
      <Text variant="itemTitle" className="text-center">
        {t('awards.emptyTitle')}
      </Text>
      <Text variant="caption" color="textMuted" className="text-center">
        {t('awards.emptyMessage', { name: studentName })}
      </Text>
    </Card>
  );
}
