import { weekOf, type Hours } from '@carpool/rules/hours';
import type { Category, ServiceStatus, ServiceType } from '@carpool/rules/place';

export interface SampleKind {
  name: string;
  category: Category;
  hours: Hours | null;
  /** Each with its status, and how many minutes ago it was confirmed. */
  stock: Partial<Record<ServiceType, [ServiceStatus, number?]>>;
  /** From the centre, in thousandths of a degree. All lie to the north, clear of the sea. */
  offset: [north: number, east: number];
}

const ALWAYS = weekOf(() => [['00:00', '24:00']]);
const LONG_DAYS = weekOf(() => [['06:00', '22:00']]);
const LATE_WEEKENDS = weekOf((day) => [
  ['06:00', day === 'fri' || day === 'sat' ? '02:00' : '23:00'],
]);
const WITH_A_BREAK = weekOf((day) =>
  day === 'sun'
    ? []
    : [
        ['08:00', '12:30'],
        ['15:00', '19:00'],
      ],
);

/** Invented places, which between them show every state that a card can be in. */
export const SAMPLE_KINDS: SampleKind[] = [
  {
    name: 'Station du Carrefour',
    category: 'fuel',
    hours: ALWAYS,
    stock: {
      petrol: ['available', 20],
      diesel: ['available', 20],
      gas_cylinder: ['available', 95],
    },
    offset: [3, 2],
  },
  {
    name: 'Station des Palmiers',
    category: 'fuel',
    hours: LATE_WEEKENDS,
    stock: { petrol: ['available', 50], diesel: ['out_of_stock', 5], air: ['available', 50] },
    offset: [6, -5],
  },
  {
    name: 'Station du Marché',
    category: 'fuel',
    hours: LONG_DAYS,
    stock: { petrol: ['available', 1800], diesel: ['available', 1800], wash: ['available', 1800] },
    offset: [11, 6],
  },
  {
    name: 'Dépôt de gaz La Flamme',
    category: 'gas',
    hours: WITH_A_BREAK,
    stock: { gas_cylinder: ['out_of_stock', 180] },
    offset: [8, 11],
  },
  {
    name: 'Lavage Éclat',
    category: 'car_wash',
    hours: LONG_DAYS,
    stock: { wash: ['available', 240] },
    offset: [4, -11],
  },
  {
    name: 'Garage du Progrès',
    category: 'garage',
    hours: WITH_A_BREAK,
    stock: { air: ['available', 300] },
    offset: [14, -3],
  },
  {
    name: 'Station de la Gare',
    category: 'fuel',
    hours: null,
    stock: { petrol: ['unconfirmed'], diesel: ['unconfirmed'] },
    offset: [17, -14],
  },
  {
    name: 'Station du Stade',
    category: 'fuel',
    hours: ALWAYS,
    stock: {
      petrol: ['out_of_stock', 35],
      diesel: ['available', 35],
      gas_cylinder: ['available', 35],
    },
    offset: [10, -21],
  },
  {
    name: 'Pneus Express',
    category: 'other',
    hours: LONG_DAYS,
    stock: { air: ['available', 120] },
    offset: [13, -9],
  },
];

/** The sample manager's station is the first of the first city. */
export const SAMPLE_CITIES = [
  { name: 'Cotonou', lat: 6.3654, lng: 2.4183 },
  { name: 'Abomey-Calavi', lat: 6.4385, lng: 2.3457 },
  { name: 'Porto-Novo', lat: 6.4865, lng: 2.6136 },
  { name: 'Bohicon', lat: 7.1782, lng: 2.0667 },
  { name: 'Dassa-Zoumé', lat: 7.75, lng: 2.1833 },
  { name: 'Parakou', lat: 9.3372, lng: 2.6303 },
  { name: 'Natitingou', lat: 10.3042, lng: 1.3796 },
  { name: 'Lomé', lat: 6.1335, lng: 1.2327 },
  { name: 'Kpalimé', lat: 6.9, lng: 0.6333 },
  { name: 'Atakpamé', lat: 7.5233, lng: 1.1333 },
  { name: 'Sokodé', lat: 8.9833, lng: 1.1333 },
  { name: 'Kara', lat: 9.5511, lng: 1.1861 },
  { name: 'Dapaong', lat: 10.8623, lng: 0.2076 },
] as const;
