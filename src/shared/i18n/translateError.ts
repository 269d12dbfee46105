import {i18n} from './i18n';

function getErrorCode(error: unknown): string {
  if (typeof error === 'string') {
    return error;
  }
  return error instanceof Object && 'code' in error
    ? String(error.code)
    : 'unknown';
}

/**
 * Returns the sentence for an error code, a field error code, or an error that
 * has a `code` property. `limit` is named in `too_long` and `too_short`.
 */
export function translateError(error: unknown, limit?: number): string {
  return i18n.t(getErrorCode(error), {
    ns: 'errors',
    context: limit === undefined ? undefined : 'limit',
    limit,
    defaultValue: i18n.t('errors.unknown'),
  });
}
