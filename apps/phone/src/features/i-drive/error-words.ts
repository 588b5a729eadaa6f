import { defineErrorTexts } from '../../i18n/errors';

defineErrorTexts({
  en: {
    licence_required: 'You need an approved licence to publish a trip.',
    too_many_vehicles: 'You have too many vehicles. Delete one first.',
    vehicle_in_use: 'An upcoming trip needs this vehicle and its seats. Change that trip first.',
    too_many_pixels: 'This photo is too large. Take it at a lower resolution.',
    trip_locked: 'A passenger is accepted, so the route, time and price cannot change',
    seats_below_taken: 'You cannot offer fewer seats than are already booked',
    too_many_trips: 'You have too many upcoming trips',
    too_many_seats: 'This vehicle does not have that many seats',
    departure_too_soon: 'The departure must be at least 30 minutes from now',
  },
  fr: {
    licence_required: 'Il faut un permis validé pour publier un trajet.',
    too_many_vehicles: 'Vous avez trop de véhicules. Supprimez-en un.',
    vehicle_in_use:
      'Un trajet à venir a besoin de ce véhicule et de ses places. Modifiez-le d’abord.',
    too_many_pixels: 'Cette photo est trop grande. Reprenez-la en plus basse résolution.',
    trip_locked: 'Un passager est accepté : l’itinéraire, l’heure et le prix ne changent plus',
    seats_below_taken: 'Vous ne pouvez pas proposer moins de places qu’il n’y en a de réservées',
    too_many_trips: 'Vous avez trop de trajets à venir',
    too_many_seats: 'Ce véhicule n’a pas autant de places',
    departure_too_soon: 'Le départ doit être dans 30 minutes au plus tôt',
  },
});
