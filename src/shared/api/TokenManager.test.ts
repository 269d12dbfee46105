import {waitFor} from '@testing-library/react-native';
import {ConnectionError, HttpError} from '../../../test/memory-server';
import {startSession} from '../../../test/startSession';

const HOUR_MS = 60 * 60 * 1000;
const REFRESH_ROUTE = 'POST /auth/refresh';

function shiftDeviceClock(offsetMs: number) {
  jest.spyOn(Date, 'now').mockReturnValue(Date.now() + offsetMs);
}

function repeatCall<Result>(count: number, call: () => Promise<Result>) {
  return Array.from({length: count}, call);
}

afterEach(() => jest.restoreAllMocks());

test('five calls that are refused with 401 share one refresh', async () => {
  const {api, server, user} = await startSession();
  server.store.sessions.expireAccessTokens();

  const profiles = await Promise.all(repeatCall(5, () => api.get('/me')));

  expect(profiles).toEqual(Array(5).fill(user));
  expect(server.getRequests(REFRESH_ROUTE)).toHaveLength(1);
});

test('a device clock that runs ahead of the server causes no refresh', async () => {
  const {server, sessionStore, user} = await startSession();
  const tokens = server.store.sessions.issue(user.id);
  shiftDeviceClock(24 * HOUR_MS);
  await sessionStore.signIn({...tokens, user, passwordRevoked: false});

  await sessionStore.getState()?.api.get('/me');

  expect(server.getRequests(REFRESH_ROUTE)).toEqual([]);
});

test('a refresh stores the rotated refresh token', async () => {
  const {api, server, services} = await startSession();
  server.store.sessions.expireAccessTokens();

  await api.get('/me');

  expect(services.secureStorage.items.get('refreshToken')).toBe('refresh-2');
});

test('a refused refresh signs out', async () => {
  const {api, server, sessionStore} = await startSession();
  server.store.sessions.revokeAll();

  await expect(api.get('/me')).rejects.toMatchObject({status: 401});

  await waitFor(() => expect(sessionStore.getState()?.user).toBeNull());
});

test('a second 401 after one refresh signs out', async () => {
  const {api, server, sessionStore} = await startSession();
  server.fail('GET /me', new HttpError(401, 'unauthenticated'));

  await expect(api.get('/me')).rejects.toMatchObject({status: 401});

  await waitFor(() => expect(sessionStore.getState()?.user).toBeNull());
  expect(server.getRequests(REFRESH_ROUTE)).toHaveLength(1);
});

test.each([
  ['a network failure', new ConnectionError()],
  ['a 503', new HttpError(503, 'unavailable')],
  ['a 429', new HttpError(429, 'rate_limited')],
])('%s during a refresh keeps the session', async (_, failure) => {
  const {api, server, user} = await startSession();
  server.store.sessions.expireAccessTokens();
  const recover = server.fail(REFRESH_ROUTE, failure);
  await expect(api.get('/me')).rejects.toThrow();

  recover();

  await expect(api.get('/me')).resolves.toEqual(user);
});

test('parallel calls share one failed refresh', async () => {
  const {api, server} = await startSession();
  server.fail(REFRESH_ROUTE, new ConnectionError());
  shiftDeviceClock(HOUR_MS);

  await Promise.allSettled(repeatCall(5, () => api.get('/me')));

  expect(server.getRequests(REFRESH_ROUTE)).toHaveLength(1);
});
