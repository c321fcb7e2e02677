import { screen } from '@testing-library/react-native';

import { fillField } from '@test/actions';
import { renderApp } from '@test/renderApp';

function renderTemplateScreen(overrides = {}) {
  const preview = { text: 'Hello!', text_with_note: 'Hello! Note: {note}', button_labels: ['Confirm'] };
  const settings = { personal_note: '', is_whatsapp_available: true, preview, ...overrides };
  return renderApp({
    route: { name: 'ReminderTemplate', params: undefined },
    handlers: { 'GET /reminder-settings': settings },
  });
}

it('previews the note as it is typed', async () => {
  await renderTemplateScreen();

  await fillField('Your note', 'Room 12\nR$& 200');

  expect(screen.getByText('Hello! Note: Room 12 R$& 200')).toBeOnTheScreen();
});

it('says when the server has no WhatsApp credentials', async () => {
  await renderTemplateScreen({ is_whatsapp_available: false });

  expect(await screen.findByText('WhatsApp messages are not set up on this server.')).toBeOnTheScreen();
});
