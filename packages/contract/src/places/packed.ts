import { describePlace, serviceIdOf, type Place } from '@carpool/rules/place';
import { toIso } from '@carpool/rules/time';
import { z } from 'zod';
import { place, serviceStatus, serviceType } from './schemas';

/** A place as sync sends it and a phone stores it: without what is empty or can be worked out. */
export const packedPlace = place
  .pick({ id: true, revision: true, category: true, country: true, lat: true, lng: true })
  .extend({
    ...place.pick({ name: true, brand: true, address: true, phone: true }).partial().shape,
    ...place.pick({ hours: true, photos: true, sample: true }).partial().shape,
    locality: z.string(),
    /** Left out when it equals `locality`. */
    city: z.string().optional(),
    /** Type, status, and `updatedAt` in milliseconds since 1970. */
    services: z.array(z.tuple([serviceType, serviceStatus, z.number().nullable()])),
  });
export type PackedPlace = z.infer<typeof packedPlace>;

export function packPlace(place: Place): PackedPlace {
  return {
    id: place.id,
    revision: place.revision,
    category: place.category,
    country: place.country,
    lat: place.lat,
    lng: place.lng,
    name: place.unnamed ? undefined : place.name,
    brand: place.brand ?? undefined,
    address: place.address || undefined,
    phone: place.phone ?? undefined,
    hours: place.hours ?? undefined,
    photos: place.photos.length > 0 ? place.photos : undefined,
    sample: place.sample || undefined,
    locality: place.locality,
    city: place.city === place.locality ? undefined : place.city,
    services: place.services.map(({ type, status, updatedAt }) => [
      type,
      status,
      updatedAt === null ? null : Date.parse(updatedAt),
    ]),
  };
}

export function unpackPlace(packed: PackedPlace): Place {
  const { id, category, locality, brand = null } = packed;
  return {
    id,
    name: packed.name ?? describePlace({ brand, category, locality }, 'fr'),
    unnamed: packed.name === undefined,
    brand,
    category,
    lat: packed.lat,
    lng: packed.lng,
    address: packed.address ?? '',
    locality,
    city: packed.city ?? locality,
    country: packed.country,
    phone: packed.phone ?? null,
    hours: packed.hours ?? null,
    photos: packed.photos ?? [],
    services: packed.services.map(([type, status, updatedAtMs]) => ({
      id: serviceIdOf(id, type),
      placeId: id,
      type,
      status,
      updatedAt: updatedAtMs === null ? null : toIso(updatedAtMs),
    })),
    sample: packed.sample ?? false,
    revision: packed.revision,
  };
}
