import { getPermissionsAsync } from 'expo-notifications';
import { createPushService } from './createPushService';

jest.mock('expo-notifications', () => ({
  PermissionStatus: { GRANTED: 'granted' },
  getPermissionsAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

it.each([
  ['allowed', 'granted', { granted: true, status: 'granted', canAskAgain: true }],
  ['refused', 'denied', { granted: false, status: 'denied', canAskAgain: false }],
  [
    'never requested on Android 13',
    'undetermined',
    { granted: false, status: 'denied', canAskAgain: true },
  ],
  [
    'permitted but disabled on Android 13',
    'denied',
    { granted: true, status: 'denied', canAskAgain: true },
  ],
])('reports notifications that are %s as %s', async (_state, expectedPermission, response) => {
  (getPermissionsAsync as jest.Mock).mockResolvedValue(response);

  expect(await createPushService().getPermission()).toBe(expectedPermission);
});
