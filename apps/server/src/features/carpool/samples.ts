import { BUNDLED_LOCALITIES } from '@carpool/geodata/gazetteer';
import { returnOf, suggestedPriceXof } from '@carpool/rules/carpool/planning';
import {
  departureProblem,
  passengerSeats,
  type Itinerary,
  type NamedPoint,
} from '@carpool/rules/carpool/trip';
import { instantOf, wallClock } from '@carpool/rules/country';
import { DAY_MS, toIso } from '@carpool/rules/time';
import { hasApprovedLicence, listVehicles } from '../drivers/service';
import { addTrips, type Publisher } from './publish-trips';
import { planRoute } from './trip-routes';

const DAYS = 7;
const TIMES = ['07:00', '12:30', '18:00'];

/** Each is driven both ways. Its stops let it be found even when no roads have been imported. */
const CORRIDORS: [from: string, to: string, stops: string[]][] = [
  ['Cotonou', 'Parakou', ['Abomey-Calavi', 'Allada', 'Bohicon', 'Dassa-Zoumé', 'Savè']],
  ['Cotonou', 'Natitingou', ['Bohicon', 'Savalou', 'Bassila', 'Djougou']],
  ['Cotonou', 'Malanville', ['Parakou', "N'Dali", 'Kandi']],
  ['Porto-Novo', 'Lomé', ['Cotonou', 'Ouidah', 'Grand-Popo', 'Aného']],
  ['Porto-Novo', 'Abomey', ['Cotonou', 'Comé', 'Lokossa']],
  ['Lomé', 'Dapaong', ['Tsévié', 'Notsé', 'Atakpamé', 'Sokodé', 'Kara']],
  ['Lomé', 'Kpalimé', ['Adidogomé']],
  ['Parakou', 'Kara', ['Djougou']],
  ['Abomey-Calavi', 'Akpakpa', ['Godomey', 'Kouhounou', 'Vèdoko', 'Gbégamey', 'Dantokpa']],
  ['Agla', 'Akpakpa', ['Fidjrossè', 'Cadjèhoun', 'Jonquet', 'Ganhi']],
  ['Agoè', 'Baguida', ['Agbalépédogan', 'Tokoin', 'Déckon', 'Bè', 'Akodésséwa']],
  ['Adidogomé', 'Bè', ['Totsi', 'Tokoin', 'Nyékonakpoè']],
];

function named(label: string): NamedPoint {
  const locality = BUNDLED_LOCALITIES.find(({ name }) => name === label);
  if (!locality) throw new Error(`The gazetteer has no ${label}`);
  return { label, lat: locality.lat, lng: locality.lng };
}

async function topUp({ store, roads }: Publisher, driverId: string, way: Itinerary): Promise<void> {
  const route = await planRoute(roads, way);
  const { fromCountry, fromLabel, toLabel, distanceKm } = route.columns;
  await store.transact(async (tx) => {
    if (!(await hasApprovedLicence(tx, driverId))) return;
    const [vehicle] = (await listVehicles(tx.db, driverId)).filter(({ seats }) => seats > 1);
    const existing = await tx.db
      .selectFrom('trips')
      .select('departAt')
      .where((eb) => eb.and({ driverId, fromLabel, toLabel, sample: true }))
      .where('departAt', '>', toIso(tx.nowMs))
      .execute();
    const departAts = Array.from({ length: DAYS }, (_, day) => tx.nowMs + day * DAY_MS)
      .map((atMs) => wallClock(atMs, fromCountry).date)
      .flatMap((date) => TIMES.map((time) => toIso(instantOf({ date, time }, fromCountry))))
      .filter((at) => !departureProblem(at, tx.nowMs))
      .filter((at) => !existing.some(({ departAt }) => departAt === at));
    if (!vehicle || departAts.length === 0) return;
    const seatsTotal = Math.min(3, passengerSeats(vehicle.seats));
    const priceXof = suggestedPriceXof(distanceKm);
    await addTrips(tx, { route, vehicle, departAts, seatsTotal, priceXof, sample: true });
  });
}

/** Adds the sample trips of the coming week that are missing, unless their driver is suspended. */
export async function addSampleTrips(publisher: Publisher, driverId: string): Promise<void> {
  const { suspendedAt } = await publisher.store.db
    .selectFrom('users')
    .select('suspendedAt')
    .where('id', '=', driverId)
    .executeTakeFirstOrThrow();
  if (suspendedAt) return;
  for (const [from, to, stops] of CORRIDORS) {
    const way = { from: named(from), to: named(to), stops: stops.map(named) };
    await topUp(publisher, driverId, way);
    await topUp(publisher, driverId, returnOf(way));
  }
}
