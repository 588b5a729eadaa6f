import { z } from 'zod';
import { defineEndpoints } from '../endpoint';
import { byId, id, list, paging } from '../shapes';
import {
  DOCUMENT_KINDS,
  DOCUMENT_STATUSES,
  MAX_DOCUMENT_BYTES,
  documentReview,
  documentToReview,
  driverDocument,
  vehicle,
  vehicleInput,
} from './schemas';

export const driversEndpoints = defineEndpoints({
  listVehicles: {
    method: 'GET',
    path: '/vehicles',
    access: 'user',
    summary: 'My vehicles, oldest first',
    output: list(vehicle),
  },
  createVehicle: {
    method: 'POST',
    path: '/vehicles',
    access: 'user',
    summary: 'Add a vehicle; its seats include the driver’s',
    creates: true,
    body: vehicleInput.extend({
      /** Chosen by the caller, so that a retry saves the same vehicle and adds no other. */
      id: id.optional(),
    }),
    output: vehicle,
  },
  updateVehicle: {
    method: 'PATCH',
    path: '/vehicles/:id',
    access: 'user',
    summary: 'Change one of my vehicles',
    params: byId,
    body: vehicleInput.partial(),
    output: vehicle,
  },
  deleteVehicle: {
    method: 'DELETE',
    path: '/vehicles/:id',
    access: 'user',
    summary: 'Delete one of my vehicles, unless an upcoming trip needs it',
    params: byId,
  },
  listDocuments: {
    method: 'GET',
    path: '/documents',
    access: 'user',
    summary: 'My documents, newest first',
    output: list(driverDocument),
  },
  uploadDocument: {
    method: 'POST',
    path: '/documents',
    access: 'user',
    summary: 'Send a photo for review; an approved document of the same kind stands meanwhile',
    creates: true,
    costly: true,
    upload: { maxBytes: MAX_DOCUMENT_BYTES },
    body: z.object({ kind: z.enum(DOCUMENT_KINDS) }),
    output: driverDocument,
  },
  documentFile: {
    method: 'GET',
    path: '/documents/:id/file',
    access: 'user',
    summary: 'A document’s image, for its owner and administrators',
    params: byId,
    produces: 'image/jpeg',
  },
  listDocumentsToReview: {
    method: 'GET',
    path: '/admin/documents',
    access: 'admin',
    summary: 'Documents by status: pending ones oldest first, the others newest first',
    query: z.object({
      /** Pending by default, or every status when `ownerId` is given. */
      status: z.enum(DOCUMENT_STATUSES).optional(),
      ownerId: id.optional(),
      ...paging,
    }),
    output: list(documentToReview),
  },
  reviewDocument: {
    method: 'POST',
    path: '/admin/documents/:id/review',
    access: 'admin',
    summary: 'Approve, reject or revoke a document; revoking a licence cancels upcoming trips',
    params: byId,
    body: documentReview,
    output: driverDocument,
  },
});
