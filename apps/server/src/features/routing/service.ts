export { buildRoadTiles, routerVersion } from './valhalla';
