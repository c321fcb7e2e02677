import { readFile } from '@/api/client';
import { usePdfExport } from '@/components/data/usePdfExport';
import { type ServerAction, useServerAction } from '@/components/data/useServerAction';
import { useServices } from '@/services/Services';

import type { Invoice } from './queries';

export function useNfseFiles(
  invoice: Invoice,
): Record<'sharePdf' | 'printPdf' | 'shareXml', ServerAction<[]>> {
  const { sharing } = useServices();
  const options = { params: { path: { id: invoice.id } }, parseAs: 'arrayBuffer' } as const;
  const baseName = `NFS-e ${invoice.number}`;
  const pdfExport = usePdfExport((api) =>
    readFile(api.GET('/invoices/{id}/pdf', options), `${baseName}.pdf`),
  );
  const shareXml = useServerAction(async (api) =>
    sharing.shareFile(await readFile(api.GET('/invoices/{id}/xml', options), `${baseName}.xml`)),
  );
  return { sharePdf: pdfExport.share, printPdf: pdfExport.print, shareXml };
}
