import { catalogue } from '../catalogue';

export const messages = catalogue({
  en: {
    lead: 'What people send with “Write to us”.',
    tabs: { waiting: 'To handle', handled: 'Handled' },
    empty: { waiting: 'No message is waiting.', handled: 'No message has been handled yet.' },
    choose: 'Choose a message to read it.',
    unread: 'Unread',
    guest: 'Guest',
    from: 'From',
    replyTo: 'Reply to',
    receivedOn: 'Received on',
    handledOn: 'Handled on',
    reply: { email: 'Reply by e-mail', whatsApp: 'WhatsApp {{to}}' },
    handleMessage: { label: 'Mark as handled', done: 'Message handled' },
    reopenMessage: { label: 'Put back in the queue', done: 'Message put back in the queue' },
  },
  fr: {
    lead: 'Ce que les gens envoient avec « Écrivez-nous ».',
    tabs: { waiting: 'À traiter', handled: 'Traités' },
    empty: {
      waiting: 'Aucun message en attente.',
      handled: 'Aucun message traité pour l’instant.',
    },
    choose: 'Choisissez un message pour le lire.',
    unread: 'Non lu',
    guest: 'Visiteur',
    from: 'De',
    replyTo: 'Répondre à',
    receivedOn: 'Reçu le',
    handledOn: 'Traité le',
    reply: { email: 'Répondre par e-mail', whatsApp: 'WhatsApp {{to}}' },
    handleMessage: { label: 'Marquer comme traité', done: 'Message traité' },
    reopenMessage: { label: 'Remettre à traiter', done: 'Message remis à traiter' },
  },
});
