import { act, screen, userEvent } from '@testing-library/react-native';

import { fillField, pressButton } from '@test/actions';
import { buildFormulation, buildNote } from '@test/factories/records';
import { createErrorResponse } from '@test/FakeServer';
import { renderApp } from '@test/renderApp';

describe.each([
  {
    kind: 'note',
    path: '/notes/note-1',
    route: { name: 'NoteDetail', params: { noteId: 'note-1' } },
    buildText: buildNote,
    fieldName: 'plan',
    fieldLabel: 'Treatment plan',
  },
  {
    kind: 'formulation',
    path: '/formulations/patient-1',
    route: { name: 'PatientRecord', params: { patientId: 'patient-1', tab: 'formulation' } },
    buildText: buildFormulation,
    fieldName: 'body',
    fieldLabel: 'Case formulation',
  },
])('$kind', ({ kind, path, route, buildText, fieldName, fieldLabel }) => {
  /** The fake server accepts an edit only of its current revision. */
  async function renderText() {
    let storedText = buildText({ revision_number: 2 });
    const { server } = await renderApp({
      route,
      handlers: {
        [`GET ${path}`]: () => storedText,
        [`GET ${path}/revisions`]: {
          results: [buildText({ [fieldName]: 'Texto antigo' })],
          next_cursor: null,
        },
        [`PUT ${path}`]: ({ body }) => {
          if (body.base_revision_id !== storedText.revision_id) {
            return createErrorResponse(412, 'revision_conflict')();
          }
          storedText = { ...storedText, ...body };
        },
      },
    });
    return {
      server,
      getLastEdit: () => server.getBodies(`PUT ${path}`).at(-1),
      editOnOtherDevice: () => {
        storedText = buildText({ revision_id: 'revision-2', [fieldName]: 'Texto do tablet' });
      },
    };
  }

  async function saveEdit(text: string) {
    await pressButton(`Edit ${kind}`);
    await fillField(fieldLabel, text);
    await pressButton('Save to the record');
  }

  async function renderConflict() {
    const context = await renderText();
    await pressButton(`Edit ${kind}`);
    await fillField(fieldLabel, 'Texto do celular');
    context.editOnOtherDevice();
    await pressButton('Save to the record');
    return context;
  }

  async function saveChoice(name: RegExp) {
    await userEvent.press(await screen.findByRole('radio', { name }));
    await pressButton('Save my choice');
    await screen.findByText('Saved');
  }

  it('shows an earlier revision', async () => {
    await renderText();

    await pressButton('1 earlier version');

    expect(await screen.findByText('Texto antigo')).toBeOnTheScreen();
  });

  it('sends nothing for an unchanged text', async () => {
    const { getLastEdit } = await renderText();

    await saveEdit(`${buildText()[fieldName]} `);

    await screen.findByText(/saved$/);
    expect(getLastEdit()).toBeUndefined();
  });

  it('bases a second offline edit on the first', async () => {
    const { server } = await renderText();
    await screen.findByRole('button', { name: `Edit ${kind}` });
    await act(() => server.setConnected(false));
    await saveEdit('Primeira edição');
    await saveEdit('Segunda edição');
    await screen.findByText('Segunda edição');

    await act(() => server.setConnected(true));
    await act(() => jest.advanceTimersByTimeAsync(1000));

    const [firstEdit, secondEdit] = server.getBodies(`PUT ${path}`);
    expect(secondEdit.base_revision_id).toBe(firstEdit.revision_id);
  });

  it('requires a choice between the conflicting texts', async () => {
    await renderConflict();

    await pressButton('Save my choice');

    expect(await screen.findByText('Choose one of the two texts.')).toBeOnTheScreen();
  });

  it("saves the local text over the other device's revision", async () => {
    const { getLastEdit } = await renderConflict();

    await saveChoice(/Texto do celular/);

    expect(getLastEdit()).toMatchObject({ base_revision_id: 'revision-2', [fieldName]: 'Texto do celular' });
  });

  it('sends the local text along when the remote one is chosen', async () => {
    const { getLastEdit } = await renderConflict();

    await saveChoice(/Texto do tablet/);

    expect(getLastEdit()).toMatchObject({
      [fieldName]: 'Texto do tablet',
      conflicting_text: { [fieldName]: 'Texto do celular' },
    });
  });

  it('reopens an unresolved conflict from its draft', async () => {
    const { server } = await renderConflict();
    await screen.findByText('Texto do tablet');
    await pressButton('Close');
    await act(() => server.broadcastInvalidation('notes', 'formulations'));
    await screen.findByText('Texto do tablet');

    await pressButton('Continue draft');
    await pressButton('Save to the record');

    expect(await screen.findByRole('radio', { name: /Texto do celular/ })).toBeOnTheScreen();
  });

  it('resolves a conflict that the outbox meets after a reconnect', async () => {
    const { server, editOnOtherDevice, getLastEdit } = await renderText();
    await screen.findByRole('button', { name: `Edit ${kind}` });
    await act(() => server.setConnected(false));
    await saveEdit('Texto do celular');
    await screen.findByText('pending sync');
    editOnOtherDevice();
    await act(() => server.setConnected(true));

    await pressButton(/1 change was not accepted/);
    await pressButton('Edit');
    await saveChoice(/Texto do celular/);

    expect(getLastEdit()).toMatchObject({ base_revision_id: 'revision-2', [fieldName]: 'Texto do celular' });
  });
});
