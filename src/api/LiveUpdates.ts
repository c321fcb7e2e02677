import type { Network } from '@/services/network';

import { computeBackoffDelay } from './backoff';

type LiveMessage = { type: 'ready' } | { type: 'invalidate'; resources: string[] };

type LiveUpdatesOptions = {
  network: Network;
  token: string;
  /** Called on each connection, since changes made while disconnected were not announced. */
  onReady: () => void;
  onInvalidate: (resources: string[]) => void;
};

/** Keeps the invalidation WebSocket open, and reconnects with backoff. */
export class LiveUpdates {
  private socket?: WebSocket;
  private reconnectTimer?: ReturnType<typeof setTimeout>;
  private failureCount = 0;

  constructor(private readonly options: LiveUpdatesOptions) {}

  /** Replaces the current socket, which can be dead without having closed after a network change. */
  connect(): void {
    this.disconnect();
    const socket = this.options.network.openWebSocket('/live');
    socket.onopen = () => socket.send(this.options.token);
    socket.onmessage = (event) => this.handleMessage(JSON.parse(event.data as string) as LiveMessage);
    socket.onclose = () => {
      this.failureCount += 1;
      this.reconnectTimer = setTimeout(() => this.connect(), computeBackoffDelay(this.failureCount));
    };
    this.socket = socket;
  }

  disconnect(): void {
    clearTimeout(this.reconnectTimer);
    if (this.socket) {
      this.socket.onopen = this.socket.onmessage = this.socket.onclose = null;
      this.socket.close();
      this.socket = undefined;
    }
  }

  private handleMessage(message: LiveMessage): void {
    if (message.type === 'ready') {
      this.failureCount = 0;
      this.options.onReady();
    } else {
      this.options.onInvalidate(message.resources);
    }
  }
}
