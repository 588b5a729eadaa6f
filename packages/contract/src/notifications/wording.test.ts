import { expect, it } from 'vitest';
import type { Notice, TripNotice } from './schemas';
import { wordNotice } from './wording';

const accepted: TripNotice = {
  kind: 'booking_accepted',
  role: 'passenger',
  tripId: 'trip',
  seats: 2,
  fromLabel: 'Cotonou',
  toLabel: 'Lomé',
  at: '2027-01-08T23:30:00Z',
  country: 'BJ',
  crossesBorder: true,
};

it('gives the time of the pick-up country, and names it across a border', () => {
  expect(wordNotice(accepted, 'fr')).toEqual({
    title: 'Réservation acceptée',
    body: 'Cotonou → Lomé · sam. 9 janv. à 00:30 (heure du Bénin) · 2 places\nPaiement en espèces au conducteur.',
  });
  const inTogo = { ...accepted, country: 'TG' as const, crossesBorder: false, seats: 1 };
  expect(wordNotice(inTogo, 'en').body).toContain('Fri 8 Jan at 23:30 · 1 seat\n');
});

it('gives the reason for a rejection, and the service that is back', () => {
  expect(
    wordNotice({ kind: 'document_rejected', documentKind: 'licence', reason: 'Blurred' }, 'en'),
  ).toEqual({
    title: 'Document rejected',
    body: 'Driving licence\nReason: Blurred\nSend a new photo.',
  });
  const back = { kind: 'back_in_stock', placeId: 'p', placeName: 'A', service: 'diesel' } as const;
  expect(wordNotice(back, 'fr').body).toBe('Gasoil · A');
});

it('survives a kind from a later release', () => {
  expect(wordNotice({ kind: 'later' } as unknown as Notice, 'en').title).toMatch(/Update the app/);
});
