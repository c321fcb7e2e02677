import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { pressButton } from '@test/actions';
import { buildAccount } from '@test/factories/accounts';
import { buildAssessmentInvitation, buildAssessmentResult, buildScale } from '@test/factories/assessments';
import { createErrorResponse, type RouteHandler } from '@test/FakeServer';
import { renderApp } from '@test/renderApp';

const route = { name: 'PatientRecord', params: { patientId: 'patient-1', tab: 'assessments' } } as const;
const scales = [buildScale(), buildScale({ id: 'gad7', short_name: 'GAD-7', topic: 'Anxiety symptoms' })];
const latestResult = buildAssessmentResult({ score: 8 });
const earlierResult = buildAssessmentResult({
  id: 'result-0',
  score: 12,
  band: 'severe',
  taken_at: '2027-03-30T13:00:00Z',
});
const anxietyResult = buildAssessmentResult({ id: 'result-2', scale_id: 'gad7', score: 5 });

/** `results` is newest first. */
function renderTab(results = [latestResult, earlierResult], handlers: Record<string, RouteHandler> = {}) {
  return renderApp({
    route,
    handlers: {
      'GET /scales': scales,
      'GET /assessments/invitations': [],
      'GET /assessment-results/latest': scales.flatMap(
        ({ id }) => results.find((row) => row.scale_id === id) ?? [],
      ),
      'GET /assessment-results': ({ query }) => ({
        results: results.filter((row) => row.scale_id === query.scale_id),
        next_cursor: null,
      }),
      ...Object.fromEntries(results.map((row) => [`GET /assessment-results/${row.id}`, row])),
      ...handlers,
    },
  });
}

describe('on the Basic plan', () => {
  it('shows the lock instead of the apply button', async () => {
    await renderApp({ route, account: buildAccount({ plan: 'basic' }) });

    expect(await screen.findByText('Part of the Performance plan')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Apply a scale' })).toBeNull();
  });
});

describe('results', () => {
  it('shows the band of the latest score', async () => {
    await renderTab();

    expect(await screen.findByText('of 27 · Mild')).toBeOnTheScreen();
  });

  it.each([
    [8, '−4 points'],
    [13, '+1 point'],
    [12, 'No change'],
  ])('shows the change from 12 to %i', async (score, expectedText) => {
    await renderTab([{ ...latestResult, score }, earlierResult]);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('describes the chart to a screen reader', async () => {
    await renderTab();

    expect(
      await screen.findByRole('img', {
        name: 'Chart of 2 PHQ-9 results: 12 on March 30, 2027; 8 on April 13, 2027',
      }),
    ).toBeOnTheScreen();
  });

  it('charts another scale when its row is pressed', async () => {
    await renderTab([latestResult, anxietyResult]);

    await pressButton(/^GAD-7/);

    expect(await screen.findByRole('img', { name: /^Chart of 1 GAD-7 result/ })).toBeOnTheScreen();
  });

  it('opens the answers of a result', async () => {
    await renderTab();

    await pressButton(/^8 of 27/);

    expect(await screen.findByText('Nearly every day')).toBeOnTheScreen();
  });

  it('says why a flagged result cannot be deleted', async () => {
    await renderTab(undefined, {
      'DELETE /assessment-results/result-1': createErrorResponse(409, 'risk_flag_open'),
    });
    await pressButton(/^8 of 27/);

    await pressButton('Delete this result');
    await pressButton('Delete');

    expect(await screen.findByText(/^Acknowledge the risk flag before/)).toBeOnTheScreen();
  });

  it('has an empty state', async () => {
    await renderTab([]);

    expect(await screen.findByText('No results yet')).toBeOnTheScreen();
  });

  it('loads on a retry after a server error', async () => {
    const { server } = await renderTab(undefined, { 'GET /scales': createErrorResponse(500, 'unknown') });
    await screen.findByRole('button', { name: 'Try again' });

    server.handlers['GET /scales'] = scales;
    await pressButton('Try again');

    expect(await screen.findByText('of 27 · Mild')).toBeOnTheScreen();
  });
});

describe('links', () => {
  it.each([/Anxiety symptoms/, /about 3 min/, /not a diagnosis/, /Developed by Drs/])(
    'shows %s in the picker',
    async (expectedText) => {
      await renderTab([]);

      await pressButton('Apply a scale');

      expect(await screen.findAllByText(expectedText)).not.toEqual([]);
    },
  );

  it('sends a link to the selected scale', async () => {
    const { server } = await renderTab([], { 'POST /assessments/invitations': buildAssessmentInvitation() });
    await pressButton('Apply a scale');
    await userEvent.press(await screen.findByRole('radio', { name: /^GAD-7/ }));

    await pressButton('Send a link');
    await pressButton(/WhatsApp/);

    await waitFor(() =>
      expect(server.getBodies('POST /assessments/invitations')).toMatchObject([
        { patient: 'patient-1', scale_id: 'gad7', sends_on_whatsapp: true },
      ]),
    );
  });

  it('cancels an unanswered link', async () => {
    const { server } = await renderTab([], {
      'GET /assessments/invitations': [buildAssessmentInvitation()],
      'DELETE /assessments/invitations/invitation-1': {},
    });

    await pressButton(/^PHQ-9/);
    await pressButton('Cancel the link');

    await waitFor(() =>
      expect(server.getBodies('DELETE /assessments/invitations/invitation-1')).toHaveLength(1),
    );
  });
});
