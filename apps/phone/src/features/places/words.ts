import { TERMS } from '@carpool/contract/terms';
import type { Weekday } from '@carpool/rules/hours';
import { defineCatalogue } from '../../i18n/catalogue';

/** Inside a sentence, French gives a day no capital. */
const frenchWeekdays = Object.fromEntries(
  Object.entries(TERMS.fr.weekdays).map(([day, name]) => [day, name.toLowerCase()]),
) as Record<Weekday, string>;

/** Words that more than one of this feature's screens use. */
export const { useT } = defineCatalogue('places', {
  en: {
    open: 'Open now',
    closed: 'Closed',
    alwaysOpen: 'Open 24 hours',
    hoursUnknown: 'Hours unknown',
    closes: 'closes at {{time}}',
    closesOn: 'closes {{day}} at {{time}}',
    opens: 'opens at {{time}}',
    opensOn: 'opens {{day}} at {{time}}',
    tomorrow: 'tomorrow',
    ...TERMS.en.weekdays,
    stockUnknown: 'Stock not confirmed',
    staleServices: '{{services}}: {{stale}}',
    denied: 'Location is off for this app',
    openSettings: 'Open settings',
    browserSettings: 'Allow location in your browser',
    browserSteps:
      'Tap the icon to the left of the address, then Permissions, and allow Location for this site.',
    noPosition: 'Your position was not found',
    locate: 'Find my position',
    abroad: 'You are far away, so distances are from Cotonou',
    around: 'Around {{town}}',
    searchFor: 'Search for “{{query}}”',
    suggestions: 'Suggestions',
    goneTitle: 'This place is no longer listed',
    goneBody: 'It has closed, or the link is wrong.',
    seeOthers: 'See other places',
  },
  fr: {
    open: 'Ouvert',
    closed: 'Fermé',
    alwaysOpen: 'Ouvert 24 h/24',
    hoursUnknown: 'Horaires inconnus',
    closes: 'ferme à {{time}}',
    closesOn: 'ferme {{day}} à {{time}}',
    opens: 'ouvre à {{time}}',
    opensOn: 'ouvre {{day}} à {{time}}',
    tomorrow: 'demain',
    ...frenchWeekdays,
    stockUnknown: 'Stock non confirmé',
    staleServices: '{{services}} : {{stale}}',
    denied: 'La localisation n’est pas autorisée',
    openSettings: 'Ouvrir les réglages',
    browserSettings: 'Autorisez la localisation',
    browserSteps:
      'Touchez l’icône à gauche de l’adresse, puis Autorisations, et activez Position pour ce site.',
    noPosition: 'Votre position est introuvable',
    locate: 'Me localiser',
    abroad: 'Vous êtes loin : les distances partent de Cotonou',
    around: 'Autour de {{town}}',
    searchFor: 'Rechercher « {{query}} »',
    suggestions: 'Suggestions',
    goneTitle: 'Ce lieu n’est plus recensé',
    goneBody: 'Il a fermé, ou le lien est incorrect.',
    seeOthers: 'Voir d’autres lieux',
  },
});
