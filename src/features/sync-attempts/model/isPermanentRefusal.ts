import {ApiError, hasStatus} from '../../../shared/api';

/**
 * Reports whether sending the same attempt again cannot succeed. A response
 * without an error code comes from a proxy, such as its 404 during a deployment.
 */
export function isPermanentRefusal(error: unknown): error is ApiError {
  if (!(error instanceof ApiError) || error.code === 'unknown') {
    return false;
  }
  const {status = 0} = error;
  return status >= 400 && status < 500 && !hasStatus(error, 401, 408, 429);
}
