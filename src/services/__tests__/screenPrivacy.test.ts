import { enableAppSwitcherProtectionAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import { Platform } from 'react-native';

import { deviceScreenPrivacy } from '../screenPrivacy';

jest.mock('expo-screen-capture', () => ({
  enableAppSwitcherProtectionAsync: jest.fn(),
  preventScreenCaptureAsync: jest.fn(),
}));

it("uses the platform's app switcher protection", async () => {
  await deviceScreenPrivacy.hideFromAppSwitcher();

  expect(
    Platform.OS === 'ios' ? enableAppSwitcherProtectionAsync : preventScreenCaptureAsync,
  ).toHaveBeenCalled();
});

it('passes a new key on each call on Android, so that a recreated activity is protected', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  await deviceScreenPrivacy.hideFromAppSwitcher();
  await deviceScreenPrivacy.hideFromAppSwitcher();

  const [[firstKey], [secondKey]] = jest.mocked(preventScreenCaptureAsync).mock.calls.slice(-2);
  expect(secondKey).not.toBe(firstKey);
});
