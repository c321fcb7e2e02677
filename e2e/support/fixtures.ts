import { randomUUID } from 'node:crypto';

import { type APIRequestContext, test as baseTest, expect, type Page } from '@playwright/test';

export { expect };

export type TestAccount = Awaited<ReturnType<typeof createAccount>>;

/** Returns a function that calls the API with `token`, and fails on an error status. */
export function createApiCaller(request: APIRequestContext, token: string) {
  return async (method: string, path: string, data?: object) => {
    const response = await request.fetch(path, {
      method,
      data,
      headers: { Authorization: `Token ${token}` },
    });
    await expect(response).toBeOK();
    return response.status() === 204 ? undefined : response.json();
  };
}

/** `fields` takes plan, subscription_active, language, cpf and reg_number. */
export async function createAccount(request: APIRequestContext, fields = {}) {
  const response = await request.post('/dev/accounts', {
    data: { language: 'en', plan: 'performance', ...fields },
  });
  const { email, password, token } = await response.json();
  const callApi = createApiCaller(request, token);
  return {
    id: (await callApi('GET', '/account')).id,
    email,
    password,
    token,
    callApi,
    createPatient: (patientFields = {}) =>
      callApi('POST', '/patients', {
        id: randomUUID(),
        name: 'Marina Albuquerque',
        birth_date: '1992-03-14',
        phone: createPhoneNumber(),
        default_price: '200.00',
        ...patientFields,
      }),
    createSession: (sessionFields: { patient: string; start: string; [name: string]: unknown }) =>
      callApi('POST', '/sessions', {
        id: randomUUID(),
        duration_minutes: 50,
        modality: 'in_person',
        price: '200.00',
        ...sessionFields,
      }),
  };
}

/** The dev WhatsApp page has one chat per number, so no two patients may share one. */
export function createPhoneNumber() {
  return `+551198${String(Math.floor(Math.random() * 1e6)).padStart(6, '0')}1`;
}

/** Opens the app with a stored sign-in, as on any day after the first. */
export async function openApp(page: Page, { id, token }: { id: string; token: string }) {
  await page.goto('/dev');
  await page.evaluate(
    (credentials) => {
      localStorage.setItem('secure.credentials.v1', JSON.stringify(credentials));
      localStorage.setItem(`secure.app-lock.${credentials.accountId}`, 'off');
    },
    { accountId: id, token },
  );
  await page.goto('/');
}

/** Runs every periodic scan as if it were `currentTime`, in epoch milliseconds. */
export async function runScans(request: APIRequestContext, currentTime = Date.now()) {
  await expect(
    await request.post('/dev/scans', { data: { current_time: new Date(currentTime).toISOString() } }),
  ).toBeOK();
}

export const test = baseTest.extend<{ account: TestAccount }>({
  account: async ({ request }, provide) => provide(await createAccount(request)),
  page: async ({ page }, provide) => {
    const uncaughtErrors: Error[] = [];
    page.on('pageerror', (error) => uncaughtErrors.push(error));
    await provide(page);
    expect(uncaughtErrors).toEqual([]);
  },
});
