import {
  AxiosError,
  type AxiosAdapter,
  type InternalAxiosRequestConfig,
} from 'axios';
import {ConnectionError, HttpError} from './errors';
import {matchRoute} from './matchRoute';
import {createStore, handlers} from './registry';
import type {Handler, RequestOf, Route} from './types';

type UntypedHandler = (request: object) => unknown;

/** Serves the API from memory, as an axios adapter. It applies no product rules. */
export class MemoryServer {
  readonly store = createStore();
  /** When false, every request fails like a network outage. */
  isReachable = true;
  private readonly overrides = new Map<Route, unknown>();
  private readonly requests: {route: Route; request: object}[] = [];

  /** Replaces the handler of `route` until the returned function is called. */
  override<R extends Route>(route: R, handler: Handler<R>) {
    this.overrides.set(route, handler);
    return () => {
      this.overrides.delete(route);
    };
  }

  /** Makes `route` fail until the returned function is called. */
  fail(route: Route, error: Error = new HttpError(500, 'internal_error')) {
    return this.override(route, () => Promise.reject(error));
  }

  /** Delays the responses of `route` until the returned function is called. */
  hold(route: Route) {
    let release = () => {};
    const released = new Promise<void>(resolve => (release = resolve));
    const handler = this.getHandler(route);
    this.overrides.set(route, (request: object) =>
      released.then(() => handler(request)),
    );
    return release;
  }

  /** Returns the authorised requests that `route` received, oldest first. */
  getRequests<R extends Route>(route: R) {
    return this.requests
      .filter(entry => entry.route === route)
      .map(entry => entry.request as Omit<RequestOf<R>, 'store'>);
  }

  readonly adapter: AxiosAdapter = async config => {
    const response = {config, headers: {}, statusText: ''};
    try {
      return {...response, status: 200, data: await this.respond(config)};
    } catch (error) {
      if (error instanceof ConnectionError) {
        throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
      }
      if (error instanceof HttpError) {
        const {status, code, message, fields} = error;
        throw new AxiosError(message, undefined, config, undefined, {
          ...response,
          status,
          data: {code, message, fields},
        });
      }
      throw error;
    }
  };

  private getHandler(route: Route) {
    return (this.overrides.get(route) ?? handlers[route]) as UntypedHandler;
  }

  private async respond(config: InternalAxiosRequestConfig) {
    if (!this.isReachable) {
      throw new ConnectionError();
    }
    const {method = 'get', url = '', params = {}, data, headers} = config;
    const routes = Object.keys(handlers) as Route[];
    const {route, path} = matchRoute(routes, method, url);
    const request = {
      path,
      query: params,
      userId: this.store.sessions.authenticate(headers.get('Authorization')),
      ...(typeof data === 'string' ? {body: JSON.parse(data)} : {form: data}),
    };
    this.requests.push({route, request});
    const result = await this.getHandler(route)({
      ...request,
      store: this.store,
    });
    // Serialising keeps the app from sharing objects with the store.
    return config.responseType ? result : JSON.stringify(result);
  }
}
