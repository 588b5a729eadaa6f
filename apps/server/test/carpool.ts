import type { BookingInput, TripInput } from '@carpool/contract/carpool/inputs';
import type { Booking, Trip, TripResults } from '@carpool/contract/carpool/schemas';
import { toQueryPoint } from '@carpool/contract/shapes';
import type { Point } from '@carpool/rules/geo';
import type { Api, TestUser } from './clients';
import { makeDriver, type TestDriver } from './drivers';

export const COTONOU = { label: 'Cotonou', lat: 6.3654, lng: 2.4183 };
export const CALAVI = { label: 'Calavi', lat: 6.4485, lng: 2.3557 };
export const BOHICON = { label: 'Bohicon', lat: 7.1783, lng: 2.0667 };
export const DASSA = { label: 'Dassa-Zoumé', lat: 7.78, lng: 2.185 };
export const PARAKOU = { label: 'Parakou', lat: 9.3372, lng: 2.6303 };
export const LOME = { label: 'Lomé', lat: 6.1375, lng: 1.2123 };
/** In Ghana, across the street from Lomé. */
export const AFLAO = { label: 'Aflao', lat: 6.11, lng: 1.18 };

/** The day after the test server's clock starts. */
export const TOMORROW = '2027-01-09';
export const inBenin = (time: string, date = TOMORROW): string =>
  new Date(`${date}T${time}:00+01:00`).toISOString();

interface Accounts {
  user(options?: { name?: string }): Promise<TestUser>;
  admin(): Promise<TestUser>;
}

export const newDriver = async (server: Accounts, name?: string): Promise<TestDriver> =>
  makeDriver(await server.user({ name }), await server.admin());

export const tripInput = (driver: TestDriver, changes: Partial<TripInput> = {}): TripInput => ({
  vehicleId: driver.vehicle.id,
  from: COTONOU,
  to: PARAKOU,
  departAt: inBenin('07:00'),
  seatsTotal: 3,
  priceXof: 7000,
  ...changes,
});

export const publish = (driver: TestDriver, changes?: Partial<TripInput>): Promise<Trip> =>
  driver.api.createTrip({ body: tripInput(driver, changes) });

/** The `params` of a request about a trip or a booking. */
export const on = ({ id }: { id: string }): { params: { id: string } } => ({ params: { id } });

export const book = (
  passenger: TestUser,
  trip: { id: string },
  request: Partial<BookingInput> = {},
): Promise<Booking> => passenger.api.createBooking({ ...on(trip), body: { seats: 1, ...request } });

export const bookAndAccept = async (
  passenger: TestUser,
  driver: TestUser,
  trip: { id: string },
  request?: Partial<BookingInput>,
): Promise<Booking> => driver.api.acceptBooking(on(await book(passenger, trip, request)));

type SearchQuery = Parameters<Api['searchTrips']>[0]['query'];

export const search = (
  api: Api,
  from: Point = COTONOU,
  to: Point = PARAKOU,
  query: Partial<SearchQuery> = {},
): Promise<TripResults> =>
  api.searchTrips({
    query: { from: toQueryPoint(from), to: toQueryPoint(to), date: TOMORROW, ...query },
  });

export const idsOf = ({ items }: { items: { id: string }[] }): string[] =>
  items.map(({ id }) => id);

/** The kinds of a user's notifications about trips, oldest first. */
export async function tripNotices(user: TestUser): Promise<string[]> {
  const { items } = await user.api.listNotifications();
  return items.flatMap((item) => ('tripId' in item ? item.kind : [])).reverse();
}
