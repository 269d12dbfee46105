import {waitFor} from '@testing-library/react-native';
import {HttpError} from '../../../../test/memory-server';
import {startSession} from '../../../../test/startSession';
import {buildUserStorageKey} from './userStorage';

/** Starts a session that has one cached entry and one durable entry. */
async function startSessionWithData() {
  const session = await startSession();
  const queueKey = buildUserStorageKey(session.user.id, 'queue');
  await session.services.keyValueStorage.setItem(queueKey, '[]');
  await session.cache.setItem('queries', '{}');
  return {
    ...session,
    queueKey,
    getKeys: session.services.keyValueStorage.getAllKeys,
  };
}

test('a restart restores the user while the server is unreachable', async () => {
  const {server, createStore, user} = await startSession();
  server.isReachable = false;
  const restartedStore = createStore();

  await restartedStore.restore();

  expect(restartedStore.getState()?.user).toEqual(user);
});

test('an unreadable keychain starts signed out', async () => {
  const {services, createStore} = await startSession();
  services.secureStorage.getItem = () =>
    Promise.reject(new Error('cannot decrypt'));
  const restartedStore = createStore();

  await restartedStore.restore();

  expect(restartedStore.getState()?.user).toBeNull();
});

test('signing out clears the cache and keeps durable entries', async () => {
  const {sessionStore, queueKey, getKeys} = await startSessionWithData();

  await sessionStore.signOut();

  expect(await getKeys()).toEqual([queueKey]);
});

test('a cache write that arrives after sign-out is dropped', async () => {
  const {sessionStore, cache, queueKey, getKeys} = await startSessionWithData();
  await sessionStore.signOut();

  await cache.setItem('queries', '{}');

  expect(await getKeys()).toEqual([queueKey]);
});

test('signing out revokes the refresh token on the server', async () => {
  const {sessionStore, server} = await startSession();

  await sessionStore.signOut();

  await waitFor(() =>
    expect(server.getRequests('POST /auth/logout')).toMatchObject([
      {body: {refreshToken: 'refresh-1'}},
    ]),
  );
});

test('signing out offline erases the refresh token', async () => {
  const {sessionStore, server, services} = await startSession();
  server.isReachable = false;

  await sessionStore.signOut();

  expect(services.secureStorage.items.size).toBe(0);
});

describe('while a refresh hangs', () => {
  async function startHangingRefresh() {
    const session = await startSession();
    const {server, api} = session;
    server.store.sessions.expireAccessTokens();
    const releaseRefresh = server.hold('POST /auth/refresh');
    const call = Promise.allSettled([api.get('/me')]);
    await waitFor(() =>
      expect(server.getRequests('POST /auth/refresh')).toHaveLength(1),
    );
    async function finishRefresh() {
      releaseRefresh();
      await call;
    }
    return {...session, finishRefresh};
  }

  test('signing out does not wait for it', async () => {
    const {sessionStore} = await startHangingRefresh();

    await sessionStore.signOut();

    expect(sessionStore.getState()?.user).toBeNull();
  });

  test('its response after sign-out leaves no token behind', async () => {
    const {sessionStore, services, finishRefresh} = await startHangingRefresh();
    await sessionStore.signOut();

    await finishRefresh();

    expect(services.secureStorage.items.size).toBe(0);
  });

  test('the token that it returns after sign-out is revoked', async () => {
    const {sessionStore, server, finishRefresh} = await startHangingRefresh();
    await sessionStore.signOut();

    await finishRefresh();

    await waitFor(() =>
      expect(server.getRequests('POST /auth/logout')).toMatchObject([
        {body: {refreshToken: 'refresh-2'}},
      ]),
    );
  });

  test("its response does not replace the next user's token", async () => {
    const {services, signInAs, finishRefresh} = await startHangingRefresh();
    await signInAs('ben@example.com');
    const expected = services.secureStorage.items.get('refreshToken');

    await finishRefresh();

    expect(services.secureStorage.items.get('refreshToken')).toBe(expected);
  });
});

test('a sign-out handler can still call the API', async () => {
  const {sessionStore, server, api, user} = await startSession();
  sessionStore.addSignOutHandler(() => api.get('/me'));

  await sessionStore.signOut();

  expect(server.getRequests('GET /me')).toMatchObject([{userId: user.id}]);
});

test('a failing sign-out handler does not stop the sign-out', async () => {
  const {sessionStore} = await startSession();
  sessionStore.addSignOutHandler(() => {
    throw new Error('handler failed');
  });

  await sessionStore.signOut();

  expect(sessionStore.getState()?.user).toBeNull();
});

test("the previous user's client sends nothing after another user signs in", async () => {
  const {api, server, signInAs} = await startSession();
  await signInAs('ben@example.com');

  await expect(api.get('/me')).rejects.toMatchObject({status: 401});

  expect(server.getRequests('GET /me')).toEqual([]);
});

test("deleting the account erases that user's entries and no others", async () => {
  const {sessionStore, services, getKeys} = await startSessionWithData();
  const otherUserKey = buildUserStorageKey('another-user', 'queue');
  await services.keyValueStorage.setItem(otherUserKey, '[]');

  await sessionStore.deleteAccount();

  expect(await getKeys()).toEqual([otherUserKey]);
});

test('a refused deletion keeps the session', async () => {
  const {sessionStore, server, api, user} = await startSession();
  server.fail('DELETE /me', new HttpError(409, 'last_admin'));

  await expect(sessionStore.deleteAccount()).rejects.toMatchObject({
    code: 'last_admin',
  });

  await expect(api.get('/me')).resolves.toEqual(user);
});
