import { clsx } from 'clsx';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StackHeader } from '../layout/StackHeader';
import { Text } from '../text/Text';

const STEP_NUMBERS = [1, 2, 3, 4, 5];

export function StepHeader({ stepNumber }: { stepNumber: number }) {
  const { t } = useTranslation('booking');
  return (
    <View>
      <StackHeader
        title={t('title')}
        trailing={
          <Text variant="captionStrong" color="textMuted" maxFontSizeMultiplier={1.3}>
            {t('step', { stepNumber, stepCount: STEP_NUMBERS.length })}
          </Text>
        }
      />
      <View aria-hidden className="flex-row gap-1.5 px-4 pb-4">
        {STEP_NUMBERS.map((number) => (
          <View
            key={number}
            className={clsx(
              'h-[5px] flex-1 rounded-full',
              number <= stepNumber ? 'bg-primary' : 'bg-border',
            )}
          />
        ))}
      </View>
    </View>
  );
}
