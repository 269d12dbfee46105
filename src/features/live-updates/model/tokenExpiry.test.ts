import {startSession} from '../../../../test/startSession';
import {openConnection} from './openConnection';

const HOUR_MS = 60 * 60 * 1000;
const REFRESH_ROUTE = 'POST /auth/refresh';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('the token expires under five parallel calls and a socket reconnect: one refresh, all succeed', async () => {
  const {api, server, services, user} = await startSession();
  const {apiUrl, createSocket, sockets} = services;
  openConnection({
    apiUrl,
    createSocket,
    getAccessToken: api.getAccessToken,
    onOpen: jest.fn(),
    onMessage: jest.fn(),
  });
  await jest.advanceTimersByTimeAsync(HOUR_MS);
  server.store.sessions.expireAccessTokens();
  // The held refresh is still running when the socket's backoff ends.
  const releaseRefresh = server.hold(REFRESH_ROUTE);

  sockets[0].close();
  const profiles = Promise.all(Array.from({length: 5}, () => api.get('/me')));
  await jest.advanceTimersToNextTimerAsync();
  releaseRefresh();

  expect(await profiles).toEqual(Array(5).fill(user));
  const [, socketToken] = sockets[1].options.protocols;
  expect(server.store.sessions.authenticate(socketToken)).toBe(user.id);
  expect(server.getRequests(REFRESH_ROUTE)).toHaveLength(1);
});
