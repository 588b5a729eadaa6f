import { catalogue } from '../catalogue';

export const managers = catalogue({
  en: {
    lead: 'A manager says, from their phone, what their station has in stock.',
    tabs: { pending: 'Requests', linked: 'Linked', rejected: 'Rejected' },
    empty: {
      pending: 'No request is waiting. Managers send one with “I manage this station”.',
      linked: 'No manager is linked yet.',
      rejected: 'No request has been rejected.',
    },
    manager: 'Manager',
    station: 'Station',
    since: 'Linked on',
    stationsManaged: 'Stations managed',
    claim: {
      title: '“I manage this station”',
      from: 'Sent by',
      stationPhone: 'Ring the station to check',
      noPhone: 'Unknown: check some other way',
      sentOn: 'Sent on',
      reason: 'Reason',
      optionalReason: 'Reason (optional)',
    },
    approve: {
      label: 'Approve',
      question: 'Let {{name}} manage {{place}}?',
      consequence:
        'Everyone will see the stock that they announce. You can unlink them at any time.',
      done: 'Manager linked',
    },
    reject: {
      label: 'Reject',
      question: 'Reject the request from {{name}}?',
      consequence: 'They will be told, with your reason.',
      done: 'Request rejected',
    },
    link: {
      title: 'Link a manager',
      phone: 'Manager’s number',
      chooseStation: 'Choose a station from the list',
      hint: 'They do not need an account yet: the station appears when they sign in.',
      label: 'Link',
      done: 'Manager linked',
    },
    unlink: {
      label: 'Unlink',
      question: 'Unlink {{name}} from {{place}}?',
      consequence: 'They will no longer be able to change this station’s stock.',
      done: 'Manager unlinked',
    },
  },
  fr: {
    lead: 'Un gérant indique, depuis son téléphone, ce que sa station a en stock.',
    tabs: { pending: 'Demandes', linked: 'Rattachés', rejected: 'Refusées' },
    empty: {
      pending: 'Aucune demande en attente. Les gérants en envoient avec « Je gère cette station ».',
      linked: 'Aucun gérant rattaché pour l’instant.',
      rejected: 'Aucune demande refusée.',
    },
    manager: 'Gérant',
    station: 'Station',
    since: 'Rattaché le',
    stationsManaged: 'Stations gérées',
    claim: {
      title: '« Je gère cette station »',
      from: 'Envoyée par',
      stationPhone: 'Appelez la station pour vérifier',
      noPhone: 'Inconnu : vérifiez autrement',
      sentOn: 'Envoyée le',
      reason: 'Motif',
      optionalReason: 'Motif (facultatif)',
    },
    approve: {
      label: 'Approuver',
      question: 'Confier {{place}} à {{name}} ?',
      consequence:
        'Tout le monde verra le stock que cette personne annonce. Vous pourrez la détacher à tout moment.',
      done: 'Gérant rattaché',
    },
    reject: {
      label: 'Refuser',
      question: 'Refuser la demande de {{name}} ?',
      consequence: 'Cette personne en sera informée, avec votre motif.',
      done: 'Demande refusée',
    },
    link: {
      title: 'Rattacher un gérant',
      phone: 'Numéro du gérant',
      chooseStation: 'Choisissez une station dans la liste',
      hint: 'Il n’a pas besoin d’un compte : la station apparaîtra à sa première connexion.',
      label: 'Rattacher',
      done: 'Gérant rattaché',
    },
    unlink: {
      label: 'Détacher',
      question: 'Détacher {{name}} de {{place}} ?',
      consequence: 'Cette personne ne pourra plus modifier le stock de cette station.',
      done: 'Gérant détaché',
    },
  },
});
