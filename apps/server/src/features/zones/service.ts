export { applyDrawnZones } from './drawn';
export { importZones, type ImportedZone } from './imported';
export { zoneCountry } from './queries';
