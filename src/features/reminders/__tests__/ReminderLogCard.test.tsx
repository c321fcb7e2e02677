import { screen } from '@testing-library/react-native';

import { pressButton } from '@test/actions';
import { buildSession } from '@test/factories/sessions';
import { renderApp } from '@test/renderApp';

const SENT_AT = '2027-04-19T13:00:00Z';

function renderReminderLog({ state = 'delivered', failure_reason = '', replies = [] as object[] }) {
  const session = buildSession({ reminder_state: state });
  const reminder = {
    id: 'reminder-1',
    session: session.id,
    session_start: session.start,
    message: { state, failure_reason, sent_at: SENT_AT },
    replies,
    created_at: SENT_AT,
  };
  return renderApp({
    route: { name: 'SessionDetail', params: { sessionId: session.id } },
    sessions: [session],
    handlers: { 'GET /reminders': [reminder] },
  });
}

it.each([
  ['Running late', 'Marina wrote: “Running late”'],
  ['', 'Marina sent a voice message or a file, which cannot be opened here'],
])('shows a free-form reply with text=%j', async (text, expectedText) => {
  await renderReminderLog({ replies: [{ id: 'reply-1', kind: 'text', text, sent_at: SENT_AT }] });

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it('leads to the phone field when the number is not on WhatsApp', async () => {
  await renderReminderLog({ state: 'failed', failure_reason: 'recipient_unreachable' });

  await pressButton('Correct the phone number');

  expect(await screen.findByLabelText('Phone')).toBeOnTheScreen();
});
