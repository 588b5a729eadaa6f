export { receivePlaces, useHeldPlaces, useLivePlaces } from './copies';
export { nearestLocality, usePlaceSearch } from './use-place-search';
export { useMyStations } from './my-stations';
export { handOff } from './route/navigate';
