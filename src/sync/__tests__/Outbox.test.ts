import { createErrorResponse, FakeServer, type RouteHandler } from '@test/FakeServer';
import { createFakeServices } from '@test/fakeServices';
import { createRowWrite, openOutbox } from '@test/outboxHarness';

import { ANSWER_TIMEOUT_MS } from '../Outbox';

const ROUTE = 'POST /patients';

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] }));

async function setUpOutbox(handler: RouteHandler = {}) {
  const server = new FakeServer({ [ROUTE]: handler });
  const services = createFakeServices({ network: server });
  const getSentIds = () => server.getBodies(ROUTE).map(({ id }) => id);
  return { server, services, getSentIds, outbox: await openOutbox(services) };
}

/** Queues a row that is refused, a row that refers to it, and an independent row. */
async function setUpRefusal() {
  const context = await setUpOutbox(({ body }) =>
    body.id === 'row-a' ? createErrorResponse(400, 'invalid_input')() : {},
  );
  context.outbox.setConnected(false);
  for (const input of [{ id: 'row-a' }, { id: 'row-b', parentId: 'row-a' }, { id: 'row-c' }]) {
    await context.outbox.queueWrite(createRowWrite, input);
  }
  context.outbox.setConnected(true);
  await jest.advanceTimersByTimeAsync(1);
  return { ...context, refusedItemId: context.outbox.state.getState().refusedGroups[0].item.id };
}

it.each([408, 429, 500, 503])('retries after status %i', async (status) => {
  const { outbox, server, getSentIds } = await setUpOutbox(createErrorResponse(status, 'unknown'));
  await outbox.submitWrite(createRowWrite, { id: 'row-a' });

  server.handlers[ROUTE] = {};
  await jest.advanceTimersByTimeAsync(60_000);

  expect(getSentIds()).toEqual(['row-a', 'row-a']);
});

it('lengthens the delay between retries', async () => {
  const { outbox, getSentIds } = await setUpOutbox(createErrorResponse(500, 'unknown'));

  await outbox.queueWrite(createRowWrite, { id: 'row-a' });
  await jest.advanceTimersByTimeAsync(60_000);

  expect(getSentIds().length).toBeLessThanOrEqual(7);
});

it.each([
  [401, 'authentication_failed'],
  [403, 'subscription_inactive'],
])('pauses with the item still queued after status %i %s', async (status, code) => {
  const { outbox, getSentIds } = await setUpOutbox(createErrorResponse(status, code));

  await outbox.queueWrite(createRowWrite, { id: 'row-a' });
  await jest.advanceTimersByTimeAsync(60_000);

  expect([getSentIds().length, outbox.state.getState().pendingItems.length]).toEqual([1, 1]);
});

it('flags a refused item together with its dependents', async () => {
  const { outbox } = await setUpRefusal();

  expect(outbox.state.getState().refusedGroups).toMatchObject([
    {
      item: { input: { id: 'row-a' } },
      refusal: { code: 'invalid_input' },
      dependents: [{ input: { id: 'row-b' } }],
    },
  ]);
});

it('sends the items that do not depend on a refused one', async () => {
  const { getSentIds } = await setUpRefusal();

  expect(getSentIds()).toEqual(['row-a', 'row-c']);
});

it('keeps a refused item through a restart', async () => {
  const { services } = await setUpRefusal();

  expect((await openOutbox(services)).state.getState().refusedGroups).toHaveLength(1);
});

it('sends the dependents once a corrected item is accepted', async () => {
  const { outbox, server, getSentIds, refusedItemId } = await setUpRefusal();

  server.handlers[ROUTE] = {};
  await outbox.submitWrite(createRowWrite, { id: 'row-a' }, refusedItemId);
  await jest.advanceTimersByTimeAsync(1);

  expect(getSentIds().slice(2)).toEqual(['row-a', 'row-b']);
});

it('discards the dependents with a refused item', async () => {
  const { outbox, refusedItemId } = await setUpRefusal();

  await outbox.discardRefusedItem(refusedItemId);

  expect(outbox.state.getState().items).toEqual([]);
});

it('gives a refusal to the form that waits for it', async () => {
  const { outbox } = await setUpOutbox(createErrorResponse(400, 'invalid_input'));

  await expect(outbox.submitWrite(createRowWrite, { id: 'row-a' })).rejects.toMatchObject({ status: 400 });
});

it('leaves a write queued when the server does not answer a form in time', async () => {
  const { outbox } = await setUpOutbox(() => new Promise(() => undefined));

  const submission = outbox.submitWrite(createRowWrite, { id: 'row-a' });
  await jest.advanceTimersByTimeAsync(ANSWER_TIMEOUT_MS);
  await submission;

  expect(outbox.state.getState().pendingItems).toHaveLength(1);
});
