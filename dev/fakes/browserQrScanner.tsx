import { TextInput } from '../../src/components/inputs/TextInput';
import type { QrCameraProps, QrScanner } from '../../src/services/deviceInterfaces';
import { useColors } from '../../src/theme/ColorSchemeContext';

function QrContentInput({ onScan }: QrCameraProps) {
  const colors = useColors();
  return (
    <TextInput
      aria-label="QR content"
      placeholder="Type a code, press Enter"
      placeholderTextColor={colors.onHeroMuted}
      style={{ flex: 1, textAlign: 'center', color: colors.onHero }}
      onSubmitEditing={({ nativeEvent }) => onScan(nativeEvent.text)}
    />
  );
}

/** A confirm dialog replaces the permission prompt, and a text input replaces the camera. */
export const browserQrScanner: QrScanner = {
  requestPermission: async () =>
    window.confirm('Allow Lapwing to use the camera?') ? 'granted' : 'denied',
  openSettings: async () => window.alert('A phone opens its Settings app here.'),
  Camera: QrContentInput,
};
