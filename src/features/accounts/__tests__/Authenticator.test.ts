import { buildAccount } from '@test/factories/accounts';
import { createErrorResponse, FakeServer } from '@test/FakeServer';
import { createFakeServices, createMemoryStorage } from '@test/fakeServices';
import { createRowWrite } from '@test/outboxHarness';

import { Authenticator, CREDENTIALS_KEY } from '../Authenticator';

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] }));

/** Signs the account `first` in, with a cached query, a draft and a write that the server has not accepted. */
async function signInWithUnsentWork() {
  const server = new FakeServer({
    'POST /auth/sign-in': ({ body }) => ({ token: body.email, account: buildAccount({ id: body.email }) }),
    'POST /patients': createErrorResponse(503, 'unknown'),
  });
  const secureStorage = createMemoryStorage();
  const services = createFakeServices({ network: server, secureStorage });
  const authenticator = new Authenticator(services, [createRowWrite]);
  await authenticator.signIn({ email: 'first', password: 'secret' });
  const { client } = authenticator.state.getState();
  await client.outbox.queueWrite(createRowWrite, { id: 'row-a' });
  await client.store.writeEntry('drafts', 'note', {});
  await jest.advanceTimersByTimeAsync(400);

  async function switchAccount(email: string) {
    await authenticator.requirePassword();
    server.requests.length = 0;
    server.handlers['POST /patients'] = {};
    await authenticator.signIn({ email, password: 'secret' });
    await jest.advanceTimersByTimeAsync(10_000);
  }

  const listStoredAreas = async () =>
    (await services.keyValueStorage.getAllKeys()).map((key) => key.split('/')[1]).sort();
  return { authenticator, client, server, secureStorage, listStoredAreas, switchAccount };
}

it('erases everything on a voluntary sign-out', async () => {
  const { authenticator, secureStorage, listStoredAreas } = await signInWithUnsentWork();

  await authenticator.signOut();

  expect([...(await listStoredAreas()), ...(await secureStorage.getAllKeys())]).toEqual([]);
});

describe.each([
  [401, 'authentication_failed'],
  [403, 'subscription_inactive'],
])('after status %i %s', (status, code) => {
  async function loseAccess() {
    const context = await signInWithUnsentWork();
    expect(await context.listStoredAreas()).toContain('cache');
    context.server.handlers['POST /patients'] = createErrorResponse(status, code);
    await jest.advanceTimersByTimeAsync(10_000);
    return context;
  }

  it('erases the token', async () => {
    const { secureStorage } = await loseAccess();

    expect(await secureStorage.getItem(CREDENTIALS_KEY)).toBeNull();
  });

  it('keeps only the unsent work', async () => {
    const { listStoredAreas } = await loseAccess();

    expect(await listStoredAreas()).toEqual(['drafts', 'outbox']);
  });
});

it('sends the kept writes when the same account signs in again', async () => {
  const { server, switchAccount } = await signInWithUnsentWork();

  await switchAccount('first');

  expect(server.getBodies('POST /patients')).toEqual([{ id: 'row-a' }]);
});

it("sends none of the first account's writes for a second account", async () => {
  const { server, switchAccount } = await signInWithUnsentWork();

  await switchAccount('second');

  expect(server.getBodies('POST /patients')).toEqual([]);
});

it("keeps the second account signed in when the first account's request is rejected late", async () => {
  const { authenticator, client, server, switchAccount } = await signInWithUnsentWork();
  const response = Promise.withResolvers();
  server.handlers['GET /patients'] = () => response.promise;
  const lateRequest = client.api.GET('/patients').catch(() => undefined);
  await switchAccount('second');

  response.resolve(createErrorResponse(401, 'authentication_failed')());
  await lateRequest;

  expect(authenticator.state.getState().status).toBe('signedIn');
});
