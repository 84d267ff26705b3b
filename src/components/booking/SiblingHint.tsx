import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import type { Schema } from '../../services/apiTypes';
import { Icon } from '../icons/Icon';
import { Text } from '../text/Text';

export function SiblingHint({ hint }: { hint: Schema<'SiblingHint'> | null }) {
  const { t } = useTranslation('booking');
  const isLargeText = useIsLargeText();
  if (!hint) {
    return null;
  }
  return (
    <View className="mt-1 flex-row items-center gap-1.5">
      {!isLargeText && <Icon name="account-multiple-outline" color="primary" size={18} />}
      <Text variant="captionStrong" color="primary" className="flex-1">
        {t(`siblingHints.${hint.timing}`, { firstName: hint.firstName })}
      </Text>
    </View>
  );
}
