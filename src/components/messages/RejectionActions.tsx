import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useServices } from '../../providers/ServicesContext';
import { ApiError, type ApiErrorCode } from '../../services/ApiError';
import { getErrorMessage } from '../../services/getErrorMessage';
import { Button } from '../buttons/Button';
import { Text } from '../text/Text';

interface RejectionActionsProps {
  clientId: string;
  errorCode: ApiErrorCode;
}

export function RejectionActions({ clientId, errorCode }: RejectionActionsProps) {
  const { t } = useTranslation(['messages', 'common']);
  const { outbox } = useServices();
  return (
    <View className="max-w-full items-end gap-2">
      <Text variant="caption" color="textMuted" className="px-1.5 text-right">
        {getErrorMessage(new ApiError(errorCode))}
      </Text>
      <View className="flex-row flex-wrap justify-end gap-2">
        <Button
          isCompact
          variant="plain"
          label={t('delete')}
          onPress={() => outbox.removeEntry(clientId)}
        />
        <Button
          isCompact
          variant="secondary"
          icon="refresh"
          label={t('common:retry')}
          onPress={() => outbox.setErrorCode(clientId, null)}
        />
      </View>
    </View>
  );
}
