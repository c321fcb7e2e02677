import { useMutation } from '@tanstack/react-query';

import type { ApiClient } from '@/api/client';
import { translateError } from '@/api/errorMessages';
import { useSyncClient } from '@/sync/SyncClient';

import { useToast } from '../overlays/ToastProvider';

export type ServerAction<Arguments extends unknown[]> = {
  run: (...args: Arguments) => void;
  isRunning: boolean;
};

/**
 * For actions that need the server now, such as an export. Data entry goes through the outbox instead.
 * A failure, a missing connection included, shows as a toast.
 */
export function useServerAction<Arguments extends unknown[] = []>(
  performAction: (api: ApiClient, ...args: Arguments) => Promise<unknown>,
  invalidatedResources: string[] = [],
): ServerAction<Arguments> {
  const client = useSyncClient();
  const showToast = useToast();
  const { mutate, isPending } = useMutation({
    mutationFn: (args: Arguments) => performAction(client.api, ...args),
    onError: (error) => showToast({ message: translateError(error), isError: true }),
    onSettled: () => client.invalidateResources(invalidatedResources),
  });
  return { run: (...args) => mutate(args), isRunning: isPending };
}
