import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Toast } from 'toastify-react-native';
import { useIsOnline } from '../../hooks/useIsOnline';
import { type PdfSource, useSharePdf } from '../../hooks/useSharePdf';
import { Button } from '../buttons/Button';
import { OfflineCaption } from '../feedback/OfflineCaption';
import { showErrorToast } from '../feedback/toasts';

interface SharePdfButtonProps extends PdfSource {
  label: string;
  variant?: 'primary' | 'secondary';
}

export function SharePdfButton({ label, variant, ...source }: SharePdfButtonProps) {
  const { t } = useTranslation('documents');
  const isOnline = useIsOnline();
  const { sharePdf, isDownloading } = useSharePdf(source, {
    onDownloadError: showErrorToast,
    onShareError: () => Toast.error(t('shareFailed')),
  });
  return (
    <View className="gap-2">
      {!isOnline && <OfflineCaption message={t('offline')} />}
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
