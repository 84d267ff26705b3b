import { Camera, CameraView } from 'expo-camera';
import { openSettings } from 'expo-linking';
import { StyleSheet } from 'react-native';
import type { QrCameraProps, QrScanner } from '../services/deviceInterfaces';

function QrCamera({ onScan, onError }: QrCameraProps) {
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
      onBarcodeScanned={({ data }) => onScan(data)}
      onMountError={onError}
    />
  );
}

export const qrScanner: QrScanner = {
  async requestPermission() {
    const { granted, canAskAgain } = await Camera.requestCameraPermissionsAsync();
    if (granted) {
      return 'granted';
    }
    return canAskAgain ? 'denied' : 'blocked';
  },
  openSettings,
  Camera: QrCamera,
};
