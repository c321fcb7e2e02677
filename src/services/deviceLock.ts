import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';

/** The phone's biometrics or passcode. */
export type DeviceLock = {
  isAvailable(): Promise<boolean>;
  authenticate(prompt: string): Promise<boolean>;
};

export const systemDeviceLock: DeviceLock = {
  isAvailable: async () => (await getEnrolledLevelAsync()) !== SecurityLevel.NONE,
  authenticate: async (prompt) => (await authenticateAsync({ promptMessage: prompt })).success,
};
