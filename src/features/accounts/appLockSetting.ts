import type { SecureStorage } from '@/services/storage';

/** `unset` means that the lock has not been offered yet. */
export type AppLockSetting = 'on' | 'off' | 'unset';

// The setting is stored beside the token, since on iOS both outlive a reinstallation.
function getStorageKey(accountId: string): string {
  return `app-lock.${accountId}`;
}

export async function readAppLockSetting(storage: SecureStorage, accountId: string): Promise<AppLockSetting> {
  return ((await storage.getItem(getStorageKey(accountId))) ?? 'unset') as AppLockSetting;
}

export function writeAppLockSetting(
  storage: SecureStorage,
  accountId: string,
  setting: AppLockSetting,
): Promise<void> {
  return storage.setItem(getStorageKey(accountId), setting);
}

export function removeAppLockSetting(storage: SecureStorage, accountId: string): Promise<void> {
  return storage.removeItem(getStorageKey(accountId));
}
