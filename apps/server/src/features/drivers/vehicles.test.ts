import { randomUUID } from 'node:crypto';
import { MAX_VEHICLES } from '@carpool/contract/drivers/schemas';
import { describe, expect, it } from 'vitest';
import { refusal } from '../../../test/clients';
import { makeDriver, VEHICLE } from '../../../test/drivers';
import { useTestServer } from '../../../test/server';

const server = useTestServer({ shared: true });

describe('vehicles', () => {
  it('are added, changed and deleted, with the plate tidied', async () => {
    const { api, id: ownerId } = await server.user();
    const added = await api.createVehicle({ body: { ...VEHICLE, plate: ' ab  1234\u00a0rb ' } });
    expect(added).toEqual({ ...VEHICLE, id: added.id, ownerId });

    const params = { id: added.id };
    expect(await api.updateVehicle({ params, body: {} })).toEqual(added);
    await api.updateVehicle({ params, body: { colour: 'Bleu' } });
    expect((await api.listVehicles()).items).toEqual([{ ...added, colour: 'Bleu' }]);

    await api.deleteVehicle({ params });
    expect((await api.listVehicles()).items).toEqual([]);
  });

  it.each([
    [{ seats: 0 }, 'invalid_input'],
    [{ seats: 1 }, 'accepted'],
    [{ seats: 8 }, 'accepted'],
    [{ seats: 9 }, 'invalid_input'],
    [{ seats: 2.5 }, 'invalid_input'],
    [{ make: '  ' }, 'invalid_input'],
    [{ plate: '--' }, 'invalid_input'],
    [{ plate: 'TG-1234-AB' }, 'accepted'],
  ])('with %o: %s', async (change, outcome) => {
    const { api } = await server.user();
    expect(await refusal(api.createVehicle({ body: { ...VEHICLE, ...change } }))).toBe(outcome);
  });

  it('are invisible to anyone but their owner', async () => {
    const owner = await server.user();
    const vehicle = await owner.api.createVehicle({ body: VEHICLE });
    const params = { id: vehicle.id };
    const { api } = await server.admin();

    expect((await api.listVehicles()).items).toEqual([]);
    expect(await refusal(api.updateVehicle({ params, body: { seats: 2 } }))).toBe('not_found');
    expect(await refusal(api.deleteVehicle({ params }))).toBe('not_found');
    expect((await owner.api.listVehicles()).items).toEqual([vehicle]);
  });

  it('are added once under the caller’s own id, which nobody else can take over', async () => {
    const [owner, other] = [await server.user(), await server.user()];
    const body = { ...VEHICLE, id: randomUUID() };
    await Promise.all([owner.api.createVehicle({ body }), owner.api.createVehicle({ body })]);
    await owner.api.createVehicle({ body: { ...body, colour: 'Bleu' } });

    expect(await refusal(other.api.createVehicle({ body }))).toBe('forbidden');
    expect((await owner.api.listVehicles()).items).toEqual([
      { ...body, colour: 'Bleu', ownerId: owner.id },
    ]);
  });

  it('stop at the limit, even when added all at once', async () => {
    const { api } = await server.user();
    const outcomes = await Promise.all(
      Array.from({ length: MAX_VEHICLES + 3 }, () => refusal(api.createVehicle({ body: VEHICLE }))),
    );
    expect(outcomes.filter((outcome) => outcome === 'too_many_vehicles')).toHaveLength(3);
    expect((await api.listVehicles()).items).toHaveLength(MAX_VEHICLES);
  });
});

describe('a driver’s upcoming trip', () => {
  const plan = {
    from: { label: 'Cotonou', lat: 6.3654, lng: 2.4183 },
    to: { label: 'Bohicon', lat: 7.1783, lng: 2.0667 },
    departAt: '2027-01-09T06:00:00Z',
    seatsTotal: 3,
    priceXof: 2500,
  };

  async function setUp() {
    const admin = await server.admin();
    const driver = await makeDriver(await server.user(), admin);
    const publish = () =>
      driver.api.createTrip({ body: { ...plan, vehicleId: driver.vehicle.id } });
    const revoke = () =>
      admin.api.reviewDocument({ params: { id: driver.licence.id }, body: { status: 'rejected' } });
    return { api: driver.api, vehicle: { id: driver.vehicle.id }, publish, revoke };
  }

  it('keeps its vehicle from being deleted or shrunk, and its description afterwards', async () => {
    const { api, vehicle, publish } = await setUp();
    const params = { id: (await publish()).id };
    const resize = (seats: number) =>
      refusal(api.updateVehicle({ params: vehicle, body: { seats } }));

    expect(await refusal(api.deleteVehicle({ params: vehicle }))).toBe('vehicle_in_use');
    expect(await resize(3)).toBe('vehicle_in_use');
    expect(await resize(4)).toBe('accepted');

    await api.cancelTrip({ params });
    await api.deleteVehicle({ params: vehicle });
    expect((await api.getTrip({ params })).vehicle).toMatchObject({ model: 'Corolla' });
  });

  it('is cancelled when the licence is revoked, even while more are being published', async () => {
    const { api, publish, revoke } = await setUp();
    const trip = await publish();
    const passenger = await server.user();
    await passenger.api.createBooking({ params: { id: trip.id }, body: { seats: 1 } });

    await Promise.all([refusal(publish()), revoke(), refusal(publish()), refusal(publish())]);

    const statuses = (await api.listMyTrips()).items.map((mine) => mine.status);
    expect(new Set(statuses)).toEqual(new Set(['cancelled']));
    expect(await refusal(publish())).toBe('licence_required');
    expect((await passenger.api.listNotifications()).items).toMatchObject([
      { kind: 'trip_cancelled' },
    ]);
  });
});
