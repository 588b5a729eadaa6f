import { defineEndpoints } from '../endpoint';
import { compactRoute, route, routeQuery } from './schemas';

export const routingEndpoints = defineEndpoints({
  route: {
    method: 'GET',
    path: '/route',
    access: 'public',
    summary: 'The road between two points, or the straight line where no road is known',
    query: routeQuery,
    output: route,
  },
  compactRoute: {
    method: 'GET',
    path: '/route/compact',
    access: 'public',
    summary: 'The same route with its geometry encoded, for phones that pay by the megabyte',
    query: routeQuery,
    output: compactRoute,
  },
});
