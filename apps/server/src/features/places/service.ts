export { countPlaces } from './counts';
export { importPlaces, type MapPlace } from './import-map';
