import { readFileSync } from 'node:fs';

import type { Page } from '@playwright/test';

import { getButton } from './actions';

const SAMPLE_PATH = 'server/enquadre/patient_import/tests/samples/clinic_export.csv';

/** Picks a CSV in the encoding that Excel uses on Windows. The default has 5 new, 1 repeated and 2 bad rows. */
export async function chooseSpreadsheet(page: Page, text = readFileSync(SAMPLE_PATH, 'utf8')) {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, /^(Choose a file|Escolher arquivo)$/).click();
  await (
    await fileChooser
  ).setFiles({ name: 'pacientes.csv', mimeType: 'text/csv', buffer: Buffer.from(text, 'latin1') });
}
