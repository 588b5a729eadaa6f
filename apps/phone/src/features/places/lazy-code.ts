export { DetailScreen } from './detail/detail-screen';
export { PlacesScreen } from './list/places-screen';
export { HandOffWatch } from './route/hand-off-watch';
export { OnMyWay } from './route/on-my-way';
export { RouteScreen } from './route/route-screen';
