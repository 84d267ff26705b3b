import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schema } from '../../services/apiTypes';
import { Confetti } from '../illustrations/Confetti';
import { SpringIn } from '../illustrations/SpringIn';
import { Text } from '../text/Text';
import { Medal } from './Medal';
import { useAwardText } from './useAwardText';

export function AwardCard({ award }: { award: Schema<'Award'> }) {
  const { t } = useTranslation('progress');
  const { kind, byline } = useAwardText(award, 'weekdayLong');
  return (
    <View className="rounded-hero bg-surface px-5 pb-7 pt-2">
      <View className="h-56 items-center justify-center">
        <Confetti />
        <SpringIn>
          <Medal kind={award.kind} size={172} />
        </SpringIn>
      </View>
      <Text color="textMuted" className="text-center">
        {t('awardDetail.earned', { name: award.student.firstName })}
      </Text>
      <Text
        variant="screenTitle"
        role="heading"
        maxFontSizeMultiplier={1.3}
        className="text-center"
      >
        {kind}
      </Text>
      <Text className="mt-4 text-center" style={{ fontSize: 17, lineHeight: 25 }}>
        {t('awardDetail.note', { note: award.note })}
      </Text>
      <Text variant="caption" color="textMuted" className="mt-5 text-center">
        {byline}
      </Text>
    </View>
  );
}
