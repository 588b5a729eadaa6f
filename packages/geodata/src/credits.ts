export interface MapCredit {
  name: string;
  licence: string;
  url: string;
}

/** Borders, the coast and everything imported are OpenStreetMap's; bundled towns are GeoNames'. */
export const MAP_CREDITS: readonly MapCredit[] = [
  {
    name: '© OpenStreetMap contributors',
    licence: 'ODbL 1.0',
    url: 'https://www.openstreetmap.org/copyright',
  },
  { name: 'GeoNames', licence: 'CC BY 4.0', url: 'https://www.geonames.org/' },
  {
    name: 'timezone-boundary-builder',
    licence: 'ODbL 1.0',
    url: 'https://github.com/evansiroky/timezone-boundary-builder',
  },
];

/** The short form, for the corner of a map. */
export const MAP_ATTRIBUTION = '© OpenStreetMap · GeoNames';
