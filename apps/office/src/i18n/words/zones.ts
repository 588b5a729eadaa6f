import { catalogue } from '../catalogue';

export const zones = catalogue({
  en: {
    lead: 'A limit drawn here replaces the posted or estimated one on every phone.',
    draw: { LineString: 'Draw a road', Polygon: 'Draw an area' },
    shapes: { LineString: 'Road', Polygon: 'Area' },
    sources: { admin: 'Drawn here', posted: 'Posted', estimated: 'Estimated' },
    how: {
      LineString: 'Click along the road, then click the last point again to finish.',
      Polygon: 'Click each corner, then click the first one again to finish.',
      reshape: 'Drag a point to move it. Click between two to add one, right-click to remove one.',
    },
    inView: 'Zones on the map',
    empty: 'No zone in view. Move the map, or draw one.',
    tooMany: 'There are more. Zoom in to list them.',
    zoomIn: 'Zoom in to see posted and estimated limits.',
    edit: 'Edit the zone',
    imported: 'This limit comes from the map data. Once you save it, imports leave it alone.',
    limit: 'Limit in km/h',
    name: 'Name (optional)',
    points: 'Points',
    pointsHint:
      'Without a mouse: type one latitude and longitude a line, or move the map with the arrow keys and press Space.',
    redraw: 'Draw again',
    saved: 'Zone saved',
    invalid: {
      limit: 'Expected a limit from {{min}} to {{max}}',
      line: 'Line {{line}} is not a position such as 6.3654, 2.4183',
      points: 'Finish the drawing, with {{min}} to {{max, number}} different points',
    },
    remove: {
      label: 'Delete the zone',
      question: 'Delete this zone?',
      consequence: 'Phones will stop using its limit, and imports will not bring it back.',
      done: 'Zone deleted',
    },
  },
  fr: {
    lead: 'Une limite tracée ici remplace, sur tous les téléphones, celle du panneau ou l’estimation.',
    draw: { LineString: 'Tracer une route', Polygon: 'Tracer un secteur' },
    shapes: { LineString: 'Route', Polygon: 'Secteur' },
    sources: { admin: 'Tracée ici', posted: 'Panneau', estimated: 'Estimée' },
    how: {
      LineString:
        'Cliquez le long de la route, puis de nouveau sur le dernier point pour terminer.',
      Polygon: 'Cliquez sur chaque coin, puis de nouveau sur le premier pour terminer.',
      reshape:
        'Faites glisser un point pour le déplacer. Cliquez entre deux points pour en ajouter un, clic droit pour en retirer.',
    },
    inView: 'Zones sur la carte',
    empty: 'Aucune zone en vue. Déplacez la carte ou tracez-en une.',
    tooMany: 'Il y en a d’autres. Zoomez pour les voir.',
    zoomIn: 'Zoomez pour voir les panneaux et les estimations.',
    edit: 'Modifier la zone',
    imported:
      'Cette limite vient de la carte. Une fois enregistrée, les imports n’y toucheront plus.',
    limit: 'Limite en km/h',
    name: 'Nom (facultatif)',
    points: 'Points',
    pointsHint:
      'Sans souris : une latitude et une longitude par ligne, ou déplacez la carte avec les flèches et appuyez sur Espace.',
    redraw: 'Recommencer le tracé',
    saved: 'Zone enregistrée',
    invalid: {
      limit: 'Saisissez une limite de {{min}} à {{max}}',
      line: 'La ligne {{line}} n’est pas une position comme 6.3654, 2.4183',
      points: 'Terminez le tracé, avec {{min}} à {{max, number}} points différents',
    },
    remove: {
      label: 'Supprimer la zone',
      question: 'Supprimer cette zone ?',
      consequence:
        'Les téléphones cesseront d’utiliser sa limite et aucun import ne la fera revenir.',
      done: 'Zone supprimée',
    },
  },
});
