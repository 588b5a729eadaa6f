import { unpackRoute } from '@carpool/contract/routing/compact';
import { unpackZone } from '@carpool/contract/zones/packed';
import { countryAt } from '@carpool/geodata/country-at';
import { distanceM, toPoint } from '@carpool/rules/geo';
import { advanceGuidance, SETTING_OFF } from '@carpool/rules/guidance';
import { planGuidance } from '@carpool/rules/guidance-plan';
import { measureLine, projectOnLine } from '@carpool/rules/line';
import { simulateDrive } from '@carpool/rules/simulated-drive';
import { NO_SPEED, readSpeed } from '@carpool/rules/speed';
import { followZones, limitOf, NO_ZONE } from '@carpool/rules/speed-limit';
import { indexZones } from '@carpool/rules/zone-index';
import { createOSMStream } from 'osm-pbf-parser-node';
import { beforeAll, describe, expect, test } from 'vitest';
import { runImport } from '../../../test/osm';
import { hasRealData, realData } from '../../../test/real-data';
import { useTestServer } from '../../../test/server';

const EXTRACT = realData('osm/benin-togo.osm.pbf');
const [COTONOU, LOME, PARAKOU] = ['2.42,6.37', '1.22,6.13', '2.63,9.34'];
const BOHICON = { lng: 2.07, lat: 7.18 };
const CAR = { defaultLimitKmh: 50, vehicle: 'car' } as const;

describe.skipIf(!hasRealData)('the real extract of Benin and Togo', () => {
  const server = useTestServer({ shared: true });
  const guided = async (from, to) =>
    unpackRoute(await server.api.compactRoute({ query: { from, to, steps: true } }));
  const zones = [];

  beforeAll(async () => {
    await runImport(server, [EXTRACT]);
    for (let page; !page || page.more;) {
      page = await server.api.syncZones({ query: { cursor: page?.cursor } });
      zones.push(...page.items.map(unpackZone));
    }
  });

  test('gives 352 fuel stations, and the nearest are those that a brute-force search finds', async () => {
    const stations = [];
    for await (const { tags, lat, lon } of createOSMStream(EXTRACT)) {
      if (tags?.amenity === 'fuel') stations.push({ lat, lng: lon });
    }
    const stored = await server.db
      .selectFrom('places')
      .select('id')
      .where('category', '=', 'fuel')
      .execute();
    expect([stations.length, stored.length]).toEqual([352, 352]);

    for (let step = 0; step < 30; step++) {
      const at = { lng: 0.4 + (step % 5) * 0.6, lat: 6.15 + step * 0.18 };
      const { items } = await server.api.nearbyPlaces({
        query: { ...at, category: 'fuel', limit: 10 },
      });
      const nearestM = stations.map((station) => distanceM(at, station)).sort((a, b) => a - b);
      expect(items).toHaveLength(10);
      items.forEach((place, i) => expect(distanceM(at, place)).toBeCloseTo(nearestM[i], 0));
    }
  });

  test('a second import changes nothing', async () => {
    const summary = await runImport(server, [EXTRACT]);
    expect(summary.match(/ 0 added, 0 updated, 0 removed/g)).toHaveLength(3);
  });

  test('Cotonou to Lomé follows the coast, and takes about three and a half hours', async () => {
    const route = await server.api.route({ query: { from: COTONOU, to: LOME } });
    expect(route.kind).toBe('road');
    expect(route.distanceM / 1000).toBeCloseTo(153, -1);
    expect(route.durationS / 3600).toBeCloseTo(3.5, 0);
    expect(route.geometry.filter((vertex) => !countryAt(toPoint(vertex)))).toEqual([]);
  });

  test('Cotonou to Parakou shows 50 through Bohicon, and is silent at 85 in open country', async () => {
    const { geometry } = await guided(COTONOU, PARAKOU);
    const index = indexZones(zones);
    let [place, speed, limitKmh] = [NO_ZONE, NO_SPEED, 50];
    const inBohicon = new Set();
    const seconds = { open: 0, town: 0, unknown: 0 };
    let alerts = 0;
    // The driver keeps just under whatever the bubble showed a second ago.
    for (const reading of simulateDrive(geometry, { speedKmh: () => limitKmh - 5, noiseM: 5 })) {
      place = followZones(index, place, reading);
      ({ limitKmh } = limitOf(place.zone, CAR));
      const read = readSpeed(speed, reading, limitKmh);
      speed = read.state;
      alerts += Number(read.alert);
      if (distanceM(reading, BOHICON) < 2500) inBohicon.add(limitKmh);
      seconds[!place.zone ? 'unknown' : limitKmh === 90 ? 'open' : 'town']++;
    }
    expect([...inBohicon]).toEqual([50]);
    expect(alerts).toBe(0);
    expect(seconds.unknown).toBeLessThan(10);
    // More than half of the 418 km is open country.
    expect((seconds.open * 85) / 3600).toBeGreaterThan(209);
  });

  test.each([
    ['Lomé', { lng: 1.22, lat: 6.17 }, 6000],
    ['Cotonou', { lng: 2.4, lat: 6.375 }, 5000],
  ])('no estimate in %s exceeds 50', (_city, centre, radiusM) => {
    const limits = zones
      .filter(({ source }) => source === 'estimated')
      .filter(
        ({ geometry }) =>
          projectOnLine(measureLine(geometry.coordinates), centre).offsetM <= radiusM,
      )
      .map(({ limitKmh }) => limitKmh);
    expect(new Set(limits)).toEqual(new Set([50]));
  });

  test.each([
    ['Cotonou to Parakou', COTONOU, PARAKOU],
    ['Lomé to Cotonou', LOME, COTONOU],
    ['across Cotonou', '2.4502,6.3668', '2.3555,6.4485'],
  ])('guidance from %s arrives with 10 m of noise, and never reroutes', async (_trip, from, to) => {
    const route = await guided(from, to);
    const plan = planGuidance(route);
    const statuses = new Set();
    let state = SETTING_OFF;
    for (const reading of simulateDrive(route.geometry, { speedKmh: 60, noiseM: 10 })) {
      ({ state } = advanceGuidance(plan, state, reading));
      statuses.add(state.status);
    }
    expect(plan.steps.length).toBeGreaterThan(2);
    expect(statuses).not.toContain('off_course');
    expect(state.status).toBe('arrived');
  });
});
