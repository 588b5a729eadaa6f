import { z } from 'zod';
import { country, id, text, timestamp } from '../shapes';

export const ROLES = ['passenger', 'driver', 'manager', 'admin'] as const;
export type Role = (typeof ROLES)[number];

export const displayName = text(60);

export const user = z.object({
  id,
  phone: z.string(),
  /** Null until the user has chosen one, after their first sign-in. */
  displayName: z.string().nullable(),
  roles: z.array(z.enum(ROLES)),
  /** Null while nobody has rated them. */
  ratingAvg: z.number().nullable(),
  ratingCount: z.number().int(),
  createdAt: timestamp,
});
export type User = z.infer<typeof user>;

export const SOCIAL_NETWORKS = ['whatsapp', 'facebook', 'instagram', 'tiktok', 'x'] as const;
export type SocialNetwork = (typeof SOCIAL_NETWORKS)[number];

export const serviceInfo = z.object({
  version: z.string(),
  demo: z.boolean(),
  /** The address that shared links start with; null means the one the client called. */
  publicUrl: z.string().nullable(),
  /** A MapLibre style to use on the web instead of the server's own base map. */
  mapStyleUrl: z.string().nullable(),
  socialLinks: z.array(z.object({ network: z.enum(SOCIAL_NETWORKS), url: z.string() })),
  /** Empty outside demo mode. */
  sampleAccounts: z.array(z.object({ role: z.enum(ROLES), phone: z.string(), country })),
});
export type ServiceInfo = z.infer<typeof serviceInfo>;
