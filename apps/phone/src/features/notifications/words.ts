import { defineCatalogue } from '../../i18n/catalogue';

export const { t, useT } = defineCatalogue('notifications', {
  en: {
    title: 'Notifications',
    bell_one: 'Notifications, {{count}} unread',
    bell_other: 'Notifications, {{count}} unread',
    new: 'New',
    emptyTitle: 'Nothing new',
    emptyBody: 'Answers to your bookings and stock that is back will show here.',
    guestTitle: 'Stay informed',
    guestBody: 'Sign in to hear about your bookings, your trips and fuel that is back in stock.',
    older: 'Show older ones',
    channel: 'Bookings, trips and stock',
  },
  fr: {
    title: 'Notifications',
    bell_one: 'Notifications, {{count}} non lue',
    bell_other: 'Notifications, {{count}} non lues',
    new: 'Nouveau',
    emptyTitle: 'Rien de nouveau',
    emptyBody: 'Les réponses à vos réservations et les retours en stock s’afficheront ici.',
    guestTitle: 'Restez au courant',
    guestBody: 'Connectez-vous pour suivre vos réservations, vos trajets et les retours en stock.',
    older: 'Voir les plus anciennes',
    channel: 'Réservations, trajets et stock',
  },
});
