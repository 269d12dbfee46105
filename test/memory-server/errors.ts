import type {FieldError} from '../../src/shared/api/ApiError';

/** Thrown by a handler to send an error response. */
export class HttpError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    readonly fields?: FieldError[],
  ) {
    super(`${status} ${code}`);
  }
}

/** Thrown by a handler to drop the connection without a response. */
export class ConnectionError extends Error {}

/** Returns the first record that matches, or responds with 404. */
export function findRecord<Item>(
  records: Item[],
  isMatch: (record: Item) => boolean,
): Item {
  const record = records.find(isMatch);
  if (!record) {
    throw new HttpError(404, 'not_found');
  }
  return record;
}

/** Removes the first record that matches, or responds with 404. */
export function removeRecord<Item>(
  records: Item[],
  isMatch: (record: Item) => boolean,
): void {
  records.splice(records.indexOf(findRecord(records, isMatch)), 1);
}

export function createFieldError(field: string, code: string): HttpError {
  return new HttpError(422, code, [{field, code}]);
}
