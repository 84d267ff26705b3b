import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schema } from '../../services/apiTypes';
import { Text } from '../text/Text';
import { AWARD_KINDS } from './awardKinds';
import { Medal } from './Medal';

export function AwardCounts({ awards }: { awards: Schema<'Award'>[] }) {
  const { t } = useTranslation('progress');
  return (
    <View className="flex-row flex-wrap justify-evenly gap-3 rounded-card bg-surface px-1 py-4">
      {AWARD_KINDS.map((kind) => {
        const count = awards.filter((award) => award.kind === kind).length;
        const kindName = t(`awards.kinds.${kind}`);
        return (
          <View
            key={kind}
            accessible
            aria-label={t('awards.countLabel', { kind: kindName, count })}
            className="items-center"
          >
            <View style={{ opacity: count > 0 ? 1 : 0.35 }}>
              <Medal kind={kind} size={44} />
            </View>
            <Text variant="itemTitle">{count}</Text>
            <Text variant="caption" color="textMuted">
              {kindName}
            </Text>
          </View>
        );
      })}
    </View>
  );
}
