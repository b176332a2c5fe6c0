import { listRoutes } from '../../dev/openapi/list-routes.ts';

/** Maps `METHOD /path` to the route's schema. */
export async function getRouteSchemas() {
  const routes = await listRoutes();
  return new Map(routes.map(({ method, url, schema }) => [`${method} ${url}`, schema]));
}
