import type { ApiClient } from '@/api/client';
import { useServices } from '@/services/Services';
import type { SharedFile } from '@/services/sharing';

import { type ServerAction, useServerAction } from './useServerAction';

/** Downloads a PDF with `fetchPdf`, and opens the share sheet or the print dialog. */
export function usePdfExport(
  fetchPdf: (api: ApiClient) => Promise<SharedFile>,
): Record<'share' | 'print', ServerAction<[]>> {
  const { sharing } = useServices();
  return {
    share: useServerAction(async (api) => sharing.shareFile(await fetchPdf(api))),
    print: useServerAction(async (api) => sharing.printPdf(await fetchPdf(api))),
  };
}
