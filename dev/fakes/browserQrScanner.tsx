import { TextInput } from '../../src/components/inputs/TextInput';
import type { QrCameraProps, QrScanner } from '../../src/services/deviceInterfaces';
import { useColors } from '../../src/theme/ColorSchemeContext';

function QrContentInput({ onScan }: QrCameraProps) {
  const colors = useColors();
  return (
    <TextInput
      aria-label="QR content"
      placeholder="Type a code"
      placeholderTextColor={colors.onHeroMuted}
      style={{ flex: 1, textAlign: 'center', color: colors.onHero }}
      onSubmitEditing={({ nativeEvent }) => onScan(nativeEvent.text)}
    />
  );
}

/** Android stops asking after this many denials. */
const MAX_DENIAL_COUNT = 2;
let denialCount = 0;

/** A confirm dialog replaces the permission prompt, and a text input replaces the camera. */
export const browserQrScanner: QrScanner = {
  requestPermission: async () => {
    if (denialCount < MAX_DENIAL_COUNT && window.confirm('Allow Lapwing to use the camera?')) {
      return 'granted';
    }
    denialCount++;
    return denialCount < MAX_DENIAL_COUNT ? 'denied' : 'blocked';
  },
  openSettings: async () => {
    denialCount = 0;
    window.alert('A phone opens its Settings app here.');
  },
  Camera: QrContentInput,
};
