import { catalogue } from '../catalogue';

export const overview = catalogue({
  en: {
    waiting_one: 'One thing is waiting for you.',
    waiting_other: '{{count, number}} things are waiting for you.',
    nothingWaiting: 'Nothing is waiting for you.',
    queues: {
      documents_one: 'document to check',
      documents_other: 'documents to check',
      claims_one: 'manager request',
      claims_other: 'manager requests',
      reports_one: 'open report',
      reports_other: 'open reports',
      messages_one: 'message to handle',
      messages_other: 'messages to handle',
    },
    fresh: {
      title: 'Stations with fresh stock',
      outOf_one: 'of 1 station',
      outOf_other: 'of {{count, number}} stations',
      explanation: 'Their manager has confirmed the stock in the last 24 hours.',
      action: 'Link more managers',
    },
    service: {
      title: 'The service today',
      places: 'Places',
      users: 'Users',
      trips: 'Upcoming trips',
      missing: 'Is a station missing from the map?',
      action: 'Add a place',
    },
  },
  fr: {
    waiting_one: 'Un élément vous attend.',
    waiting_other: '{{count, number}} éléments vous attendent.',
    nothingWaiting: 'Rien ne vous attend.',
    queues: {
      documents_one: 'document à vérifier',
      documents_other: 'documents à vérifier',
      claims_one: 'demande de gérant',
      claims_other: 'demandes de gérants',
      reports_one: 'signalement ouvert',
      reports_other: 'signalements ouverts',
      messages_one: 'message à traiter',
      messages_other: 'messages à traiter',
    },
    fresh: {
      title: 'Stations au stock à jour',
      outOf_one: 'sur {{count}} station',
      outOf_other: 'sur {{count, number}} stations',
      explanation: 'Leur gérant a confirmé le stock depuis moins de 24 heures.',
      action: 'Rattacher d’autres gérants',
    },
    service: {
      title: 'Le service aujourd’hui',
      places: 'Lieux',
      users: 'Utilisateurs',
      trips: 'Trajets à venir',
      missing: 'Une station manque sur la carte ?',
      action: 'Ajouter un lieu',
    },
  },
});
