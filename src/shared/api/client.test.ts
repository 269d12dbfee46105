import {
  AxiosError,
  type AxiosResponse,
  type InternalAxiosRequestConfig,
} from 'axios';
import {i18n} from '../i18n';
import {createApiClient} from './client';

function createRecordingClient() {
  const adapter = jest.fn(
    async (config: InternalAxiosRequestConfig): Promise<AxiosResponse> => ({
      config,
      data: '{}',
      headers: {},
      status: 200,
      statusText: 'OK',
    }),
  );
  const api = createApiClient({baseUrl: 'https://api.truebite.test', adapter});
  return {api, adapter, getConfig: () => adapter.mock.calls[0][0]};
}

function createResponseError(status: number, data: unknown) {
  return new AxiosError('failed', undefined, undefined, undefined, {
    status,
    data,
  } as AxiosResponse);
}

afterEach(() => i18n.changeLanguage('en'));
afterEach(() => jest.restoreAllMocks());

test('path parameters are encoded', async () => {
  const {api, getConfig} = createRecordingClient();

  await api.get('/teams/{teamId}/members', {path: {teamId: 'a/b c'}});

  expect(getConfig().url).toBe('/teams/a%2Fb%20c/members');
});

test("Accept-Language is the app's language", async () => {
  const {api, getConfig} = createRecordingClient();
  await i18n.changeLanguage('es');

  await api.get('/me');

  expect(getConfig().headers.get('Accept-Language')).toBe('es');
});

test('a call times out after 15 seconds', async () => {
  const {api, getConfig} = createRecordingClient();

  await api.get('/me');

  expect(getConfig().timeout).toBe(15_000);
});

test('a network error after 15 seconds is a timeout, as Android reports one', async () => {
  const {api, adapter} = createRecordingClient();
  adapter.mockImplementation(async () => {
    jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 15_000);
    throw new AxiosError('failed', AxiosError.ERR_NETWORK);
  });

  await expect(api.get('/me')).rejects.toMatchObject({code: 'timeout'});
});

test('an upload is multipart and has a longer timeout', async () => {
  const {api, getConfig} = createRecordingClient();

  await api.upload('/teams/{teamId}/documents', {
    path: {teamId: 'team'},
    form: new FormData(),
  });

  expect(getConfig().headers.getContentType()).toBe('multipart/form-data');
  expect(getConfig().timeout).toBe(180_000);
});

test('an aborted call fails with the code canceled', async () => {
  const {api} = createRecordingClient();
  const controller = new AbortController();
  controller.abort();

  await expect(
    api.get('/me', {signal: controller.signal}),
  ).rejects.toMatchObject({code: 'canceled'});
});

const fields = [{field: 'email', code: 'email_taken'}];

test.each([
  [
    'an error body',
    createResponseError(422, {code: 'email_taken', fields}),
    {code: 'email_taken', status: 422, fields},
  ],
  [
    "a proxy's HTML page",
    createResponseError(502, '<html></html>'),
    {code: 'unknown', status: 502, fields: []},
  ],
  [
    'a timeout',
    new AxiosError('failed', AxiosError.ETIMEDOUT),
    {code: 'timeout', status: undefined},
  ],
  [
    'a lost connection',
    new AxiosError('failed', AxiosError.ERR_NETWORK),
    {code: 'network_error', status: undefined},
  ],
])('%s becomes an ApiError', async (_, failure, expected) => {
  const {api, adapter} = createRecordingClient();
  adapter.mockRejectedValue(failure);

  await expect(api.get('/me')).rejects.toMatchObject(expected);
});

test.each([
  ['{"code":"not_found"}', 'not_found'],
  ['<html>Bad Gateway</html>', 'unknown'],
])('a failed download with the body %s has the code %s', async (body, code) => {
  const {api, adapter} = createRecordingClient();
  const bytes = Uint8Array.from(body, character => character.charCodeAt(0));
  adapter.mockRejectedValue(createResponseError(404, bytes.buffer));

  await expect(
    api.downloadBytes('/teams/{teamId}/question-export', {
      path: {teamId: 'team'},
    }),
  ).rejects.toMatchObject({code});
});
