import { defineCatalogue } from '../../i18n/catalogue';

export const { useT } = defineCatalogue('simulation', {
  en: {
    title: 'Simulated drive',
    intro: 'Try the speed bubble and guidance without moving. Your location is not used.',
    route: 'Route',
    map: 'Map of the route',
    speed: 'Simulated speed',
    noRoads: 'This server knows no road here, so the drive follows a straight line.',
    start: 'Start the drive',
    demoOnly: 'Simulated drives are for demo mode only',
  },
  fr: {
    title: 'Trajet simulé',
    intro:
      'Essayez la bulle de vitesse et le guidage sans bouger. Votre position n’est pas utilisée.',
    route: 'Trajet',
    map: 'Carte du trajet',
    speed: 'Vitesse simulée',
    noRoads: 'Ce serveur ne connaît pas de route ici : le trajet suit une ligne droite.',
    start: 'Démarrer le trajet',
    demoOnly: 'Les trajets simulés sont réservés au mode démo',
  },
});
