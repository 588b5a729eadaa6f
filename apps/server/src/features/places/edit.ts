import type { PlaceInput } from '@carpool/contract/places/admin-schemas';
import type { Gazetteer } from '@carpool/rules/gazetteer';
import { nextRevision } from '../../platform/catalogue';
import type { Tx } from '../../platform/store';
import { changePlace, savePlace } from './change';
import { blankRecord, located, withFacts, type PlaceRecord } from './record';

function edited(
  record: PlaceRecord,
  { brand, address, services, ...fields }: Partial<PlaceInput>,
  gazetteer: Gazetteer,
): PlaceRecord {
  const facts = {
    ...fields,
    brand: brand === '' ? null : brand,
    address: address === null ? '' : address,
    services: services?.map(({ type }) => type),
  };
  return located(withFacts(record, facts, record.revision).record, gazetteer);
}

export async function createPlace(
  tx: Tx,
  input: PlaceInput,
  gazetteer: Gazetteer,
): Promise<PlaceRecord> {
  const blank = { ...blankRecord('admin'), revision: await nextRevision(tx, 'places') };
  return savePlace(tx, edited(blank, input, gazetteer));
}

/** Only values that differ count as edits, so a form may send all of its fields. */
export const updatePlace = (
  tx: Tx,
  id: string,
  input: Partial<PlaceInput>,
  gazetteer: Gazetteer,
): Promise<PlaceRecord> => changePlace(tx, id, (record) => edited(record, input, gazetteer));

export const setClosed = (tx: Tx, id: string, closed: boolean): Promise<PlaceRecord> =>
  changePlace(tx, id, (record) => ({ ...record, closed }));
