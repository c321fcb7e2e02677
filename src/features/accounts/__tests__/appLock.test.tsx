import { act, screen, waitFor } from '@testing-library/react-native';
import { AppState, BackHandler } from 'react-native';

import { pressButton, setSwitch } from '@test/actions';
import { createMemoryStorage } from '@test/fakeServices';
import { renderApp } from '@test/renderApp';

import { type AppLockSetting, readAppLockSetting, writeAppLockSetting } from '../appLockSetting';

async function renderWithLock(setting: AppLockSetting, { isOwner = true } = {}) {
  const secureStorage = createMemoryStorage();
  await writeAppLockSetting(secureStorage, 'account-1', setting);
  const deviceLock = { isAvailable: async () => true, authenticate: jest.fn(async () => isOwner) };
  jest.mocked(AppState.addEventListener).mockClear();
  const { services } = await renderApp({ tab: 'Settings', services: { deviceLock, secureStorage } });
  return { services, deviceLock, readSetting: () => readAppLockSetting(secureStorage, 'account-1') };
}

it.each([
  ['Turn on app lock', 'on'],
  ['Not now', 'off'],
])('stores the answer %j to the first offer as %s', async (answer, expectedSetting) => {
  const { readSetting } = await renderWithLock('unset');

  await pressButton(answer);

  await waitFor(async () => expect(await readSetting()).toBe(expectedSetting));
});

it('hides the app at start until the owner is verified', async () => {
  await renderWithLock('on', { isOwner: false });

  await screen.findByRole('button', { name: 'Unlock' });

  expect(screen.queryByRole('tab')).toBeNull();
});

it('shows the app after a successful second attempt', async () => {
  const { deviceLock } = await renderWithLock('on', { isOwner: false });
  await screen.findByRole('button', { name: 'Unlock' });

  deviceLock.authenticate.mockResolvedValue(true);
  await pressButton('Unlock');

  expect(await screen.findByRole('tab', { name: 'Agenda' })).toBeOnTheScreen();
});

it('locks when the app goes to the background', async () => {
  await renderWithLock('on');
  await screen.findByRole('tab', { name: 'Agenda' });

  await act(() =>
    jest.mocked(AppState.addEventListener).mock.calls.forEach(([, listener]) => listener('background')),
  );

  expect(screen.getByRole('button', { name: 'Unlock' })).toBeOnTheScreen();
});

it("leaves the app on Android's back button while locked", async () => {
  const addBackListener = jest.spyOn(BackHandler, 'addEventListener');
  const exitApp = jest.spyOn(BackHandler, 'exitApp').mockImplementation();
  await renderWithLock('on', { isOwner: false });
  await screen.findByRole('button', { name: 'Unlock' });

  // Android calls the newest listener first.
  const [, handleBackPress] = addBackListener.mock.lastCall;
  handleBackPress();

  expect(exitApp).toHaveBeenCalled();
});

it('turns the lock on from Settings', async () => {
  const { readSetting } = await renderWithLock('off');

  await setSwitch('App lock', true);

  await waitFor(async () => expect(await readSetting()).toBe('on'));
});

it('keeps the lock on when someone else tries to turn it off', async () => {
  const { deviceLock, readSetting } = await renderWithLock('on');
  await screen.findByRole('tab', { name: 'Agenda' });

  deviceLock.authenticate.mockResolvedValue(false);
  await setSwitch('App lock', false);

  expect(await readSetting()).toBe('on');
});

it('hides the app from the app switcher even with the lock off', async () => {
  const { services } = await renderWithLock('off');

  await screen.findByRole('tab', { name: 'Agenda' });

  expect(services.screenPrivacy.hideFromAppSwitcher).toHaveBeenCalled();
});
