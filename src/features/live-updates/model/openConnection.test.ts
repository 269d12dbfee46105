import {createFakeServices} from '../../../../test/fakes';
import {openConnection} from './openConnection';

async function connect(getAccessToken = async () => 'token') {
  const {apiUrl, createSocket, sockets} = createFakeServices();
  const closeConnection = openConnection({
    apiUrl,
    createSocket,
    getAccessToken,
    onOpen: jest.fn(),
    onMessage: jest.fn(),
  });
  await jest.advanceTimersByTimeAsync(0);

  /** Drops the latest socket and returns the time until the next one. */
  async function measureReconnectDelay() {
    const closedAt = Date.now();
    sockets.at(-1)?.close();
    await jest.advanceTimersToNextTimerAsync();
    return Date.now() - closedAt;
  }

  return {sockets, closeConnection, measureReconnectDelay};
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(Math, 'random').mockReturnValue(1);
});

afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
});

it('sends the access token as a subprotocol, not in the URL', async () => {
  const {sockets} = await connect();

  expect(sockets[0].options).toMatchObject({
    url: 'wss://api.truebite.test/ws',
    protocols: ['truebite', 'token'],
  });
});

it('doubles the delay after each failure, up to 30 seconds', async () => {
  const {measureReconnectDelay} = await connect();
  const expected = [500, 1000, 2000, 4000, 8000, 16_000, 30_000, 30_000];

  const delays = [];
  while (delays.length < expected.length) {
    delays.push(await measureReconnectDelay());
  }

  expect(delays).toEqual(expected);
});

it('resets the delay after a stable connection', async () => {
  const {sockets, measureReconnectDelay} = await connect();
  await measureReconnectDelay();
  sockets[1].open();
  await jest.advanceTimersByTimeAsync(10_000);

  expect(await measureReconnectDelay()).toBe(500);
});

it('keeps backing off when the server closes each socket at once', async () => {
  const {sockets, measureReconnectDelay} = await connect();
  await measureReconnectDelay();
  sockets[1].open();

  expect(await measureReconnectDelay()).toBe(1000);
});

it('retries when the token refresh fails', async () => {
  const getAccessToken = jest
    .fn()
    .mockRejectedValueOnce(new Error('network'))
    .mockResolvedValue('new-token');
  const {sockets} = await connect(getAccessToken);

  await jest.advanceTimersByTimeAsync(500);

  expect(sockets.map(({options}) => options.protocols[1])).toEqual([
    'new-token',
  ]);
});

it('does not reconnect after it is closed', async () => {
  const {sockets, closeConnection} = await connect();

  closeConnection();
  await jest.advanceTimersByTimeAsync(60_000);

  expect(sockets.map(socket => socket.isClosed)).toEqual([true]);
});
