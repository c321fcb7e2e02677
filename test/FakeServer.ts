import type { Network } from '@/services/network';

export type RecordedRequest = {
  route: string;
  query: Record<string, string>;
  headers: Headers;
  body: unknown;
};

/** A JSON body, or a function that returns one or a `Response`. A function that throws is a network failure. */
export type RouteHandler = object | ((request: RecordedRequest) => unknown);

export function createErrorResponse(status: number, code: string, fieldErrors: object[] = []) {
  return () => Response.json({ code, message: code, field_errors: fieldErrors }, { status });
}

/** The app's `Network`, answered from handlers that are keyed as "GET /patients". Any other route gives 404. */
export class FakeServer implements Network {
  readonly apiUrl = 'http://localhost';
  readonly requests: RecordedRequest[] = [];
  private readonly connectionListeners = new Set<(isConnected: boolean) => void>();
  private isConnected = true;
  private socket?: Partial<WebSocket>;

  constructor(readonly handlers: Record<string, RouteHandler> = {}) {}

  async fetch(request: Request) {
    if (!this.isConnected) {
      throw new TypeError('Network request failed');
    }
    const { pathname, searchParams } = new URL(request.url);
    const isJson = request.headers.get('Content-Type') === 'application/json';
    const recordedRequest = {
      route: `${request.method} ${pathname}`,
      query: Object.fromEntries(searchParams),
      headers: request.headers,
      body: isJson ? JSON.parse(await request.text()) : await request.arrayBuffer(),
    };
    this.requests.push(recordedRequest);
    const handler = this.handlers[recordedRequest.route] ?? createErrorResponse(404, 'not_found');
    const result = typeof handler === 'function' ? await handler(recordedRequest) : handler;
    return result instanceof Response ? result : Response.json(result ?? {});
  }

  openWebSocket() {
    this.socket = { send: () => undefined, close: () => undefined };
    return this.socket as WebSocket;
  }

  subscribeToConnection(listener: (isConnected: boolean) => void) {
    this.connectionListeners.add(listener);
    listener(this.isConnected);
    return () => this.connectionListeners.delete(listener);
  }

  setConnected(isConnected: boolean) {
    this.isConnected = isConnected;
    this.connectionListeners.forEach((listener) => listener(isConnected));
  }

  broadcastInvalidation(...resources: string[]) {
    this.socket?.onmessage?.call(this.socket, { data: JSON.stringify({ type: 'invalidate', resources }) });
  }

  getBodies(route: string) {
    return this.requests.filter((request) => request.route === route).map(({ body }) => body);
  }
}
