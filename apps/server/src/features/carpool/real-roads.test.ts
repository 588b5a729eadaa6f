import { decodePolyline } from '@carpool/rules/polyline';
import { describe, expect, it } from 'vitest';
import {
  BOHICON,
  book,
  COTONOU,
  DASSA,
  idsOf,
  inBenin,
  LOME,
  newDriver,
  on,
  PARAKOU,
  publish,
  search,
} from '../../../test/carpool';
import { hasRealData, realData } from '../../../test/real-data';
import { useTestServer } from '../../../test/server';
import { importOsm } from '../osm/command';

describe.runIf(hasRealData)('on the real roads', () => {
  const server = useTestServer();

  it('finds Cotonou–Parakou for Bohicon to Dassa-Zoumé, with no stop typed', async () => {
    await importOsm(server.platform, { sources: [realData('osm/benin-togo.osm.pbf')], say() {} });
    const [driver, passenger] = [await newDriver(server), await server.user()];
    const trip = await publish(driver);
    expect(trip.routeKind).toBe('road');
    expect(trip.distanceKm).toBeCloseTo(418, -1);
    expect(decodePolyline(trip.polyline).length).toBeLessThan(trip.distanceKm * 1.5);

    const { items } = await search(server.api, BOHICON, DASSA);
    expect(items).toMatchObject([
      { id: trip.id, pickup: { label: null }, dropoff: { label: null } },
    ]);
    const { at, gapM } = items[0]!.pickup;
    expect(gapM).toBeLessThan(2000);
    expect(at > inBenin('08:15') && at < inBenin('10:00')).toBe(true);
    expect((await search(server.api, BOHICON, DASSA, { timeTo: '07:30' })).items).toEqual([]);
    expect((await search(server.api, DASSA, BOHICON)).items).toEqual([]);
    expect((await search(server.api, LOME, DASSA)).items).toEqual([]);

    await book(passenger, trip, { pickup: BOHICON, dropoff: DASSA });
    expect((await driver.api.getTrip(on(trip))).requests).toMatchObject([
      { pickup: { ...BOHICON, at }, dropoff: DASSA },
    ]);

    const detour = await publish(driver, { from: COTONOU, stops: [DASSA, BOHICON], to: PARAKOU });
    expect(detour.stops[0]!.at < detour.stops[1]!.at).toBe(true);
    expect(idsOf(await search(server.api, DASSA, BOHICON))).toEqual([detour.id]);
  });
});
