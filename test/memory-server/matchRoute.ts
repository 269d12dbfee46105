import type {Route} from './types';

/** Finds the route of a request. A literal segment wins over a parameter. */
export function matchRoute(routes: Route[], method: string, url: string) {
  const matches = routes.flatMap(route => {
    const pattern = route.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)');
    const match = `${method.toUpperCase()} ${url}`.match(`^${pattern}$`);
    return match ? [{route, path: {...match.groups}}] : [];
  });
  if (matches.length === 0) {
    throw new Error(`The in-memory server has no route for ${method} ${url}`);
  }
  return matches.sort(
    (left, right) =>
      Object.keys(left.path).length - Object.keys(right.path).length,
  )[0];
}
