import { z } from 'zod';
import { user } from '../accounts/schemas';
import { id, text, timestamp } from '../shapes';

const count = z.number().int();

const person = user.pick({ id: true, phone: true, displayName: true });
export type Person = z.infer<typeof person>;

export const waiting = z.object({
  documents: count,
  claims: count,
  reports: count,
  messages: count,
});
export type Waiting = z.infer<typeof waiting>;

export const overview = z.object({
  places: count,
  stations: count,
  /** Stations whose stock a manager has confirmed in the last 24 hours. */
  freshStations: count,
  users: count,
  upcomingTrips: count,
});
export type Overview = z.infer<typeof overview>;

export const MESSAGE_STATUSES = ['waiting', 'handled'] as const;
export type MessageStatus = (typeof MESSAGE_STATUSES)[number];

export const contactMessage = z.object({
  id,
  /** Null for a guest. */
  sender: person.nullable(),
  subject: z.string(),
  body: z.string(),
  /** Whatever the sender typed: usually a phone number or an e-mail address. */
  replyTo: z.string().nullable(),
  createdAt: timestamp,
  readAt: timestamp.nullable(),
  handledAt: timestamp.nullable(),
});
export type ContactMessage = z.infer<typeof contactMessage>;

export const USER_GROUPS = ['all', 'suspended', 'admins'] as const;
export type UserGroup = (typeof USER_GROUPS)[number];

export const account = user.extend({ suspendedAt: timestamp.nullable() });
export type Account = z.infer<typeof account>;

export const accountDetail = account.extend({
  trips: count,
  bookings: count,
  reportsAgainst: count,
  /** Wrong sign-in codes since the last right one. */
  wrongCodes: count,
});
export type AccountDetail = z.infer<typeof accountDetail>;

export const suspension = z.object({ reason: text(300, 0).optional() });

const auditSubject = z.object({
  kind: z.enum(['place', 'user', 'zone', 'message']),
  id,
  name: z.string(),
});
export type AuditSubject = z.infer<typeof auditSubject>;

export const auditEntry = z.object({
  id,
  /** Null for the command line, and once the administrator's account is deleted. */
  admin: person.nullable(),
  /** The name of the endpoint that was called. */
  action: z.string(),
  /** The places and people concerned, under their present names, as far as they still exist. */
  subjects: z.array(auditSubject),
  details: z.record(z.string(), z.union([z.string(), z.number(), z.boolean()])),
  /** False if the server stopped before it could record the outcome. */
  confirmed: z.boolean(),
  createdAt: timestamp,
});
export type AuditEntry = z.infer<typeof auditEntry>;
