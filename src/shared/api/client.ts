import axios, {type AxiosAdapter, type AxiosRequestConfig} from 'axios';
import {getLanguage} from '../i18n';
import {ApiError, toApiError} from './ApiError';
import {
  fillPath,
  type BodyOf,
  type Method,
  type Operation,
  type ParametersOf,
  type PathWith,
  type ResultOf,
} from './operations';
import type {TokenManager} from './TokenManager';

const REQUEST_TIMEOUT_MS = 15_000;
const UPLOAD_TIMEOUT_MS = 180_000;

export interface ApiConnection {
  baseUrl: string;
  /** Replaces the network transport. */
  adapter?: AxiosAdapter;
}

interface CallOptions {
  signal?: AbortSignal;
}

interface UploadOptions {
  form: FormData;
  onProgress?(fraction: number): void;
}

interface UntypedOptions extends CallOptions {
  path?: Record<string, string | number>;
  query?: object;
  body?: unknown;
}

type OptionsOf<O> = ParametersOf<O> & BodyOf<O> & CallOptions;

/** The options argument is optional when all of its members are. */
type ArgumentsOf<O> = object extends OptionsOf<O>
  ? [options?: OptionsOf<O>]
  : [options: OptionsOf<O>];

/** Without `tokens`, the client makes anonymous calls. */
export function createApiClient(
  {baseUrl, adapter}: ApiConnection,
  tokens?: TokenManager,
) {
  const http = axios.create({
    baseURL: baseUrl,
    adapter,
    // An array parameter repeats its name, without brackets.
    paramsSerializer: {indexes: null},
    transitional: {clarifyTimeoutError: true},
  });

  async function send(config: AxiosRequestConfig, accessToken?: string) {
    const headers = {
      ...config.headers,
      'Accept-Language': getLanguage(),
      Authorization: accessToken && `Bearer ${accessToken}`,
    };
    const timeoutAt = Date.now() + (config.timeout ?? Infinity);
    try {
      return (await http.request({...config, headers})).data;
    } catch (error) {
      throw toApiError(error, Date.now() >= timeoutAt);
    }
  }

  function request<Result>(
    template: string,
    options: unknown,
    overrides: AxiosRequestConfig,
  ): Promise<Result> {
    const {path, query, body, signal} = (options ?? {}) as UntypedOptions;
    const config = {
      url: fillPath(template, path),
      params: query,
      data: body,
      signal,
      timeout: REQUEST_TIMEOUT_MS,
      ...overrides,
    };
    return tokens
      ? tokens.authorize(accessToken => send(config, accessToken))
      : send(config);
  }

  function createJsonCall<M extends Method>(method: M) {
    return <P extends PathWith<M>>(
      template: P,
      ...[options]: ArgumentsOf<Operation<M, P>>
    ) => request<ResultOf<Operation<M, P>>>(template, options, {method});
  }

  return {
    get: createJsonCall('get'),
    post: createJsonCall('post'),
    put: createJsonCall('put'),
    patch: createJsonCall('patch'),
    delete: createJsonCall('delete'),

    downloadBytes<P extends PathWith<'get'>>(
      template: P,
      ...[options]: ArgumentsOf<Operation<'get', P>>
    ) {
      return request<ArrayBuffer>(template, options, {
        responseType: 'arraybuffer',
      });
    },

    /** Posts `form` as multipart data. */
    upload<P extends PathWith<'post'>>(
      template: P,
      options: ParametersOf<Operation<'post', P>> & CallOptions & UploadOptions,
    ) {
      return request<ResultOf<Operation<'post', P>>>(template, options, {
        method: 'post',
        data: options.form,
        // axios defaults to a URL-encoded type, which Android rejects for FormData.
        headers: {'Content-Type': 'multipart/form-data'},
        timeout: UPLOAD_TIMEOUT_MS,
        onUploadProgress: event => options.onProgress?.(event.progress ?? 0),
      });
    },

    /** Returns an unexpired access token, for connections that bypass axios. */
    async getAccessToken(): Promise<string> {
      if (!tokens) {
        throw new ApiError('unauthenticated', 401);
      }
      return tokens.getAccessToken();
    },
  };
}

export type ApiClient = ReturnType<typeof createApiClient>;
