import type {
  BodyOf,
  Method,
  Operation,
  ParametersOf,
  ResultOf,
} from '../../src/shared/api/operations';
import type {paths, RoutesByTag} from '../../src/shared/api/schema.generated';
import type {Store} from './registry';

/** A method and a path template, such as `GET /teams/{teamId}`. */
export type Route = RoutesByTag[keyof RoutesByTag];

type OperationOf<R extends Route> = R extends `${infer M} ${infer P}`
  ? Operation<Lowercase<M> & Method, P & keyof paths>
  : never;

export type RequestOf<R extends Route> = Required<
  ParametersOf<OperationOf<R>>
> &
  BodyOf<OperationOf<R>> & {
    store: Store;
    /** The caller's id, or an empty string on an anonymous call. */
    userId: string;
    /** The parts of a multipart request. */
    form?: FormData;
  };

/** A download has no JSON body, so its handler returns the content. */
type ResponseOf<R extends Route> = void extends ResultOf<OperationOf<R>>
  ? void | string | ArrayBuffer
  : ResultOf<OperationOf<R>>;

export type Handler<R extends Route> = (
  request: RequestOf<R>,
) => ResponseOf<R> | Promise<ResponseOf<R>>;

/** One handler for each route of an OpenAPI tag. */
export type Handlers<Tag extends keyof RoutesByTag> = {
  [R in RoutesByTag[Tag]]: Handler<R>;
};
