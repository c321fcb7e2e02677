import createClient, { type Client } from 'openapi-fetch';

import type { Network } from '@/services/network';
import type { SharedFile } from '@/services/sharing';

import { type AccessFailure, getAccessFailure, HttpError, NetworkError } from './errors';
import type { components, paths } from './schema';

export type Schemas = components['schemas'];
/** Each call rejects with `HttpError` or `NetworkError` unless the status is 2xx. */
export type ApiClient = Client<paths>;

const REQUEST_TIMEOUT_MS = 30_000;

type Authorization = { token: string; onAccessFailure: (failure: AccessFailure) => void };

async function fetchWithTimeout(network: Network, request: Request): Promise<Response> {
  try {
    return await network.fetch(request, { signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS) });
  } catch (cause) {
    throw new NetworkError(`${request.method} request got no response`, { cause });
  }
}

export function createApiClient(network: Network, authorization?: Authorization): ApiClient {
  return createClient<paths>({
    baseUrl: network.apiUrl,
    headers: authorization && { Authorization: `Token ${authorization.token}` },
    async fetch(request) {
      const response = await fetchWithTimeout(network, request);
      if (response.ok) {
        return response;
      }
      const error = new HttpError(response.status, await response.json().catch(() => undefined));
      const accessFailure = getAccessFailure(error);
      if (accessFailure) {
        authorization?.onAccessFailure(accessFailure);
      }
      throw error;
    },
  });
}

type BinaryBody<Bytes> = { body: string; bodySerializer: () => Bytes; headers: Record<string, string> };

/** The generated type of a binary body is `string`, so the bytes enter through the serializer. */
export function buildBinaryBody<Bytes extends ArrayBuffer | Uint8Array>(bytes: Bytes): BinaryBody<Bytes> {
  return { body: '', bodySerializer: () => bytes, headers: { 'Content-Type': 'application/octet-stream' } };
}

export async function readBody<Data>(call: Promise<{ data?: Data }>): Promise<Data> {
  return (await call).data as Data;
}

/** `call` must be made with `parseAs: 'arrayBuffer'`. */
export async function readFile(
  call: Promise<{ data?: ArrayBuffer; response: Response }>,
  name: string,
): Promise<SharedFile> {
  const { data, response } = await call;
  const [mimeType = ''] = (response.headers.get('Content-Type') ?? '').split(';');
  return { name, mimeType, content: data as ArrayBuffer };
}
