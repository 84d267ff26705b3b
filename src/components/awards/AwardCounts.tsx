import { clsx } from 'clsx';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import type { Schema } from '../../services/apiTypes';
import { Text } from '../text/Text';
import { AWARD_KINDS } from './awardKinds';
import { Medal } from './Medal';

export function AwardCounts({ awards }: { awards: Schema<'Award'>[] }) {
  const { t } = useTranslation('progress');
  const isLargeText = useIsLargeText();
  return (
    <View
      className={clsx(
        'rounded-card bg-surface py-4',
        isLargeText ? 'gap-2 px-3' : 'flex-row flex-wrap justify-evenly gap-y-3',
      )}
    >
      {AWARD_KINDS.map((kind) => {
        const count = awards.filter((award) => award.kind === kind).length;
        const kindName = t(`awards.kinds.${kind}`);
        return (
          <View
            key={kind}
            accessible
            aria-label={t('awards.countLabel', { kind: kindName, count })}
            className={clsx('items-center', isLargeText && 'flex-row gap-2')}
          >
            <View style={{ opacity: count > 0 ? 1 : 0.35 }}>
              <Medal kind={kind} size={isLargeText ? 36 : 44} />
            </View>
            <Text variant="itemTitle">{count}</Text>
            <Text variant="caption" color="textMuted" className="shrink">
              {kindName}
            </Text>
          </View>
        );
      })}
    </View>
  );
}
