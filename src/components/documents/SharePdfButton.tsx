import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useIsOnline } from '../../hooks/useIsOnline';
import { type PdfSource, useSharePdf } from '../../hooks/useSharePdf';
import { Button } from '../buttons/Button';
import { ErrorNotice } from '../feedback/ErrorNotice';
import { Notice } from '../feedback/Notice';
import { Text } from '../text/Text';

interface SharePdfButtonProps extends PdfSource {
  label: string;
  variant?: 'primary' | 'secondary';
}

export function SharePdfButton({ label, variant, ...source }: SharePdfButtonProps) {
  const { t } = useTranslation('documents');
  const isOnline = useIsOnline();
  const { sharePdf, isDownloading, downloadError, hasShareFailed } = useSharePdf(source);
  useAnnouncement(hasShareFailed ? t('shareFailed') : undefined);
  return (
    <View className="gap-2">
      {isOnline ? (
        <ErrorNotice error={downloadError} />
      ) : (
        <Text variant="caption" color="textMuted" className="text-center">
          {t('offline')}
        </Text>
      )}
      {hasShareFailed && (
        <Notice tone="danger" icon="alert-circle-outline" message={t('shareFailed')} />
      )}
      <Button
        label={label}
        icon="share-variant-outline"
        variant={variant}
        isBusy={isDownloading}
        isDisabled={!isOnline}
        onPress={sharePdf}
      />
    </View>
  );
}
