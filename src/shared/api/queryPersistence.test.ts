import {QueryClient} from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
} from '@tanstack/react-query-persist-client';
import {FakeStorage} from '../../../test/fakes/storage';
import {CACHE_MAX_CHARACTERS, createPersistOptions} from './queryPersistence';

/** Two such values fit the cache, and three do not. */
const LARGE_VALUE = 'x'.repeat(CACHE_MAX_CHARACTERS * 0.4);

/** Saves the cache, restores it into a new client and returns the restored keys. */
async function getRestoredKeys(queryClient: QueryClient) {
  const options = createPersistOptions(new FakeStorage());
  const restoredClient = new QueryClient();
  await persistQueryClientSave({...options, queryClient});
  await persistQueryClientRestore({...options, queryClient: restoredClient});
  return restoredClient
    .getQueryCache()
    .findAll({predicate: query => query.state.status === 'success'})
    .map(query => query.queryKey[0])
    .sort();
}

function addLargeQueries(queryClient: QueryClient) {
  ['first', 'second', 'third'].forEach((name, index) =>
    queryClient.setQueryData([name], LARGE_VALUE, {updatedAt: index + 1}),
  );
}

test('the oldest query is evicted when the cache is too large', async () => {
  const queryClient = new QueryClient();
  addLargeQueries(queryClient);

  expect(await getRestoredKeys(queryClient)).toEqual(['second', 'third']);
});

test('an essential query outlasts newer ones', async () => {
  const queryClient = new QueryClient();
  queryClient.setQueryDefaults(['first'], {meta: {persistence: 'essential'}});
  addLargeQueries(queryClient);

  expect(await getRestoredKeys(queryClient)).toEqual(['first', 'third']);
});

test('a query with the persistence none is not stored', async () => {
  const queryClient = new QueryClient();
  queryClient.setQueryDefaults(['search'], {meta: {persistence: 'none'}});
  queryClient.setQueryData(['search'], 'results');

  expect(await getRestoredKeys(queryClient)).toEqual([]);
});

test('data is kept when its last refetch failed', async () => {
  const queryClient = new QueryClient();
  queryClient.setQueryData(['home'], 'quizzes');
  await queryClient.prefetchQuery({
    queryKey: ['home'],
    queryFn: () => Promise.reject(new Error('offline')),
  });

  expect(await getRestoredKeys(queryClient)).toEqual(['home']);
});
