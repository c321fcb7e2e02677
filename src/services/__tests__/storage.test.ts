import { setItemAsync } from 'expo-secure-store';

import { deviceSecureStorage } from '../storage';

jest.mock('expo-secure-store', () => ({
  setItemAsync: jest.fn(),
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'this-device-only',
}));

it('stores secrets for this device only', async () => {
  await deviceSecureStorage.setItem('key', 'value');

  expect(setItemAsync).toHaveBeenCalledWith('key', 'value', { keychainAccessible: 'this-device-only' });
});
