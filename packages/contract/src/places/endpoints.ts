import { z } from 'zod';
import { syncPage, syncQuery } from '../catalogue';
import { defineEndpoints } from '../endpoint';
import { byId, id, language, lat, list, lng, queryBoolean, queryNumber, text } from '../shapes';
import { adminPlacesEndpoints } from './admin-endpoints';
import { packedPlace } from './packed';
import { category, claim, PHOTO_SIZES, place, savedService, searchEntry } from './schemas';
import { serviceType, statedStatus, stockAlert } from './schemas';

const byService = z.object({ id, serviceId: id });

export const placesEndpoints = defineEndpoints({
  nearbyPlaces: {
    method: 'GET',
    path: '/places/nearby',
    access: 'public',
    summary: 'The nearest places, nearest first',
    query: z.object({
      lat: queryNumber(lat),
      lng: queryNumber(lng),
      category: category.optional(),
      service: serviceType.optional(),
      available: queryBoolean.optional(),
      limit: queryNumber(z.number().int().min(1).max(1000)).default(20),
    }),
    output: list(place.extend({ distanceM: z.number() })),
  },
  getPlace: {
    method: 'GET',
    path: '/places/:id',
    access: 'public',
    summary: 'A place with its services. A merged duplicate answers as the place that was kept',
    params: byId,
    output: place,
  },
  placePhoto: {
    method: 'GET',
    path: '/photos/:id',
    access: 'public',
    summary: 'A photo of a place. It never changes, so it may be cached for ever',
    params: byId,
    query: z.object({ size: z.enum(PHOTO_SIZES).default('large') }),
    produces: 'image/webp',
  },
  searchPlaces: {
    method: 'GET',
    path: '/search',
    access: 'public',
    summary: 'Towns, neighbourhoods, meeting points and stations by name',
    query: z.object({
      q: text(120, 0),
      lat: queryNumber(lat).optional(),
      lng: queryNumber(lng).optional(),
      language: language.default('fr'),
      limit: queryNumber(z.number().int().min(1).max(50)).default(10),
    }),
    output: list(searchEntry),
  },
  syncPlaces: {
    method: 'GET',
    path: '/places/sync',
    access: 'public',
    summary: 'The places added, changed or removed since a cursor',
    query: syncQuery,
    output: syncPage(packedPlace),
  },
  myStations: {
    method: 'GET',
    path: '/me/stations',
    access: 'user',
    summary: 'The stations that I manage',
    output: list(place),
  },
  setServiceStatus: {
    method: 'PUT',
    path: '/places/:id/services/:serviceId',
    access: 'manager',
    summary: 'Say that a service of my station is available or out of stock',
    params: byService,
    body: z.object({ status: statedStatus }),
    output: savedService,
  },
  confirmStock: {
    method: 'POST',
    path: '/places/:id/confirm',
    access: 'manager',
    summary: 'Say that the statuses of my station are still correct',
    params: byId,
    output: place,
  },
  addService: {
    method: 'POST',
    path: '/places/:id/services',
    access: 'manager',
    summary: 'Start selling a service at my station',
    creates: true,
    params: byId,
    body: z.object({ type: serviceType, status: statedStatus.optional() }),
    output: savedService,
  },
  removeService: {
    method: 'DELETE',
    path: '/places/:id/services/:serviceId',
    access: 'manager',
    summary: 'Stop selling a service at my station',
    params: byService,
    output: place,
  },
  claimPlace: {
    method: 'POST',
    path: '/places/:id/claims',
    access: 'user',
    summary: 'Ask to manage this station. Asking again returns the request that is waiting',
    creates: true,
    params: byId,
    body: z.object({ note: text(500, 0).default('') }),
    output: claim,
  },
  myClaims: {
    method: 'GET',
    path: '/me/claims',
    access: 'user',
    summary: 'My latest requests to manage a station, newest first',
    output: list(claim),
  },
  setStockAlert: {
    method: 'PUT',
    path: '/places/:id/services/:serviceId/alert',
    access: 'user',
    summary: 'Tell me, once, when this service is back in stock',
    params: byService,
    output: stockAlert,
  },
  removeStockAlert: {
    method: 'DELETE',
    path: '/places/:id/services/:serviceId/alert',
    access: 'user',
    summary: 'Do not tell me after all',
    params: byService,
  },
  myStockAlerts: {
    method: 'GET',
    path: '/me/stock-alerts',
    access: 'user',
    summary: 'The services that I am waiting for',
    output: list(stockAlert),
  },
  ...adminPlacesEndpoints,
});
