import type { components } from './schema';

export type ErrorBody = components['schemas']['ErrorBody'];

/** The server answered with an error status. */
export class HttpError extends Error {
  readonly status: number;
  readonly body: ErrorBody;

  constructor(status: number, body: unknown) {
    // A proxy's error page has no error body.
    const errorBody = isErrorBody(body)
      ? body
      : { code: 'unknown', message: 'No error body', field_errors: [] };
    super(`HTTP ${status} ${errorBody.code}: ${errorBody.message}`);
    this.status = status;
    this.body = errorBody;
  }
}

/** No response arrived. The server may still have processed the request. */
export class NetworkError extends Error {}

export type AccessFailure = 'token_rejected' | 'subscription_inactive';

function isErrorBody(body: unknown): body is ErrorBody {
  return typeof body === 'object' && body !== null && 'code' in body && 'field_errors' in body;
}

/** For a row that a complete list does not contain. */
export function createNotFoundError(): HttpError {
  return new HttpError(404, { code: 'not_found', message: 'The id is not in the list', field_errors: [] });
}

export function hasErrorCode(error: unknown, code: string): error is HttpError {
  return error instanceof HttpError && error.body.code === code;
}

/** Returns why the account lost its access, if `error` says so. */
export function getAccessFailure(error: unknown): AccessFailure | undefined {
  if (error instanceof HttpError && error.status === 401) {
    return 'token_rejected';
  }
  return hasErrorCode(error, 'subscription_inactive') ? 'subscription_inactive' : undefined;
}
