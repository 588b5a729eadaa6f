import type { AdminPlace, placeInput } from '@carpool/contract/places/admin-schemas';
import type { Place, PlaceService, ServiceType } from '@carpool/rules/place';
import type { z } from 'zod';
import type { TestUser } from './clients';

/** A fuel station in the centre of Cotonou that sells petrol and diesel, neither yet confirmed. */
export function createStation(
  admin: TestUser,
  fields: Partial<z.input<typeof placeInput>> = {},
): Promise<AdminPlace> {
  return admin.api.createPlace({
    body: {
      name: 'Station A',
      category: 'fuel',
      lat: 6.3654,
      lng: 2.4183,
      services: [{ type: 'petrol' }, { type: 'diesel' }],
      ...fields,
    },
  });
}

export async function makeManager(
  admin: TestUser,
  user: TestUser,
  place: Place,
): Promise<TestUser> {
  await admin.api.linkManager({ params: { id: place.id }, body: { phone: user.phone } });
  return user;
}

/** The path parameters of one of a place's services. */
export function serviceAt(place: Place, type: ServiceType): { id: string; serviceId: string } {
  const service = place.services.find((each) => each.type === type);
  if (!service) throw new Error(`${place.name} does not sell ${type}`);
  return { id: place.id, serviceId: service.id };
}

export function setStock(
  manager: TestUser,
  place: Place,
  type: ServiceType,
  status: 'available' | 'out_of_stock',
): Promise<PlaceService & { place: Place }> {
  return manager.api.setServiceStatus({ params: serviceAt(place, type), body: { status } });
}
