import {AxiosError, isAxiosError, isCancel} from 'axios';
import type {Schemas} from './operations';

export type FieldError = Schemas['FieldError'];

/**
 * A failed API call. `code` is the server's error code, or `network_error`,
 * `timeout` or `canceled` when no response arrived and `status` is undefined.
 */
export class ApiError extends Error {
  readonly name = 'ApiError';

  constructor(
    readonly code: string,
    readonly status?: number,
    readonly fields: FieldError[] = [],
  ) {
    super(`API call failed with code ${code} and status ${status ?? 'none'}`);
  }
}

/** A failed download has its JSON body as bytes. Codes and field names are ASCII. */
function parseErrorBody(bytes: ArrayBuffer): Schemas['ErrorBody'] | undefined {
  try {
    return JSON.parse(String.fromCharCode(...new Uint8Array(bytes)));
  } catch {
    // A proxy's error page is not JSON.
    return undefined;
  }
}

/**
 * Converts an axios failure to an `ApiError` and passes other errors through.
 * `hasTimeoutElapsed` identifies a timeout on Android, where React Native
 * reports it as a network error.
 */
export function toApiError(
  error: unknown,
  hasTimeoutElapsed: boolean,
): unknown {
  if (isCancel(error)) {
    return new ApiError('canceled');
  }
  if (!isAxiosError<Schemas['ErrorBody'] | ArrayBuffer | undefined>(error)) {
    return error;
  }
  if (!error.response) {
    const isTimeout = hasTimeoutElapsed || error.code === AxiosError.ETIMEDOUT;
    return new ApiError(isTimeout ? 'timeout' : 'network_error');
  }
  const {status, data} = error.response;
  const body = data instanceof ArrayBuffer ? parseErrorBody(data) : data;
  return new ApiError(body?.code ?? 'unknown', status, body?.fields);
}

export function hasStatus(error: unknown, ...statuses: number[]): boolean {
  return (
    error instanceof ApiError &&
    statuses.some(status => status === error.status)
  );
}
