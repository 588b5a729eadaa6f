import type { AccountsTables } from './accounts';
import type { PlacesTables } from './places';
import type { MapTables } from './map';
import type { DriversTables } from './drivers';
import type { NotificationsTables } from './notifications';
import type { CarpoolTables } from './carpool';

/** The tables as queries see them: camelCase names, and timestamps as ISO strings. */
export type Tables = AccountsTables &
  PlacesTables &
  MapTables &
  DriversTables &
  NotificationsTables &
  CarpoolTables;
