import { ApiError } from '@carpool/contract/errors';
import { serviceIdOf } from '@carpool/rules/place';
import type { Place, PlaceService, ServiceStatus, ServiceType } from '@carpool/rules/place';
import { toIso } from '@carpool/rules/time';
import type { Db } from '../../db/database';
import type { Tx } from '../../platform/store';
import { changePlace, requireOpen } from './change';
import { selectRecords } from './queries';
import { serviceEdit, toPlace, unconfirmed, withFacts } from './record';
import type { PlaceRecord, ServiceRecord } from './record';
import { tellThoseWaiting } from './stock-alerts';

/** A manager at one of their stations, if the link bears it out. */
export interface Station {
  userId: string;
  placeId: string;
}

type SavedService = PlaceService & { place: Place };

export async function manages(db: Db, { userId, placeId }: Station): Promise<boolean> {
  const link = await db
    .selectFrom('managerLinks')
    .select('userId')
    .where('userId', '=', userId)
    .where('placeId', '=', placeId)
    .executeTakeFirst();
  return link !== undefined;
}

export async function listStations(db: Db, userId: string): Promise<Place[]> {
  const records = await selectRecords(db)
    .where('id', 'in', db.selectFrom('managerLinks').select('placeId').where('userId', '=', userId))
    .where('closed', '=', false)
    .orderBy('sortName')
    .orderBy('id')
    .execute();
  return records.map(toPlace);
}

async function changeStation(
  tx: Tx,
  station: Station,
  change: (record: PlaceRecord) => PlaceRecord,
  options?: { stockOnly: true },
): Promise<Place> {
  if (!(await manages(tx.db, station))) throw new ApiError('forbidden');
  const changed = (record: PlaceRecord): PlaceRecord => change(requireOpen(record));
  const place = toPlace(await changePlace(tx, station.placeId, changed, options));
  await tellThoseWaiting(tx, place);
  return place;
}

function typeOf({ id, services }: PlaceRecord, serviceId: string): ServiceType {
  const service = services.find(({ type }) => serviceIdOf(id, type) === serviceId);
  if (!service) throw new ApiError('not_found');
  return service.type;
}

/** Puts a manager's word on a service, which no import then takes away. */
function stating(record: PlaceRecord, service: ServiceRecord): PlaceRecord {
  return {
    ...record,
    services: [...record.services.filter(({ type }) => type !== service.type), service],
    edits: { ...record.edits, [serviceEdit(service.type)]: record.revision },
  };
}

const statedNow = (
  { nowMs }: Tx,
  { userId }: Station,
  type: ServiceType,
  status: ServiceStatus,
): ServiceRecord => ({ type, status, updatedAt: toIso(nowMs), updatedBy: userId });

const saved = (place: Place, serviceId: string): SavedService => ({
  ...(place.services.find(({ id }) => id === serviceId) as PlaceService),
  place,
});

export async function setServiceStatus(
  tx: Tx,
  station: Station,
  serviceId: string,
  status: ServiceStatus,
): Promise<SavedService> {
  const change = (record: PlaceRecord): PlaceRecord =>
    stating(record, statedNow(tx, station, typeOf(record, serviceId), status));
  return saved(await changeStation(tx, station, change, { stockOnly: true }), serviceId);
}

/** "Still correct" renews what has been said. It cannot confirm what nobody has stated. */
export function confirmStock(tx: Tx, station: Station): Promise<Place> {
  const change = (record: PlaceRecord): PlaceRecord =>
    record.services
      .filter(({ status }) => status !== 'unconfirmed')
      .map(({ type, status }) => statedNow(tx, station, type, status))
      .reduce(stating, record);
  return changeStation(tx, station, change, { stockOnly: true });
}

/** Adding what is already sold is not an error, so that a retry is safe. */
export async function addService(
  tx: Tx,
  station: Station,
  { type, status }: { type: ServiceType; status?: ServiceStatus },
): Promise<SavedService> {
  const place = await changeStation(tx, station, (record) => {
    const held = record.services.find((service) => service.type === type) ?? unconfirmed(type);
    return stating(record, status ? statedNow(tx, station, type, status) : held);
  });
  return saved(place, serviceIdOf(place.id, type));
}

export function removeService(tx: Tx, station: Station, serviceId: string): Promise<Place> {
  return changeStation(tx, station, (record) => {
    const dropped = typeOf(record, serviceId);
    const services = record.services.map(({ type }) => type).filter((type) => type !== dropped);
    return withFacts(record, { services }, record.revision).record;
  });
}
