import { z } from 'zod';
import { id, text, timestamp } from '../shapes';

export const MAX_VEHICLES = 10;
/** A vehicle's seats include the driver's. */
export const VEHICLE_SEATS = { min: 1, max: 8 } as const;

/** Formats differ between the two countries and over the years, so almost any plate is accepted. */
const plate = text(20)
  .regex(/[\p{L}\d]/u, 'Expected letters or digits')
  .overwrite((typed) => typed.toUpperCase().replace(/\s+/g, ' '));

export const vehicleInput = z.object({
  make: text(40),
  model: text(40),
  colour: text(30),
  plate,
  seats: z.number().int().min(VEHICLE_SEATS.min).max(VEHICLE_SEATS.max),
});
export type VehicleInput = z.infer<typeof vehicleInput>;

export const vehicle = z.object({
  id,
  ownerId: id,
  make: z.string(),
  model: z.string(),
  colour: z.string(),
  plate: z.string(),
  seats: z.number().int(),
});
export type Vehicle = z.infer<typeof vehicle>;

export const DOCUMENT_KINDS = ['licence', 'id_card', 'registration'] as const;
export type DocumentKind = (typeof DOCUMENT_KINDS)[number];

export const DOCUMENT_STATUSES = ['pending', 'approved', 'rejected'] as const;
export type DocumentStatus = (typeof DOCUMENT_STATUSES)[number];

export const MAX_DOCUMENT_BYTES = 5 * 1024 * 1024;
/** Enough to read a licence's small print. Phones shrink to it, and the server stores no more. */
export const DOCUMENT_SIDE_PX = 1600;

/** How long an image is kept once its document has reached a status. */
export const DOCUMENT_RETENTION_DAYS: Record<DocumentStatus, number> = {
  pending: 90,
  approved: 365,
  rejected: 30,
};

/** A user has at most one document of each kind in each status. */
export const driverDocument = z.object({
  id,
  ownerId: id,
  kind: z.enum(DOCUMENT_KINDS),
  status: z.enum(DOCUMENT_STATUSES),
  /** Why it was rejected or revoked. */
  reason: z.string().nullable(),
  /** False once the image has been erased. The decision stands. */
  hasFile: z.boolean(),
  createdAt: timestamp,
  reviewedAt: timestamp.nullable(),
});
export type DriverDocument = z.infer<typeof driverDocument>;

export const documentToReview = driverDocument.extend({
  owner: z.object({ id, displayName: z.string().nullable(), phone: z.string() }),
});
export type DocumentToReview = z.infer<typeof documentToReview>;

export const documentReview = z.object({
  /** Rejecting an approved document revokes it. */
  status: z.enum(['approved', 'rejected']),
  reason: text(500, 0).nullish(),
  /** The status that the reviewer saw, so that a stale screen cannot undo a colleague's decision. */
  expectedStatus: z.enum(DOCUMENT_STATUSES).optional(),
});
export type DocumentReview = z.infer<typeof documentReview>;
