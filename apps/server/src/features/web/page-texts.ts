import { DOCUMENT_RETENTION_DAYS as documents } from '@carpool/contract/drivers/schemas';
import { NOTIFICATION_RETENTION_DAYS } from '@carpool/contract/notifications/schemas';
import type { Language } from '@carpool/rules/language';
import { ACCOUNT_RETENTION_DAYS as days } from '../accounts/service';
import { CARPOOL_RETENTION_DAYS } from '../carpool/service';

export interface PageText {
  title: string;
  sections: [heading: string, ...paragraphs: string[]][];
  action: { label: string; href: string };
}

// The periods are the ones that timed work enforces.
const privacy: Record<Language, PageText> = {
  fr: {
    title: 'Confidentialité',
    sections: [
      [
        'Sans compte',
        'Vous pouvez chercher une station, conduire avec les alertes et chercher un trajet sans compte.',
        'Votre vitesse et vos déplacements restent sur votre téléphone. Le serveur reçoit une position arrondie à environ 1 km au premier lancement, ainsi que le départ et l’arrivée d’un itinéraire ou d’une recherche de trajet. Il ne les conserve pas, sauf si vous réservez ou créez une alerte.',
      ],
      [
        'Ce que nous gardons, et pourquoi',
        'Votre numéro et votre nom, pour vous connecter et vous présenter aux autres voyageurs.',
        'Vos trajets, réservations, alertes, notes et notifications, pour organiser le covoiturage.',
        'Si vous conduisez, vos véhicules et les photos de vos documents, pour vérifier votre permis.',
        'Vos messages et signalements, pour y donner suite.',
      ],
      [
        'Qui les voit',
        'Les autres utilisateurs voient votre prénom et votre note. Une fois une réservation acceptée, conducteur et passager voient le nom et le numéro l’un de l’autre, et le passager voit la plaque, jusqu’à 48 heures après la fin du trajet.',
        'Vos documents ne sont visibles que par vous et par nos administrateurs. Nous ne vendons rien et n’affichons aucune publicité.',
      ],
      [
        'Transferts à l’étranger',
        'Votre numéro est transmis à Meta (WhatsApp) pour vous envoyer le code. Si vous activez les notifications, leur texte passe par Expo, puis par Google ou Apple. Sur téléphone, le fond de carte vient de Google ou d’Apple.',
      ],
      [
        'Combien de temps',
        `Demandes de code : ${days.codes} jour. Nombre de codes erronés : ${days.wrongGuesses} jours. Messages : ${days.messages} jours. Journal des administrateurs : ${days.audit} jours.`,
        `Photos de documents : ${documents.approved} jours après validation, ${documents.rejected} jours après refus, ${documents.pending} jours sans examen.`,
        `Notifications : ${NOTIFICATION_RETENTION_DAYS} jours. Signalements : ${CARPOOL_RETENTION_DAYS.resolvedReports} jours après leur traitement.`,
        'Le reste est gardé au plus tard jusqu’à la suppression de votre compte.',
      ],
      [
        'Vos droits',
        'Vous pouvez consulter, corriger ou faire effacer vos données, et vous opposer à leur traitement, par « Écrivez-nous » dans l’application. Vous pouvez aussi saisir l’APDP au Bénin ou l’IPDCP au Togo.',
      ],
    ],
    action: { label: 'Supprimer mon compte', href: '/delete-account?lang=fr' },
  },
  en: {
    title: 'Privacy',
    sections: [
      [
        'Without an account',
        'You can find a station, drive with alerts and search for a trip without an account.',
        'Your speed and movements stay on your phone. The server receives a position rounded to about 1 km on first launch, and the two ends of a route or a trip search. It does not keep them unless you book or create an alert.',
      ],
      [
        'What we keep, and why',
        'Your number and name, to sign you in and introduce you to other travellers.',
        'Your trips, bookings, alerts, ratings and notifications, to arrange carpooling.',
        'If you drive, your vehicles and the photos of your documents, to check your licence.',
        'Your messages and reports, to act on them.',
      ],
      [
        'Who sees it',
        'Other users see your first name and rating. Once a booking is accepted, driver and passenger see each other’s name and number, and the passenger sees the plate, until 48 hours after the trip is completed.',
        'Only you and our administrators can see your documents. We sell nothing and show no advertising.',
      ],
      [
        'Transfers abroad',
        'Your number goes to Meta (WhatsApp) to send you the code. If you turn on notifications, their text passes through Expo, then Google or Apple. On a phone, the base map comes from Google or Apple.',
      ],
      [
        'For how long',
        `Code requests: ${days.codes} day. Counts of wrong codes: ${days.wrongGuesses} days. Messages: ${days.messages} days. Administrators’ log: ${days.audit} days.`,
        `Document photos: ${documents.approved} days after approval, ${documents.rejected} days after rejection, ${documents.pending} days if not reviewed.`,
        `Notifications: ${NOTIFICATION_RETENTION_DAYS} days. Reports: ${CARPOOL_RETENTION_DAYS.resolvedReports} days after they are resolved.`,
        'Everything else is kept until you delete your account at the latest.',
      ],
      [
        'Your rights',
        'You can see, correct or erase your data, and object to its use, through “Write to us” in the app. You can also complain to the APDP in Benin or the IPDCP in Togo.',
      ],
    ],
    action: { label: 'Delete my account', href: '/delete-account?lang=en' },
  },
};

const deletion: Record<Language, PageText> = {
  fr: {
    title: 'Supprimer votre compte',
    sections: [
      [
        'Comment faire',
        'Ouvrez les réglages avec le bouton ci-dessous : il n’y a rien à installer. Connectez-vous avec votre numéro, puis choisissez « Supprimer mon compte ».',
        'Si vous n’avez plus ce numéro, utilisez « Écrivez-nous » dans À propos.',
      ],
      [
        'Ce qui est effacé aussitôt',
        'Votre numéro, votre nom, vos véhicules, vos documents, vos messages et vos notifications. Vos trajets et réservations à venir sont annulés, et les personnes concernées sont prévenues.',
      ],
      [
        'Ce qui reste',
        'Les trajets passés restent dans l’historique des autres voyageurs, sans votre nom ni votre numéro.',
      ],
    ],
    action: { label: 'Ouvrir les réglages', href: '/app/settings' },
  },
  en: {
    title: 'Delete your account',
    sections: [
      [
        'How',
        'Open Settings with the button below: there is nothing to install. Sign in with your number, then choose “Delete my account”.',
        'If you no longer have that number, use “Write to us” in About.',
      ],
      [
        'What is erased at once',
        'Your number, name, vehicles, documents, messages and notifications. Your upcoming trips and bookings are cancelled, and the people concerned are told.',
      ],
      [
        'What remains',
        'Past trips stay in other travellers’ history, without your name or number.',
      ],
    ],
    action: { label: 'Open Settings', href: '/app/settings' },
  },
};

export const PAGES = { '/privacy': privacy, '/delete-account': deletion };
