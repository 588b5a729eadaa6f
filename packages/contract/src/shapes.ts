import { COUNTRIES } from '@carpool/rules/country';
import type { Point } from '@carpool/rules/geo';
import { LANGUAGES } from '@carpool/rules/language';
import { normalisePhone } from '@carpool/rules/phone';
import { z } from 'zod';

export const id = z.guid().toLowerCase();
export const byId = z.object({ id });
/** PostgreSQL takes neither the year 0 nor an offset of 16 hours, though ISO 8601 does. */
export const timestamp = z.iso
  .datetime({ offset: true, abort: true, error: 'Expected a time such as 2027-01-08T06:00:00Z' })
  .refine((at) => /^[12].*(Z|[+-](0\d|1[0-4]):\d\d)$/.test(at), 'Expected a real date and zone');
export const country = z.enum(COUNTRIES);
export const language = z.enum(LANGUAGES);

export const lat = z.number().min(-90).max(90);
export const lng = z.number().min(-180).max(180);
export const lngLat = z.tuple([lng, lat]);

/** Text that a person typed: trimmed, bounded, and free of what PostgreSQL cannot store. */
export const text = (max: number, min = 1): z.ZodString =>
  z
    .string()
    .trim()
    .min(min)
    .max(max)
    .refine((value) => !value.includes('\0') && !/\p{Surrogate}/u.test(value), {
      error: 'Contains a character that cannot be stored',
    });

export const phone = z
  .string()
  .max(40)
  .transform((typed) => normalisePhone(typed))
  .pipe(z.string({ error: 'Expected +229 01 and 8 digits (Benin), or +228 and 8 digits (Togo)' }));

const toNumber = (value: string | number): number =>
  typeof value === 'string' ? Number(value.trim() || NaN) : value;

/** A number in a query string. Unlike plain coercion, an empty value is an error and not zero. */
export const queryNumber = (schema: z.ZodNumber): z.ZodType<number, string | number> =>
  z.preprocess(toNumber, schema);

export const queryBoolean: z.ZodType<boolean, string | boolean> = z.union([
  z.stringbool(),
  z.boolean(),
]);

/** A point in a query string: `lng,lat`. */
export const queryPoint: z.ZodType<Point, string> = z
  .string()
  .transform((value) => value.split(',').map(toNumber))
  .pipe(z.tuple([lng, lat], { error: 'Expected lng,lat' }))
  .transform(([lng, lat]) => ({ lat, lng }));

export const toQueryPoint = ({ lng, lat }: Point): string => `${lng},${lat}`;

/** Spread into the query of a paged list. */
export const paging = {
  cursor: text(400).optional(),
  limit: queryNumber(z.number().int().min(1).max(200)).default(50),
};

export interface List<T> {
  items: T[];
  nextCursor?: string;
}

export const list = <T extends z.ZodType>(
  item: T,
): z.ZodObject<{ items: z.ZodArray<T>; nextCursor: z.ZodOptional<z.ZodString> }> =>
  z.object({ items: z.array(item), nextCursor: z.string().optional() });
