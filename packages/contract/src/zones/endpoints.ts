import { z } from 'zod';
import { syncPage, syncQuery } from '../catalogue';
import { defineEndpoints } from '../endpoint';
import { byId, id, list, queryNumber } from '../shapes';
import { packedZone, queryBounds, zone, zoneInput, zoneSource } from './schemas';

export const zonesEndpoints = defineEndpoints({
  syncZones: {
    method: 'GET',
    path: '/zones/sync',
    access: 'public',
    summary: 'The speed zones that changed since a cursor, or all of them',
    query: syncQuery,
    output: syncPage(packedZone),
  },
  listZones: {
    method: 'GET',
    path: '/admin/zones',
    access: 'admin',
    summary: 'Speed zones, those in view if a bounding box is given',
    query: z.object({
      bbox: queryBounds.optional(),
      source: zoneSource.optional(),
      cursor: id.optional(),
      limit: queryNumber(z.number().int().min(1).max(1000)).default(200),
    }),
    output: list(zone),
  },
  createZone: {
    method: 'POST',
    path: '/admin/zones',
    access: 'admin',
    summary: 'Draw a speed zone, which outranks posted and estimated limits',
    creates: true,
    body: zoneInput,
    output: zone,
  },
  updateZone: {
    method: 'PATCH',
    path: '/admin/zones/:id',
    access: 'admin',
    summary: "Change a zone. An imported one becomes an administrator's, which imports leave alone",
    params: byId,
    body: zoneInput.extend({ name: zoneInput.shape.name.unwrap() }).partial(),
    output: zone,
  },
  deleteZone: {
    method: 'DELETE',
    path: '/admin/zones/:id',
    access: 'admin',
    summary: 'Remove a zone. Later imports do not bring it back',
    params: byId,
  },
});
