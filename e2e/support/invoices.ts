import { randomUUID } from 'node:crypto';

import type { APIRequestContext } from '@playwright/test';

import { getLocalDate } from './dates';
import type { TestAccount } from './fixtures';

export const PATIENT_CPF = '11144477735';

/** Creates a patient who paid 200.00 today. */
export async function createReceivedIncome(account: TestAccount, patientFields = {}) {
  const patient = await account.createPatient({ cpf: PATIENT_CPF, ...patientFields });
  const date = getLocalDate(Date.now());
  await account.callApi('POST', '/finance-entries', {
    id: randomUUID(),
    type: 'income',
    category: 'session',
    amount: '200.00',
    due_date: date,
    patient: patient.id,
    payment: { id: randomUUID(), date, method: 'pix' },
  });
}

export async function installCertificate(request: APIRequestContext, account: TestAccount) {
  const file = await (await request.get('/dev/certificate.pfx')).body();
  await account.callApi('PUT', '/certificate', { file: file.toString('base64'), password: 'enquadre-dev' });
}
