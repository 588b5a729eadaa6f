import type { Country } from '@carpool/rules/country';
import type { Language } from '@carpool/rules/language';
import type { Notice } from './schemas';

interface Phrases {
  /** A title, and what follows the notice's own details. */
  kinds: Record<Notice['kind'], [title: string, advice?: string]>;
  unknownKind: string;
  zones: Record<Country, string>;
  /** Hermes has no dependable names of its own. Sunday and January come first. */
  weekdays: string[];
  months: string[];
  moment: (day: string, time: string) => string;
  seats: (count: number) => string;
  reason: (text: string) => string;
}

const fr: Phrases = {
  kinds: {
    booking_requested: ['Nouvelle demande de réservation', 'Acceptez ou refusez avant le départ.'],
    booking_accepted: ['Réservation acceptée', 'Paiement en espèces au conducteur.'],
    booking_declined: ['Réservation refusée', 'Cherchez un autre trajet.'],
    booking_full: ['Plus assez de places', 'Votre demande n’a pas pu être acceptée.'],
    booking_cancelled: ['Un passager a annulé'],
    booking_expired: ['Demande expirée', 'Le conducteur n’a pas répondu avant le départ.'],
    trip_cancelled: ['Trajet annulé', 'Votre réservation est annulée.'],
    trip_changed: ['Trajet modifié', 'Votre demande est annulée. Refaites-la s’il vous convient.'],
    trip_updated: ['Du nouveau sur votre trajet', 'Le rendez-vous ou le véhicule a changé.'],
    trip_withdrawn: ['Votre trajet a été annulé', 'Votre permis n’est plus validé.'],
    trip_alert: ['Un trajet est disponible', 'Réservez tant qu’il reste des places.'],
    trip_reminder: ['Départ bientôt'],
    rate_trip: ['Comment s’est passé votre trajet\u00a0?', 'Notez votre conducteur.'],
    document_approved: ['Document validé'],
    document_rejected: ['Document refusé', 'Envoyez une nouvelle photo.'],
    document_revoked: ['Validation retirée', 'Envoyez une nouvelle photo.'],
    back_in_stock: ['De nouveau disponible'],
    claim_approved: ['Demande de gestion acceptée', 'L’espace station vous est ouvert.'],
    claim_rejected: ['Demande de gestion refusée'],
    manager_linked: ['Vous gérez cette station', 'L’espace station vous est ouvert.'],
  },
  unknownKind: 'Mettez l’application à jour pour lire ce message',
  zones: { BJ: 'heure du Bénin', TG: 'heure du Togo' },
  weekdays: 'dim. lun. mar. mer. jeu. ven. sam.'.split(' '),
  months: 'janv. févr. mars avr. mai juin juil. août sept. oct. nov. déc.'.split(' '),
  moment: (day, time) => `${day} à ${time}`,
  seats: (count) => `${count} ${count > 1 ? 'places' : 'place'}`,
  reason: (text) => `Motif\u00a0: ${text}`,
};

const en: Phrases = {
  kinds: {
    booking_requested: ['New booking request', 'Accept or decline before departure.'],
    booking_accepted: ['Booking accepted', 'Payment in cash to the driver.'],
    booking_declined: ['Booking declined', 'Look for another trip.'],
    booking_full: ['Not enough seats left', 'Your request could not be accepted.'],
    booking_cancelled: ['A passenger cancelled'],
    booking_expired: ['Request expired', 'The driver did not answer before departure.'],
    trip_cancelled: ['Trip cancelled', 'Your booking is cancelled.'],
    trip_changed: ['Trip changed', 'Your request is cancelled. Ask again if it still suits you.'],
    trip_updated: ['News about your trip', 'The meeting point or the vehicle has changed.'],
    trip_withdrawn: ['Your trip was cancelled', 'Your licence is no longer approved.'],
    trip_alert: ['A trip is available', 'Book while seats last.'],
    trip_reminder: ['Leaving soon'],
    rate_trip: ['How was your trip?', 'Rate your driver.'],
    document_approved: ['Document approved'],
    document_rejected: ['Document rejected', 'Send a new photo.'],
    document_revoked: ['Approval withdrawn', 'Send a new photo.'],
    back_in_stock: ['Back in stock'],
    claim_approved: ['Station request approved', 'The Station area is open to you.'],
    claim_rejected: ['Station request declined'],
    manager_linked: ['You manage this station', 'The Station area is open to you.'],
  },
  unknownKind: 'Update the app to read this message',
  zones: { BJ: 'Benin time', TG: 'Togo time' },
  weekdays: 'Sun Mon Tue Wed Thu Fri Sat'.split(' '),
  months: 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' '),
  moment: (day, time) => `${day} at ${time}`,
  seats: (count) => `${count} ${count > 1 ? 'seats' : 'seat'}`,
  reason: (text) => `Reason: ${text}`,
};

export const PHRASES: Record<Language, Phrases> = { fr, en };
