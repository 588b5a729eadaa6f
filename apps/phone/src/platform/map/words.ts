import { defineCatalogue } from '../../i18n/catalogue';

export const { useT } = defineCatalogue('map', {
  en: {
    you: 'Your position',
    cluster: '{{count}} places, zoom in',
    recentre: 'Recentre the map',
    zoomIn: 'Zoom in',
    zoomOut: 'Zoom out',
    sketch: 'Map background unavailable',
  },
  fr: {
    you: 'Votre position',
    cluster: '{{count}} lieux, zoomer',
    recentre: 'Recentrer la carte',
    zoomIn: 'Zoomer',
    zoomOut: 'Dézoomer',
    sketch: 'Fond de carte indisponible',
  },
});
