import { catalogue } from '../catalogue';

export const reports = catalogue({
  en: {
    lead: 'What drivers and passengers report about each other.',
    tabs: { open: 'Open', resolved: 'Closed' },
    empty: { open: 'No report is waiting.', resolved: 'No report has been closed yet.' },
    reasons: {
      no_show: 'No-show',
      unsafe_driving: 'Unsafe driving',
      behaviour: 'Bad behaviour',
      fraud: 'Fraud',
      other: 'Other',
    },
    reported: { driver: 'Driver reported', passenger: 'Passenger reported' },
    reporter: 'Reported by',
    repeated: 'Reported {{count}} times',
    trip: 'Trip',
    resolvedOn: 'Closed on',
    note: 'Note',
    optionalNote: 'What was done (optional)',
    resolve: {
      label: 'Close the report',
      question: 'Close this report?',
      consequence:
        'It leaves the queue and stays on the person’s record. Only administrators see your note.',
      done: 'Report closed',
    },
  },
  fr: {
    lead: 'Ce que conducteurs et passagers signalent les uns sur les autres.',
    tabs: { open: 'Ouverts', resolved: 'Classés' },
    empty: {
      open: 'Aucun signalement en attente.',
      resolved: 'Aucun signalement classé pour l’instant.',
    },
    reasons: {
      no_show: 'Absence au départ',
      unsafe_driving: 'Conduite dangereuse',
      behaviour: 'Comportement déplacé',
      fraud: 'Fraude',
      other: 'Autre',
    },
    reported: { driver: 'Conducteur signalé', passenger: 'Passager signalé' },
    reporter: 'Signalé par',
    repeated: 'Signalé {{count}} fois',
    trip: 'Trajet',
    resolvedOn: 'Classé le',
    note: 'Note',
    optionalNote: 'Ce qui a été fait (facultatif)',
    resolve: {
      label: 'Classer',
      question: 'Classer ce signalement ?',
      consequence:
        'Il quitte la file et reste au dossier de la personne. Seuls les administrateurs voient votre note.',
      done: 'Signalement classé',
    },
  },
});
