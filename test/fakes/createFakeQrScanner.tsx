import { View } from 'react-native';
import type { CameraPermission, QrCameraProps } from '../../src/services/deviceInterfaces';

export const QR_CAMERA_TEST_ID = 'qr-camera';

/** Simulate a scan with `fireEvent(screen.getByTestId(QR_CAMERA_TEST_ID), 'scan', content)`. */
function FakeQrCamera(props: QrCameraProps) {
  return <View testID={QR_CAMERA_TEST_ID} {...props} />;
}

export function createFakeQrScanner() {
  return {
    requestPermission: jest.fn<Promise<CameraPermission>, []>(async () => 'granted'),
    openSettings: jest.fn(async () => {}),
    Camera: FakeQrCamera,
  };
}
