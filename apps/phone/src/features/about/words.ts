import { defineCatalogue } from '../../i18n/catalogue';

export const { useT } = defineCatalogue('about', {
  en: {
    title: 'About',
    version: 'Version {{version}}',
    purpose: 'Fuel and gas, speed alerts and carpooling in Benin and Togo.',
    follow: 'Follow us',
    write: 'Write to us',
    subject: 'Subject',
    message: 'Message',
    replyTo: 'Phone or e-mail for our reply (optional)',
    send: 'Send',
    sent: 'Message sent. Thank you!',
    credits: 'Map data',
  },
  fr: {
    title: 'À propos',
    version: 'Version {{version}}',
    purpose: 'Carburant et gaz, alertes de vitesse et covoiturage au Bénin et au Togo.',
    follow: 'Suivez-nous',
    write: 'Écrivez-nous',
    subject: 'Objet',
    message: 'Message',
    replyTo: 'Téléphone ou e-mail pour la réponse (facultatif)',
    send: 'Envoyer',
    sent: 'Message envoyé. Merci !',
    credits: 'Données des cartes',
  },
});
