import type {components, paths} from './schema.generated';

export type Schemas = components['schemas'];

export type Method = 'get' | 'post' | 'put' | 'patch' | 'delete';

/** The paths that have an operation for method `M`. */
export type PathWith<M extends Method> = {
  [P in keyof paths]: paths[P][M] extends {responses: unknown} ? P : never;
}[keyof paths];

export type Operation<M extends Method, P extends keyof paths> = paths[P][M];

/** The `path` and `query` parameters of operation `O`. */
export type ParametersOf<O> = O extends {parameters: infer Parameters}
  ? Omit<Parameters, 'header' | 'cookie'>
  : never;

type JsonContent<Body> = {content: {'application/json': Body}};

/** `{body}` for an operation that takes JSON. */
export type BodyOf<O> = O extends {requestBody: JsonContent<infer Body>}
  ? {body: Body}
  : O extends {requestBody?: JsonContent<infer Body>}
  ? {body?: Body}
  : unknown;

type JsonOf<Response> = Response extends JsonContent<infer Body> ? Body : void;

/** The JSON body of the success response of operation `O`. */
export type ResultOf<O> = O extends {responses: infer Responses}
  ? JsonOf<Responses[keyof Responses & (200 | 201 | 202 | 204)]>
  : never;

/** Replaces each `{name}` in `template` with its encoded parameter. */
export function fillPath(
  template: string,
  parameters: Record<string, string | number> = {},
): string {
  return template.replace(/\{(\w+)\}/g, (_, name: string) =>
    encodeURIComponent(parameters[name]),
  );
}
