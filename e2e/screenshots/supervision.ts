import { getButton, getField, selectTab } from '../support/actions';
import { openApp } from '../support/fixtures';
import { capturePdfPage, waitForDownload } from '../support/pdf';
import { test } from '../support/screenshotFixtures';

const LONG_ALIAS = 'Senhora das orquídeas do terceiro andar, encaminhada em março';

test('cases and opinions', async ({ page, t, captureScreen, openSeededApp }) => {
  await openSeededApp();
  await selectTab(page, t('tabs.supervision'));
  await captureScreen('supervision');
  await getButton(page, t('supervision:opinions.plural')).click();
  await captureScreen('supervision-opinions');
  await getButton(page, t('supervision:opinions.add')).click();
  await captureScreen('supervision-case-picker');
  await getButton(page, /^Ipê/).click();
  await captureScreen('supervision-opinion-form');
  await getButton(page, t('actions.close')).click();
  await getButton(page, t('actions.back')).click();
  await getButton(page, /^Ipê/).click();
  await captureScreen('supervision-case');
  await getButton(page, /As faltas parecem/).click();
  await captureScreen('supervision-opinion');
  const pdfPath = await waitForDownload(page, () => getButton(page, t('pdf.share')).click());
  capturePdfPage(pdfPath, 'supervision-opinion-pdf');
});

test('groups and meetings', async ({ page, t, captureScreen, openSeededApp }) => {
  await openSeededApp();
  await selectTab(page, t('tabs.supervision'));
  await getButton(page, t('supervision:meetings.plural')).click();
  await captureScreen('supervision-meetings');
  await getButton(page, t('actions.back')).click();
  await getButton(page, t('supervision:groups.plural')).click();
  await captureScreen('supervision-groups');
  await getButton(page, /^Clínica de adultos/).click();
  await captureScreen('supervision-group');
  await getButton(page, t('supervision:groups.edit')).click();
  await captureScreen('supervision-group-form');
  await getButton(page, t('actions.close')).click();
  await getButton(page, /Diego apresentou/).click();
  await captureScreen('supervision-meeting');
  await getButton(page, t('supervision:meetings.edit')).click();
  await captureScreen('supervision-meeting-form');
});

test('first case, offline', async ({ page, context, account, t, captureScreen }) => {
  await openApp(page, account);
  await selectTab(page, t('tabs.supervision'));
  await captureScreen('supervision-empty');
  await getButton(page, t('supervision:cases.addFirst')).click();
  await getField(page, t('supervision:cases.alias')).fill(LONG_ALIAS);
  await getButton(page, t('actions.close')).click();
  await getButton(page, t('supervision:cases.addFirst')).click();
  await getField(page, t('supervision:cases.summary')).fill(
    'Luto recente. Contato da filha: (11) 98765-4321.',
  );
  await captureScreen('supervision-case-form');
  await context.setOffline(true);
  await getButton(page, t('actions.save')).click();
  await captureScreen('supervision-case-form-warning');
  await getButton(page, t('supervision:identifiers.saveAnyway')).click();
  await captureScreen('supervision-case-offline');
});
