import { clsx } from 'clsx';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { StackHeader } from '../layout/StackHeader';
import { Text } from '../text/Text';

const STEP_NUMBERS = [1, 2, 3, 4, 5];

export function StepHeader({ stepNumber }: { stepNumber: number }) {
  const { t } = useTranslation('booking');
  const isLargeText = useIsLargeText();
  const stepLabel = (
    <Text variant="captionStrong" color="textMuted">
      {t('step', { stepNumber, stepCount: STEP_NUMBERS.length })}
    </Text>
  );
  return (
    <View>
      <StackHeader title={t('title')} trailing={!isLargeText && stepLabel} />
      <View className="flex-row items-center gap-3 px-4 pb-4">
        <View aria-hidden className="flex-1 flex-row gap-1.5">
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
        {isLargeText && stepLabel}
      </View>
    </View>
  );
}
