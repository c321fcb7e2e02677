import { randomUUID } from 'expo-crypto';
import { enableAppSwitcherProtectionAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import { Platform } from 'react-native';

export type ScreenPrivacy = { hideFromAppSwitcher(): Promise<void> };

const MAX_BLUR_INTENSITY = 1;

export const deviceScreenPrivacy: ScreenPrivacy = {
  // Android hides the preview only through FLAG_SECURE, which also blocks screenshots. A recreated activity
  // loses the flag, and expo-screen-capture sets it again only for a new key.
  hideFromAppSwitcher: () =>
    Platform.OS === 'ios'
      ? enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY)
      : preventScreenCaptureAsync(randomUUID()),
};
