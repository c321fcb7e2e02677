import type { Page } from '@playwright/test';

/** Opens `url` in another tab, as the patient does on another phone. */
export async function openPatientPage(page: Page, url: string) {
  const patientPage = await page.context().newPage();
  await patientPage.goto(url);
  return patientPage;
}

export function openChat(page: Page, phone: string) {
  return openPatientPage(page, `/dev/whatsapp/${phone}`);
}

/** Follows the link of the WhatsApp message that has `messageText`, or of the only message with a link. */
export async function openWhatsAppLink(page: Page, phone: string, messageText?: string) {
  const patientPage = await openChat(page, phone);
  await patientPage.getByRole('article').filter({ hasText: messageText }).getByRole('link').click();
  return patientPage;
}
