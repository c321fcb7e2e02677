import { authenticateAsync, getEnrolledLevelAsync } from 'expo-local-authentication';

import { systemDeviceLock } from '../deviceLock';

jest.mock('expo-local-authentication', () => ({
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
  SecurityLevel: { NONE: 0 },
}));

it.each([
  [0, false],
  [1, true],
])('reports security level %i as available=%s', async (level, expectedAvailability) => {
  jest.mocked(getEnrolledLevelAsync).mockResolvedValue(level);

  expect(await systemDeviceLock.isAvailable()).toBe(expectedAvailability);
});

it('treats a cancelled prompt as a failure', async () => {
  jest.mocked(authenticateAsync).mockResolvedValue({ success: false, error: 'user_cancel' });

  expect(await systemDeviceLock.authenticate('Unlock')).toBe(false);
});
