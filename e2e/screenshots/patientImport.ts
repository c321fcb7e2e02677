import { getButton, selectTab } from '../support/actions';
import { openApp } from '../support/fixtures';
import { chooseSpreadsheet } from '../support/patientImport';
import { test } from '../support/screenshotFixtures';

test('patient import', async ({ page, account, t, captureScreen }) => {
  const replaceButton = getButton(page, t('patientImport:preview.replace'));
  await account.createPatient();
  await openApp(page, account);
  await selectTab(page, t('tabs.patients'));
  await getButton(page, t('actions.more')).click();
  await getButton(page, t('patients:import')).click();
  await captureScreen('import-file');
  await chooseSpreadsheet(page, `Nome;Celular${'\nAna;11987654321'.repeat(5001)}`);
  await page.getByRole('alert').waitFor();
  await captureScreen('import-file-refused');
  await chooseSpreadsheet(page, 'Ana Lopes;11987654321;terça');
  await replaceButton.waitFor();
  await captureScreen('import-unmapped');

  await replaceButton.click();
  await chooseSpreadsheet(page);
  await replaceButton.waitFor();
  await captureScreen('import-new');
  await getButton(page, /Bento/).click();
  await captureScreen('import-row');
  await getButton(page, t('actions.close')).click();
  for (const status of ['duplicate', 'invalid']) {
    await selectTab(page, new RegExp(t(`patientImport:statuses.${status}`)));
    await captureScreen(`import-${status}`);
  }
  await page.getByRole('radio', { name: t('patientImport:preview.sections.columns') }).click();
  await captureScreen('import-columns');
  await getButton(page, /CONVÊNIO/).click();
  await captureScreen('import-column-field');
  await getButton(page, t('patientImport:fields.notes')).click();
  await getButton(page, t('patientImport:preview.import', { count: 4 })).click();
  await captureScreen('import-consent');
  await getButton(page, t('patientImport:consent.no')).click();
  await getButton(page, t('patientImport:result.showPatients')).waitFor();
  await captureScreen('import-result');
});
