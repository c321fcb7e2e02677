import { act, screen, waitFor } from '@testing-library/react-native';

import { pressButton } from '@test/actions';
import { buildPatient } from '@test/factories/patients';
import { buildAnamnesis, buildPatientLink } from '@test/factories/records';
import { renderApp } from '@test/renderApp';

const LINK_URL = 'https://example.com/p/a-token';

function renderAnamnesisTab(handlers = {}, patient = buildPatient()) {
  return renderApp({
    route: { name: 'PatientRecord', params: { patientId: patient.id, tab: 'anamnesis' } },
    patients: [patient],
    handlers: { 'GET /anamneses': [], 'POST /anamneses': buildAnamnesis({ url: LINK_URL }), ...handlers },
  });
}

function buildAnsweredAnamnesis(answer: string, indicatesRisk = false) {
  return buildAnamnesis({
    link: buildPatientLink({ state: 'used', used_at: '2027-04-20T12:00:00Z' }),
    sections: [
      {
        title: 'Motivo',
        answers: [{ name: 'reason', question: 'Por quê?', answer, indicates_risk: indicatesRisk }],
      },
    ],
  });
}

it("sends the link to a child's guardian on WhatsApp", async () => {
  const child = buildPatient({ guardian_name: 'Carla Lima', guardian_phone: '+5511912345678' });
  const { server } = await renderAnamnesisTab({}, child);

  await pressButton('Send anamnesis link');
  await pressButton(/Send on WhatsApp.*Carla, \(11\) 91234-5678/);

  await screen.findByText('The link is on its way to Carla');
  expect(server.getBodies('POST /anamneses')).toMatchObject([{ sends_on_whatsapp: true }]);
});

it('hands the link to the share sheet', async () => {
  const { services } = await renderAnamnesisTab();

  await pressButton('Send anamnesis link');
  await pressButton(/Share the link/);

  await waitFor(() =>
    expect(services.sharing.shareText).toHaveBeenCalledWith(expect.stringContaining(LINK_URL)),
  );
});

it('issues no link when the question is dismissed', async () => {
  const { server } = await renderAnamnesisTab();

  await pressButton('Send anamnesis link');
  await pressButton('Close');

  await screen.findByRole('button', { name: 'Send anamnesis link', busy: false });
  expect(server.getBodies('POST /anamneses')).toEqual([]);
});

it('offers only the share sheet when WhatsApp is not set up', async () => {
  await renderAnamnesisTab({ 'GET /reminder-settings': { is_whatsapp_available: false } });
  await screen.findByRole('button', { name: 'Send anamnesis link' });
  await act(() => jest.advanceTimersByTimeAsync(100));

  await pressButton('Send anamnesis link');

  await screen.findByRole('button', { name: /Share the link/ });
  expect(screen.queryByText('Send on WhatsApp')).not.toBeOnTheScreen();
});

it.each([
  [{}, 'Shared by you · expires in 5 days'],
  [{ expires_at: '2027-04-21T02:00:00Z', message: { state: 'read' } }, 'Delivered and read · expires today'],
  [{ message: { state: 'failed', failure_reason: 'rejected' } }, 'WhatsApp refused the message'],
  [{ expires_at: '2027-04-20T12:00:00Z' }, 'Link expired'],
  [{ state: 'revoked' }, 'Link cancelled'],
])('describes a link with %j', async (linkFields, expectedText) => {
  await renderAnamnesisTab({ 'GET /anamneses': [buildAnamnesis({ link: buildPatientLink(linkFields) })] });

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it('shows the answers as they arrive', async () => {
  const { server } = await renderAnamnesisTab({ 'GET /anamneses': [buildAnamnesis()] });
  await screen.findByText('Link sent');

  server.handlers['GET /anamneses'] = [buildAnsweredAnamnesis('Não durmo bem')];
  await act(() => server.broadcastInvalidation('anamneses'));

  expect(await screen.findByText('Não durmo bem')).toBeOnTheScreen();
});

it('warns of an answer that indicates risk', async () => {
  await renderAnamnesisTab({ 'GET /anamneses': [buildAnsweredAnamnesis('Sim, no passado', true)] });

  expect(await screen.findByRole('alert')).toHaveTextContent(/“Sim, no passado”. Assess the risk/);
});
