import { accounts } from './0001-accounts';
import { places } from './0002-places';
import { map } from './0003-map';
import { drivers } from './0004-drivers';
import { notifications } from './0005-notifications';
import { carpool } from './0006-carpool';
import { office } from './0007-office';

/** In order. A released migration is never edited: a change is a new entry. */
export const migrations: Record<string, string> = {
  '0001-accounts': accounts,
  '0002-places': places,
  '0003-map': map,
  '0004-drivers': drivers,
  '0005-notifications': notifications,
  '0006-carpool': carpool,
  '0007-office': office,
};
