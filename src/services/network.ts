import NetInfo from '@react-native-community/netinfo';

export type Network = {
  apiUrl: string;
  fetch(request: Request, options: { signal: AbortSignal }): Promise<Response>;
  openWebSocket(path: string): WebSocket;
  /** Calls `listener` with the current state and with each change. Returns the unsubscribe function. */
  subscribeToConnection(listener: (isConnected: boolean) => void): () => void;
};

export function createDeviceNetwork(apiUrl: string): Network {
  // The default reachability check would contact a third party.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    apiUrl,
    fetch: (request, options) => fetch(request, options),
    openWebSocket: (path) => new WebSocket(apiUrl.replace(/^http/, 'ws') + path),
    subscribeToConnection: (listener) =>
      NetInfo.addEventListener((state) => listener(state.isConnected !== false)),
  };
}
