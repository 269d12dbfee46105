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

/** Converts an axios failure to an `ApiError` and passes other errors through. */
export function toApiError(error: unknown): unknown {
  if (isCancel(error)) {
    return new ApiError('canceled');
  }
  if (!isAxiosError<Schemas['ErrorBody'] | undefined>(error)) {
    return error;
  }
  if (!error.response) {
    return new ApiError(
      error.code === AxiosError.ETIMEDOUT ? 'timeout' : 'network_error',
    );
  }
  const {status, data} = error.response;
  return new ApiError(data?.code ?? 'unknown', status, data?.fields);
}

export function hasStatus(error: unknown, ...statuses: number[]): boolean {
  return (
    error instanceof ApiError &&
    statuses.some(status => status === error.status)
  );
}
