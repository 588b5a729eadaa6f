export { countActions } from './apply-import';
export { countPlaces } from './counts';
export { fileKeyOf, importFilePlaces, type FilePlace } from './import-file';
export { importPlaces, type MapPlace } from './import-map';
export { readPlaceChanges } from './memory';
export { countryOf, publicName } from './record';
