import { act, screen, waitFor } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { writeAppLockSetting } from '@/features/accounts/appLockSetting';
import { pressButton, selectSegment } from '@test/actions';
import { buildScale } from '@test/factories/assessments';
import { createMemoryStorage } from '@test/fakeServices';
import { renderApp } from '@test/renderApp';

async function startQuestionnaire({ isLockOn = false } = {}) {
  const secureStorage = createMemoryStorage();
  await writeAppLockSetting(secureStorage, 'account-1', isLockOn ? 'on' : 'off');
  const authenticate = jest.fn(async () => true);
  const { server } = await renderApp({
    route: { name: 'PatientRecord', params: { patientId: 'patient-1', tab: 'assessments' } },
    services: { secureStorage, deviceLock: { isAvailable: async () => true, authenticate } },
    handlers: {
      'GET /scales': [buildScale()],
      'GET /risk-flags': [],
      'GET /assessments/invitations': [],
      'GET /assessment-results/latest': [],
      'POST /assessment-results': {},
    },
  });
  await pressButton('Apply a scale');
  await pressButton('Fill in person');
  await pressButton('Start');
  return { server, authenticate };
}

async function finishQuestionnaire({ riskItemAnswer = 'Not at all' } = {}) {
  await selectSegment('Nearly every day');
  await pressButton('Next');
  await selectSegment(riskItemAnswer);
  await pressButton('Next');
  await pressButton('Finish');
  await screen.findByText('All done, thank you');
}

function queryRecord() {
  return screen.queryByText('Marina Albuquerque');
}

it('shows one question at a time', async () => {
  await startQuestionnaire();

  expect(screen.getAllByRole('heading').map((heading) => heading.props.children)).toEqual([
    'Little interest or pleasure in doing things',
  ]);
});

it('does not advance without an answer', async () => {
  await startQuestionnaire();

  expect(screen.getByRole('button', { name: 'Next' })).toBeDisabled();
});

it('keeps the answer of a previous question', async () => {
  await startQuestionnaire();
  await selectSegment('Several days');
  await pressButton('Next');

  await pressButton('Previous question');

  expect(screen.getByRole('radio', { name: 'Several days' })).toBeChecked();
});

it('sends the answers without the skipped optional one', async () => {
  const { server } = await startQuestionnaire();

  await finishQuestionnaire();

  await waitFor(() =>
    expect(server.getBodies('POST /assessment-results')).toEqual([
      expect.objectContaining({ patient: 'patient-1', scale_id: 'phq9', answers: { '1': 3, '9': 0 } }),
    ]),
  );
});

it('keeps the record hidden when the patient finishes', async () => {
  await startQuestionnaire();

  await finishQuestionnaire();

  expect(queryRecord()).toBeNull();
});

it.each(['CVV 188', 'SAMU 192', /not watched live/])('shows %s after a risk answer', async (expectedText) => {
  await startQuestionnaire();

  await finishQuestionnaire({ riskItemAnswer: 'Several days' });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

describe('leaving', () => {
  it('stays when the unlock fails', async () => {
    const { authenticate } = await startQuestionnaire({ isLockOn: true });
    await finishQuestionnaire();
    authenticate.mockResolvedValue(false);

    await pressButton('Leave the questionnaire');

    expect(queryRecord()).toBeNull();
  });

  it('returns to the record when the unlock succeeds', async () => {
    await startQuestionnaire({ isLockOn: true });
    await finishQuestionnaire();

    await pressButton('Leave the questionnaire');

    expect(queryRecord()).toBeOnTheScreen();
  });

  it('asks to unlock on the hardware back button', async () => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    const { authenticate } = await startQuestionnaire({ isLockOn: true });
    const [, handleBackPress] = addListener.mock.lastCall!;
    authenticate.mockClear();

    await act(async () => handleBackPress({ type: 'hardwareBackPress', timeStamp: 0 }));

    expect(authenticate).toHaveBeenCalledTimes(1);
  });

  it('disables the swipe back gesture', async () => {
    await startQuestionnaire();

    const nativeScreens = screen.container.queryAll((element) => element.type === 'RNSScreen');

    expect(nativeScreens.at(-1)).toHaveProp('gestureEnabled', false);
  });

  it('asks for the owner when the app lock is off', async () => {
    await startQuestionnaire();

    await pressButton('Leave the questionnaire');

    expect(await screen.findByText('Only Helena can leave this screen')).toBeOnTheScreen();
  });

  it('warns before it discards answers', async () => {
    await startQuestionnaire({ isLockOn: true });
    await selectSegment('Several days');

    await pressButton('Leave the questionnaire');

    expect(await screen.findByText(/Leaving discards its answers/)).toBeOnTheScreen();
  });
});

it.each(['pending sync', 'An answer indicates risk'])(
  'shows "%s" in the record after a risk answer offline',
  async (expectedText) => {
    const { server } = await startQuestionnaire();
    await act(() => server.setConnected(false));
    await finishQuestionnaire({ riskItemAnswer: 'Several days' });

    await pressButton('Leave the questionnaire');
    await pressButton('I am Helena, leave');

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  },
);
