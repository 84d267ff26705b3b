import { StatusBar } from 'expo-status-bar';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useResolveQrCode } from '../../hooks/useCentres';
import { useServices } from '../../providers/ServicesContext';
import type { Schema } from '../../services/apiTypes';
import { MaxFontScaleContext, REDUCED_MAX_FONT_SCALE } from '../../theme/MaxFontScaleContext';
import { ThemeScope } from '../../theme/ThemeScope';
import { Button } from '../buttons/Button';
import { IconButton } from '../buttons/IconButton';
import { ErrorNotice } from '../feedback/ErrorNotice';
import { LiveText } from '../text/LiveText';
import { Text } from '../text/Text';
import { ScanFrame } from './ScanFrame';

interface ScannerModalProps {
  onResolve: (centre: Schema<'Centre'>) => void;
  onCameraError: () => void;
  onClose: () => void;
}

/** The camera runs for as long as this is mounted. */
export function ScannerModal({ onResolve, onCameraError, onClose }: ScannerModalProps) {
  const { t } = useTranslation(['connect', 'common']);
  const { qrScanner, haptics } = useServices();
  const insets = useSafeAreaInsets();
  const resolveQrCode = useResolveQrCode();
  // The camera reports a code many times a second, which is faster than state updates.
  const hasScannedRef = useRef(false);

  const handleScan = (qrContent: string) => {
    if (!hasScannedRef.current) {
      hasScannedRef.current = true;
      haptics.playSelection();
      resolveQrCode.mutate(qrContent, { onSuccess: onResolve });
    }
  };

  const resumeScanning = () => {
    resolveQrCode.reset();
    hasScannedRef.current = false;
  };

  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={t('scan.title')}
      onRequestClose={onClose}
    >
      <ThemeScope>
        <MaxFontScaleContext value={REDUCED_MAX_FONT_SCALE}>
          <StatusBar style="light" />
          <View
            className="flex-1 bg-hero"
            style={{ paddingTop: insets.top }}
            onAccessibilityEscape={onClose}
          >
            <View className="min-h-14 flex-row items-center gap-1 pl-1 pr-4">
              <IconButton icon="close" color="onHero" label={t('common:close')} onPress={onClose} />
              <Text variant="section" color="onHero" role="heading" className="flex-1">
                {t('scan.title')}
              </Text>
            </View>
            <View className="flex-1 overflow-hidden">
              <qrScanner.Camera onScan={handleScan} onError={onCameraError} />
              <ScanFrame />
            </View>
            <View
              className="gap-2.5 bg-surface px-4 pt-4"
              style={{ paddingBottom: 12 + insets.bottom }}
            >
              {resolveQrCode.isError ? (
                <>
                  <ErrorNotice error={resolveQrCode.error} />
                  <Button label={t('scan.again')} onPress={resumeScanning} />
                </>
              ) : (
                <LiveText variant="bodyStrong" className="py-1 text-center">
                  {t(resolveQrCode.isPending ? 'scan.checking' : 'scan.instruction')}
                </LiveText>
              )}
              <Button variant="plain" label={t('scan.search')} onPress={onClose} />
            </View>
          </View>
        </MaxFontScaleContext>
      </ThemeScope>
    </Modal>
  );
}
