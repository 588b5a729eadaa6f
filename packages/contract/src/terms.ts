import type { Weekday } from '@carpool/rules/hours';
import type { Language } from '@carpool/rules/language';
import type { Category, ServiceStatus, ServiceType } from '@carpool/rules/place';
import type { DocumentKind } from './drivers/schemas';

interface Terms {
  categories: Record<Category, string>;
  services: Record<ServiceType, string>;
  statuses: Record<ServiceStatus, string>;
  documents: Record<DocumentKind, string>;
  weekdays: Record<Weekday, string>;
}

/** Names that must read the same on a phone, in the back office and in a notification. */
export const TERMS: Record<Language, Terms> = {
  en: {
    categories: {
      fuel: 'Fuel',
      car_wash: 'Car wash',
      gas: 'Gas',
      garage: 'Garage',
      other: 'Other',
    },
    services: {
      petrol: 'Petrol',
      diesel: 'Diesel',
      gas_cylinder: 'Gas cylinder',
      wash: 'Wash',
      air: 'Air',
      other: 'Other service',
    },
    statuses: {
      available: 'Available',
      out_of_stock: 'Out of stock',
      unconfirmed: 'Not confirmed',
    },
    documents: {
      licence: 'Driving licence',
      id_card: 'ID card',
      registration: 'Vehicle registration',
    },
    weekdays: {
      mon: 'Monday',
      tue: 'Tuesday',
      wed: 'Wednesday',
      thu: 'Thursday',
      fri: 'Friday',
      sat: 'Saturday',
      sun: 'Sunday',
    },
  },
  fr: {
    categories: {
      fuel: 'Carburant',
      car_wash: 'Lavage',
      gas: 'Gaz',
      garage: 'Garage',
      other: 'Autre',
    },
    services: {
      petrol: 'Essence',
      diesel: 'Gasoil',
      gas_cylinder: 'Bouteille de gaz',
      wash: 'Lavage',
      air: 'Gonflage',
      other: 'Autre service',
    },
    statuses: { available: 'Disponible', out_of_stock: 'En rupture', unconfirmed: 'Non confirmé' },
    documents: {
      licence: 'Permis de conduire',
      id_card: 'Pièce d’identité',
      registration: 'Carte grise',
    },
    weekdays: {
      mon: 'Lundi',
      tue: 'Mardi',
      wed: 'Mercredi',
      thu: 'Jeudi',
      fri: 'Vendredi',
      sat: 'Samedi',
      sun: 'Dimanche',
    },
  },
};
