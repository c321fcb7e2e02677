import { randomUUID } from 'node:crypto';

import type { Locator, Page } from '@playwright/test';

import type { TestAccount } from './fixtures';

export const CERTIFICATE_PASSWORD = 'enquadre-dev';

const PREFILL_INPUTS = {
  address: 'Rua Harmonia, 480',
  city: 'São Paulo',
  fee: '220.00',
  frequency: 'weekly',
  duration_minutes: 50,
  modality: 'in_person',
};

/** Creates a contract with the recording clause, sends it, and returns the link's URL. */
export async function sendContract(account: TestAccount, patientId: string): Promise<string> {
  const id = randomUUID();
  const target = { patient: patientId, template: 'contract' };
  const { body } = await account.callApi('POST', '/document-prefill', { ...target, ...PREFILL_INPUTS });
  await account.callApi('POST', '/documents', { ...target, id, body, has_recording_clause: true });
  const sending = { request_id: randomUUID(), sends_on_whatsapp: false };
  return (await account.callApi('POST', `/documents/${id}/send`, sending)).url;
}

/** Presses `fileField` and picks a test certificate from the dev server. */
export async function pickCertificateFile(page: Page, fileField: Locator, { isExpired = false } = {}) {
  const response = await page.request.get(`/dev/certificate.pfx${isExpired ? '?expired' : ''}`);
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), fileField.click()]);
  await chooser.setFiles({
    name: 'helena-prado.pfx',
    mimeType: 'application/x-pkcs12',
    buffer: await response.body(),
  });
}
