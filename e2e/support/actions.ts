import type { Page } from '@playwright/test';

import { getLocalDate } from './dates';

/** Screens under the current one stay in the document, so text is looked up among visible elements. */
export function getText(page: Page, text: string | RegExp) {
  return page.getByText(text).filter({ visible: true });
}

/** A string must equal the whole name. Pass a pattern for a row, whose name is all of its text. */
export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

export function getField(page: Page, label: string) {
  return page.getByRole('textbox', { name: label, exact: true });
}

/** Selects a main tab or a sub-tab. */
export function selectTab(page: Page, name: string | RegExp) {
  return page.getByRole('tab', { name, exact: true }).click();
}

/** Presses the button of the open sheet whose name contains `name`. */
export function selectOption(page: Page, name: string) {
  return page.getByRole('dialog').getByRole('button', { name }).click();
}

/** Opens a patient's record from any main tab. */
export async function openRecord(page: Page, patientName: string, subTabName?: string) {
  await selectTab(page, /^(Patients|Pacientes)$/);
  await page.getByRole('searchbox').fill(patientName);
  await getButton(page, new RegExp(patientName)).click();
  if (subTabName) {
    await selectTab(page, subTabName);
  }
}

/** Sets a date field to YYYY-MM-DD, or a time field to HH:mm. */
export async function pickDateTime(page: Page, label: string, value: string) {
  await getButton(page, new RegExp(`^${label}:`)).click();
  await page.getByRole('dialog').locator('input').fill(value);
  await getButton(page, 'OK').click();
}

/** Moves the agenda to the date of `instant`, which is today or less than a month ahead. */
export async function openAgendaDate(page: Page, instant: string) {
  const date = getLocalDate(instant);
  await getButton(page, /^(Go to date|Ir para a data)$/).click();
  if (date.slice(0, 7) !== getLocalDate(Date.now()).slice(0, 7)) {
    await page.getByTestId('month-picker.header.rightArrow').click();
  }
  await page.getByTestId(`month-picker.day_${date}`).click();
}

export async function submitSignIn(page: Page, { email, password }: { email: string; password: string }) {
  await getField(page, 'E-mail').fill(email);
  await getField(page, 'Password').fill(password);
  await getButton(page, 'Sign in').click();
}

export async function submitPatientForm(page: Page, { name, phone }: { name: string; phone: string }) {
  await getField(page, 'Name').fill(name);
  await pickDateTime(page, 'Birth date', '1990-05-17');
  await getField(page, 'Phone').fill(phone);
  await getField(page, 'Session price').fill('220,00');
  await getButton(page, 'Add patient').click();
}
