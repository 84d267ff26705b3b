import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { useServices } from '../../providers/ServicesContext';
import type { Schema } from '../../services/apiTypes';
import { Button } from '../buttons/Button';
import { Text } from '../text/Text';
import { CameraNotice, type CameraProblem } from './CameraNotice';
import { CentreResults } from './CentreResults';
import { CentreSearchField } from './CentreSearchField';
import { ScannerModal } from './ScannerModal';

/** Finds a centre by name or by QR code. It fills the height that its parent leaves. */
export function CentrePicker({ onSelect }: { onSelect: (centre: Schema<'Centre'>) => void }) {
  const { t } = useTranslation('connect');
  const { qrScanner } = useServices();
  const [searchText, setSearchText] = useState('');
  const [scannerState, setScannerState] = useState<'closed' | 'open' | CameraProblem>('closed');
  const hasCameraProblem = scannerState !== 'closed' && scannerState !== 'open';

  const openScanner = async () => {
    Keyboard.dismiss();
    const permission = await qrScanner.requestPermission().catch(() => 'unavailable' as const);
    setScannerState(permission === 'granted' ? 'open' : permission);
  };

  const selectCentre = (centre: Schema<'Centre'>) => {
    Keyboard.dismiss();
    setScannerState('closed');
    onSelect(centre);
  };

  return (
    <View className="grow gap-3">
      <CentreSearchField value={searchText} onChange={setSearchText} />
      <CentreResults search={searchText.trim()} onSelect={selectCentre} />
      <View className="grow justify-end gap-3 pt-3">
        {hasCameraProblem ? (
          <CameraNotice problem={scannerState} />
        ) : (
          <Text variant="caption" color="textMuted" className="text-center">
            {t('scan.hint')}
          </Text>
        )}
        <Button
          variant="secondary"
          icon="qrcode-scan"
          label={t('scan.button')}
          onPress={openScanner}
        />
      </View>
      {scannerState === 'open' && (
        <ScannerModal
          onResolve={selectCentre}
          onCameraError={() => setScannerState('unavailable')}
          onClose={() => setScannerState('closed')}
        />
      )}
    </View>
  );
}
