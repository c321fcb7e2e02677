import { act, screen, waitFor } from '@testing-library/react-native';

import { fillField, pickDateTime, pressButton } from '@test/actions';
import { buildPage } from '@test/factories/pages';
import {
  buildMeeting,
  buildOpinion,
  buildSupervisionCase,
  buildSupervisionGroup,
} from '@test/factories/supervision';
import { createErrorResponse, type RouteHandler } from '@test/FakeServer';
import { renderApp } from '@test/renderApp';

function renderSupervision(handlers: Record<string, RouteHandler> = {}) {
  return renderApp({
    tab: 'Supervision',
    handlers: {
      'GET /supervision-cases': buildPage(buildSupervisionCase()),
      'GET /supervision-groups': [buildSupervisionGroup()],
      'GET /opinions': buildPage(buildOpinion()),
      'GET /meetings': buildPage(),
      'GET /meetings/upcoming': [],
      ...handlers,
    },
  });
}

async function openNewForm(name: string) {
  await pressButton('Add to supervision');
  await pressButton(name);
}

describe('the tab', () => {
  it.each([
    ['2027-04-20T12:00:00Z', /Adult clinic.*Today, 09:00/],
    ['2027-04-20T10:00:00Z', /Adult clinic.*Thursday, April 22, 19:00/],
  ])('with a meeting at %s, shows %s as the next one', async (date, expectedText) => {
    await renderSupervision({
      'GET /meetings/upcoming': [buildMeeting({ id: 'today', date }), buildMeeting()],
    });

    expect(await screen.findByRole('button', { name: expectedText })).toHaveTextContent(/^Next meeting/);
  });

  it('lists only the five most recent cases', async () => {
    const cases = [1, 2, 3, 4, 5, 6].map((number) => buildSupervisionCase({ id: `case-${number}` }));
    await renderSupervision({ 'GET /supervision-cases': buildPage(...cases) });

    expect(await screen.findAllByText('Ipê')).toHaveLength(5);
  });

  it.each([
    ['Cases', 'Add your first case'],
    ['Opinions', 'Write your first opinion'],
    ['Groups', 'Create your first group'],
    ['Meetings', 'Schedule your first meeting'],
  ])('has a call to action in the empty list of %s', async (listName, expectedLabel) => {
    await renderSupervision({
      'GET /supervision-cases': buildPage(),
      'GET /supervision-groups': [],
      'GET /opinions': buildPage(),
    });

    await pressButton(listName);

    expect(await screen.findByRole('button', { name: expectedLabel })).toBeOnTheScreen();
  });
});

describe('personal identifiers', () => {
  async function fillCaseWithCpf() {
    const { server } = await renderSupervision({ 'POST /supervision-cases': {} });
    await openNewForm('New case');
    await fillField('Alias', 'Jatobá');
    await fillField('Summary', 'Widower, CPF 529.982.247-25.');
    return server;
  }

  it('warns while the text holds one', async () => {
    await fillCaseWithCpf();

    expect(await screen.findByText(/seems to hold a CPF: 529.982.247-25/)).toBeOnTheScreen();
  });

  it.each([
    ['Keep editing', 0],
    ['Save anyway', 1],
  ])('after "%s", has sent %i cases', async (answer, expectedCount) => {
    const server = await fillCaseWithCpf();

    await pressButton('Save');
    await pressButton(answer);

    await waitFor(() => expect(server.getBodies('POST /supervision-cases')).toHaveLength(expectedCount));
  });
});

describe('drafts', () => {
  async function reopenUnsavedCase() {
    await renderSupervision({ 'POST /supervision-cases': {} });
    await openNewForm('New case');
    await fillField('Alias', 'Jatobá');
    await pressButton('Close');
    await openNewForm('New case');
  }

  it('restores the text of a closed editor', async () => {
    await reopenUnsavedCase();

    expect(await screen.findByLabelText('Alias')).toHaveDisplayValue('Jatobá');
  });

  it('does not restore a discarded draft', async () => {
    await reopenUnsavedCase();
    await pressButton('Discard draft');
    await pressButton('Discard');

    await openNewForm('New case');

    expect(await screen.findByLabelText('Alias')).toHaveDisplayValue('');
  });

  it('does not restore a saved draft', async () => {
    await reopenUnsavedCase();
    await pressButton('Save');
    await pressButton('Back');

    await openNewForm('New case');

    expect(await screen.findByLabelText('Alias')).toHaveDisplayValue('');
  });

  it("keeps another device's change to a field that the draft did not edit", async () => {
    const { server } = await renderSupervision();
    await pressButton(/^Ipê/);
    await pressButton('Edit case');
    await fillField('Alias', 'Jatobá');
    await pressButton('Close');
    server.handlers['GET /supervision-cases/case-1'] = buildSupervisionCase({ summary: 'From the tablet.' });
    await act(() => server.broadcastInvalidation('supervision-cases'));
    await screen.findByText('From the tablet.');

    await pressButton('Edit case');

    expect(await screen.findByLabelText('Summary')).toHaveDisplayValue('From the tablet.');
  });

  it('removes the drafts of a deleted case', async () => {
    const { services } = await renderSupervision({ 'DELETE /supervision-cases/case-1': {} });
    await pressButton(/^Ipê/);
    await pressButton('New opinion');
    await fillField('Opinion', 'Unfinished');
    await pressButton('Close');

    await pressButton('Delete case');
    await pressButton('Delete');
    await screen.findByText('Case deleted');

    expect(await services.keyValueStorage.getAllKeys()).not.toContainEqual(expect.stringContaining('drafts'));
  });
});

describe('saving', () => {
  it('sends only the changed field of a case', async () => {
    const { server } = await renderSupervision({ 'PATCH /supervision-cases/case-1': {} });
    await pressButton(/^Ipê/);
    await pressButton('Edit case');
    await fillField('Summary', 'Improving.');

    await pressButton('Save');

    await waitFor(() =>
      expect(server.getBodies('PATCH /supervision-cases/case-1')).toEqual([{ summary: 'Improving.' }]),
    );
  });

  it("converts a meeting's time from the account's time zone", async () => {
    const { server } = await renderSupervision({ 'POST /meetings': {} });
    await openNewForm('New meeting');
    await pickDateTime('Date', '2027-04-27');
    await pickDateTime('Time', '22:30');

    await pressButton('Save');

    await waitFor(() =>
      expect(server.getBodies('POST /meetings')).toMatchObject([
        { group: null, date: '2027-04-28T01:30:00.000Z' },
      ]),
    );
  });

  it('keeps the text of an opinion that the server refuses', async () => {
    await renderSupervision({ 'POST /opinions': createErrorResponse(404, 'not_found') });
    await openNewForm('New opinion');
    await pressButton(/^Ipê/);
    await fillField('Opinion', 'A long opinion.');

    await pressButton('Save');
    await screen.findByText('This item no longer exists.');

    expect(screen.getByLabelText('Opinion')).toHaveDisplayValue('A long opinion.');
  });
});

describe('offline', () => {
  async function saveEarlierOpinion() {
    const { server } = await renderSupervision();
    await pressButton(/^Ipê/);
    await screen.findByText('Revisit the contract.');
    await act(() => server.setConnected(false));
    await pressButton('New opinion');
    await pickDateTime('Date', '2027-04-01');
    await fillField('Opinion', 'An earlier opinion.');
    await pressButton('Save');
  }

  it('puts an unsent opinion in date order', async () => {
    await saveEarlierOpinion();

    await pressButton('Back');

    expect(
      await screen.findByRole('button', { name: /Opinion 1.*pending sync.*An earlier/ }),
    ).toBeOnTheScreen();
  });

  it('does not export an unsent opinion', async () => {
    await saveEarlierOpinion();

    expect(await screen.findByRole('button', { name: 'Share PDF' })).toBeDisabled();
  });

  async function saveMeeting() {
    const { server } = await renderSupervision();
    await openNewForm('New meeting');
    await act(() => server.setConnected(false));
    await pressButton('Save');
    await pressButton('Back');
  }

  it('says that a list of only unsent rows is incomplete', async () => {
    await saveMeeting();

    await pressButton('Meetings');

    expect(await screen.findByText(/^The rest of this list/)).toBeOnTheScreen();
  });

  it('lists an unsent meeting although the list was never loaded', async () => {
    await saveMeeting();

    await pressButton('Meetings');

    expect(await screen.findByRole('button', { name: /Today.*pending sync/ })).toBeOnTheScreen();
  });
});
