import { fireEvent, screen } from '@testing-library/react-native';

import { pressButton } from '@test/actions';
import { createErrorResponse, type RouteHandler } from '@test/FakeServer';
import { renderApp } from '@test/renderApp';

function renderTemplateScreen(saveWording: RouteHandler = {}) {
  return renderApp({
    route: { name: 'EditDocumentTemplate', params: { template: 'declaration' } },
    handlers: {
      'GET /document-templates': [
        {
          template: 'declaration',
          text: 'I see NAME weekly.',
          standard_text: 'Standard.',
          placeholders: ['{patient}'],
        },
      ],
      'PUT /document-templates': saveWording,
    },
  });
}

async function saveTemplate() {
  await pressButton('Save template');
  await screen.findByText('Template saved');
}

it('replaces the selected text with the chosen field', async () => {
  const { server } = await renderTemplateScreen();
  const selection = { start: 6, end: 10 };
  await fireEvent(await screen.findByLabelText('Declaration'), 'selectionChange', {
    nativeEvent: { selection },
  });

  await pressButton('Insert a field');
  await pressButton('{patient}');
  await saveTemplate();

  expect(server.getBodies('PUT /document-templates')).toEqual([
    { template: 'declaration', text: 'I see {patient} weekly.' },
  ]);
});

it('restores the standard text', async () => {
  const { server } = await renderTemplateScreen();

  await pressButton('Restore the standard text');
  await pressButton('Restore');
  await saveTemplate();

  expect(server.getBodies('PUT /document-templates')).toEqual([
    { template: 'declaration', text: 'Standard.' },
  ]);
});

it('names a field that the template does not have', async () => {
  const fieldError = { field: 'text', code: 'unknown_placeholder', params: { placeholder: '{age}' } };
  await renderTemplateScreen(createErrorResponse(400, fieldError.code, [fieldError]));

  await pressButton('Save template');

  expect(await screen.findByText(/has no field \{age\}/)).toBeOnTheScreen();
});
