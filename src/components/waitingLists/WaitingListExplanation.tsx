import { useTranslation } from 'react-i18next';
import { Text } from '../text/Text';

export function WaitingListExplanation() {
  const { t } = useTranslation('waitingLists');
  return (
    <Text variant="caption" color="textMuted" className="px-1">
      {t('explanation')}
    </Text>
  );
}
