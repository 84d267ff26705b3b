import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons/Button';
import { ErrorNotice } from '../../components/feedback/ErrorNotice';
import { Text } from '../../components/text/Text';
import { useIsOnline } from '../../hooks/useIsOnline';

interface SaveStudentFooterProps {
  label: string;
  mutation: { isPending: boolean; isSuccess: boolean; error: Error | null };
  onSave: () => void;
}

export function SaveStudentFooter({ label, mutation, onSave }: SaveStudentFooterProps) {
  const { t } = useTranslation('students');
  const isOnline = useIsOnline();
  return (
    <>
      <ErrorNotice error={mutation.error} />
      {!isOnline && (
        <Text variant="caption" color="textMuted" className="text-center">
          {t('form.offline')}
        </Text>
      )}
      <Button
        label={label}
        isBusy={mutation.isPending || mutation.isSuccess}
        isDisabled={!isOnline}
        onPress={onSave}
      />
    </>
  );
}
