import NetInfo from '@react-native-community/netinfo';

import { createDeviceNetwork } from '../network';

jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn(), addEventListener: jest.fn() }));

const network = createDeviceNetwork('https://api.example.com');

it('turns off the reachability request to a third party', () => {
  expect(jest.mocked(NetInfo.configure).mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});

it.each([
  [true, true],
  [null, true],
  [false, false],
])('reports isConnected=%s as %s', (isConnected, expectedValue) => {
  const listener = jest.fn();
  network.subscribeToConnection(listener);

  jest.mocked(NetInfo.addEventListener).mock.lastCall[0]({ isConnected });

  expect(listener).toHaveBeenCalledWith(expectedValue);
});

it('opens a secure WebSocket for an HTTPS address', () => {
  const openSocket = jest.spyOn(globalThis, 'WebSocket').mockImplementation(() => ({}));

  network.openWebSocket('/live');

  expect(openSocket).toHaveBeenCalledWith('wss://api.example.com/live');
});
