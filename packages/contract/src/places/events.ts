import { z } from 'zod';
import { catalogueChanged, revision } from '../catalogue';
import { id } from '../shapes';
import { place } from './schemas';

export const placesEvents = [
  /** On `place:ID`: the whole place, after any change to it or to its stock. */
  z.object({ type: z.literal('place_changed'), place }),
  /** On `place:ID`: it was closed, or merged into another. */
  z.object({ type: z.literal('place_removed'), id, revision }),
  catalogueChanged,
] as const satisfies readonly z.ZodObject[];
