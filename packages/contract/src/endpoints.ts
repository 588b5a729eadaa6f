import { accountsEndpoints } from './accounts/endpoints';
import { placesEndpoints } from './places/endpoints';
import { mapEndpoints } from './map/endpoints';
import { zonesEndpoints } from './zones/endpoints';
import { routingEndpoints } from './routing/endpoints';
import { driversEndpoints } from './drivers/endpoints';
import { carpoolEndpoints } from './carpool/endpoints';
import { notificationsEndpoints } from './notifications/endpoints';
import { officeEndpoints } from './office/endpoints';
import { importsEndpoints } from './imports/endpoints';

/** Every endpoint, by the heading it has in the API reference. */
export const endpointGroups = {
  accounts: accountsEndpoints,
  places: placesEndpoints,
  map: mapEndpoints,
  zones: zonesEndpoints,
  routing: routingEndpoints,
  drivers: driversEndpoints,
  carpool: carpoolEndpoints,
  notifications: notificationsEndpoints,
  office: officeEndpoints,
  imports: importsEndpoints,
};

export const endpoints = {
  ...accountsEndpoints,
  ...placesEndpoints,
  ...mapEndpoints,
  ...zonesEndpoints,
  ...routingEndpoints,
  ...driversEndpoints,
  ...carpoolEndpoints,
  ...notificationsEndpoints,
  ...officeEndpoints,
  ...importsEndpoints,
};
