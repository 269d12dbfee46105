import {createAsyncStoragePersister} from '@tanstack/query-async-storage-persister';
import type {DehydratedState} from '@tanstack/react-query';
import type {
  PersistedClient,
  PersistQueryClientOptions,
} from '@tanstack/react-query-persist-client';
import type {StringStorage} from '../services';

export const CACHE_MAX_AGE_MS = 21 * 24 * 60 * 60 * 1000;

/** Android cannot read back a stored value larger than about 2 MB. */
export const CACHE_MAX_CHARACTERS = 1_000_000;

/** Increase it when a response changes shape, to discard older caches. */
const CACHE_VERSION = '1';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: {
      /** `essential` data is evicted last; `none` is never written to storage. */
      persistence?: 'essential' | 'none';
    };
  }
}

type StoredQuery = DehydratedState['queries'][number];

function comparePriority(left: StoredQuery, right: StoredQuery): number {
  const rank = (query: StoredQuery) =>
    query.meta?.persistence === 'essential' ? 0 : 1;
  return (
    rank(left) - rank(right) ||
    right.state.dataUpdatedAt - left.state.dataUpdatedAt
  );
}

/** Keeps the data of a query whose refetch failed, without the failure. */
function clearFailure(query: StoredQuery): StoredQuery {
  return {
    ...query,
    state: {
      ...query.state,
      status: 'success',
      error: null,
      fetchFailureCount: 0,
      fetchFailureReason: null,
    },
  };
}

/** Serialises the essential, then the newest queries that fit the size limit. */
function serializeCache(client: PersistedClient): string {
  const candidates = client.clientState.queries.map(clearFailure);
  const queries: StoredQuery[] = [];
  let characterCount = 0;
  for (const query of candidates.sort(comparePriority)) {
    const {length} = JSON.stringify(query);
    if (characterCount + length <= CACHE_MAX_CHARACTERS) {
      queries.push(query);
      characterCount += length;
    }
  }
  return JSON.stringify({...client, clientState: {mutations: [], queries}});
}

export function createPersistOptions(
  storage: StringStorage,
): Omit<PersistQueryClientOptions, 'queryClient'> {
  return {
    persister: createAsyncStoragePersister({
      storage,
      key: 'queries',
      serialize: serializeCache,
    }),
    buster: CACHE_VERSION,
    maxAge: CACHE_MAX_AGE_MS,
    dehydrateOptions: {
      shouldDehydrateQuery: query =>
        query.state.data !== undefined && query.meta?.persistence !== 'none',
    },
  };
}
