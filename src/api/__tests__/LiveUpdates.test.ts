import { LiveUpdates } from '../LiveUpdates';

beforeEach(() => jest.useFakeTimers());

function connectLiveUpdates() {
  const sockets = [];
  const openWebSocket = () => sockets[sockets.push({ send: jest.fn(), close: jest.fn() }) - 1];
  const onReady = jest.fn();
  const liveUpdates = new LiveUpdates({
    network: { openWebSocket },
    token: 'token',
    onReady,
    onInvalidate: jest.fn(),
  });
  liveUpdates.connect();
  return { liveUpdates, sockets, onReady };
}

it('sends the token as its first message', () => {
  const { sockets } = connectLiveUpdates();

  sockets[0].onopen();

  expect(sockets[0].send).toHaveBeenCalledWith('token');
});

it('reports readiness after a reconnection', () => {
  const { sockets, onReady } = connectLiveUpdates();

  sockets[0].onclose();
  jest.runAllTimers();
  sockets[1].onmessage({ data: '{"type":"ready"}' });

  expect(onReady).toHaveBeenCalledTimes(1);
});

it('does not reconnect after disconnect()', () => {
  const { liveUpdates, sockets } = connectLiveUpdates();

  sockets[0].onclose();
  liveUpdates.disconnect();
  jest.runAllTimers();

  expect(sockets).toHaveLength(1);
});
