import * as fc from 'fast-check';

import { createErrorResponse, FakeServer } from '@test/FakeServer';
import { createFakeServices } from '@test/fakeServices';
import { createRowWrite, openOutbox } from '@test/outboxHarness';

const RESPONSE_DELAY_MS = 300;
const EVENTS = [
  'write',
  'restart',
  'disconnect',
  'reconnect',
  'loseResponse',
  'failRequest',
  'advanceTime',
] as const;

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] }));

async function simulateEvents(events: (typeof EVENTS)[number][]) {
  const writtenIds: string[] = [];
  const storedIds: string[] = [];
  const faults: string[] = [];
  const server = new FakeServer({
    async 'POST /patients'({ body }) {
      const fault = faults.shift();
      if (fault === 'failRequest') {
        return createErrorResponse(503, 'unknown')();
      }
      // A repeat of the latest write changes nothing. A repeat of an earlier one would undo later writes.
      if (storedIds.at(-1) !== body.id) {
        storedIds.push(body.id);
      }
      await new Promise((resolve) => setTimeout(resolve, RESPONSE_DELAY_MS));
      return fault === 'loseResponse' ? Promise.reject(new TypeError('Network request failed')) : {};
    },
  });
  const services = createFakeServices({ network: server });
  let outbox = await openOutbox(services);

  const eventHandlers = {
    write() {
      const id = `row-${writtenIds.length}`;
      writtenIds.push(id);
      return outbox.queueWrite(createRowWrite, { id });
    },
    async restart() {
      outbox.stopSending();
      outbox = await openOutbox(services);
      void outbox.sendPendingItems();
    },
    disconnect: () => [server, outbox].forEach((side) => side.setConnected(false)),
    reconnect: () => [server, outbox].forEach((side) => side.setConnected(true)),
    loseResponse: () => faults.push('loseResponse'),
    failRequest: () => faults.push('failRequest'),
    advanceTime: () => jest.advanceTimersByTimeAsync(RESPONSE_DELAY_MS * 2.5),
  };
  for (const event of [...events, 'reconnect' as const]) {
    await eventHandlers[event]();
  }
  await jest.runAllTimersAsync();
  return { writtenIds, storedIds };
}

it('lands each write once, in order, through restarts, lost responses and reconnects', async () => {
  const property = fc.asyncProperty(
    fc.array(fc.constantFrom(...EVENTS), { maxLength: 60, size: 'max' }),
    async (events) => {
      const { writtenIds, storedIds } = await simulateEvents(events);

      expect(storedIds).toEqual(writtenIds);
    },
  );

  await fc.assert(property, { seed: 1, numRuns: 200 });
});
