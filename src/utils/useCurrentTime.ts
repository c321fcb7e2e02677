import { useSyncExternalStore } from 'react';

import { MINUTE_MS } from './instants';

const POLL_INTERVAL_MS = 5000;

function subscribeToClock(onChange: () => void): () => void {
  const timer = setInterval(onChange, POLL_INTERVAL_MS);
  return () => clearInterval(timer);
}

function getCurrentMinute(): number {
  return Math.floor(Date.now() / MINUTE_MS) * MINUTE_MS;
}

/** Returns the start of the current minute in epoch milliseconds, and re-renders when it changes. */
export function useCurrentTime(): number {
  return useSyncExternalStore(subscribeToClock, getCurrentMinute);
}
