import type { Endpoint } from '@carpool/contract/endpoint';
import fc, { type Arbitrary } from 'fast-check';
import { z } from 'zod';

type Schema = z.core.JSONSchema.JSONSchema;

const cursor = (key: unknown): string => Buffer.from(JSON.stringify(key)).toString('base64url');
const NOBODY = '00000000-0000-4000-8000-000000000000';

/** Values on which validators, SQL and JSON disagree. */
const AWKWARD: unknown[] = [
  ...[null, true, [], {}, [[]], 0, -1, 0.5, 2 ** 31, 2 ** 53, 1e308, -1e308, 5e-324],
  ...[
    '',
    ' ',
    'a\0b',
    '\ud800',
    "'; --",
    '%',
    '\\',
    '_',
    'a & | ! ( :*',
    'NaN',
    '1e999',
    '__proto__',
    'constructor',
  ],
  ...[
    '🚗'.repeat(50),
    'x'.repeat(3000),
    '0,0',
    '180,90',
    '-180,-90,180,90',
    '9,9,1,1',
    ',',
    NOBODY,
  ],
  ...[
    '0000-01-01',
    '2027-02-30',
    '2999-12-31',
    '0000-01-01T00:00:00Z',
    '9999-12-31T23:59:59-23:59',
  ],
  ...[
    1e99,
    'a\0',
    ['0000-01-01T00:00:00Z', NOBODY],
    ['2027-01-01T00:00:00+23:59', NOBODY],
    ['a\0', NOBODY],
    [1e99, NOBODY],
  ].map(cursor),
];

/** What makes a field mean something here, by its name, where its schema cannot say. */
const PLAUSIBLE: [name: RegExp, values: unknown[]][] = [
  [/^lat$/, [6.37, 7.18, 6.13]],
  [/^lng$/, [2.39, 2.07, 1.22]],
  [/^(from|to|via)$/, ['2.42,6.37', '2.07,7.18']],
  [/^bbox$/, ['1,6,3,8']],
  [/^phone$/, ['+2290197123456', '+228 90 11 23 45']],
  [/^code$/, ['123456']],
  [/^token$/, ['ExponentPushToken[abc]']],
  [/^(limit|seats|seatsTotal|z|x|y)$/, [1, 2]],
  [/^cursor$/, [undefined]],
];

function valid(schema: Schema, name: string, ids: string[]): Arbitrary<unknown> {
  const nested = (part: unknown, key = name): Arbitrary<unknown> =>
    spoiled(part as Schema, key, ids);
  const known = PLAUSIBLE.find(([pattern]) => pattern.test(name));
  const options = schema.anyOf ?? schema.oneOf;
  if (known && schema.type !== 'object') return fc.constantFrom(...known[1]);
  if (options) return fc.oneof(...options.map((option) => valid(option, name, ids)));
  if (schema.enum) return fc.constantFrom(...schema.enum);
  if (schema.const !== undefined) return fc.constant(schema.const);
  if (/^(g|u)uid$/.test(schema.format ?? '')) return fc.constantFrom(NOBODY, ...ids);
  if (schema.format === 'date-time')
    return fc.constantFrom('2027-01-09T07:00:00Z', '2027-01-10T07:00:00+01:00');
  if (schema.format === 'date') return fc.constant('2027-01-08');
  if (schema.pattern?.includes(':[0-5]')) return fc.constantFrom('06:00', '23:59');
  const { minimum: min = -1000, maximum: max = 1000, minItems: minLength = 0 } = schema;
  switch (schema.type) {
    case 'object': {
      const fields = Object.entries(schema.properties ?? {}).map(
        ([key, part]) => [key, nested(part, key)] as const,
      );
      return fc.record(Object.fromEntries(fields), {
        requiredKeys: fields.flatMap(([key]) => (schema.required?.includes(key) ? key : [])),
      });
    }
    case 'array':
      return schema.prefixItems
        ? fc.tuple(
            ...schema.prefixItems.map((part, i) =>
              nested(part, (part as Schema).type === 'number' ? ['lng', 'lat'][i] : name),
            ),
          )
        : fc.array(nested(schema.items), { minLength, maxLength: minLength + 3 });
    case 'string':
      return fc.string({ unit: 'grapheme', minLength: 1, maxLength: 6 });
    case 'integer':
      return fc.integer({ min, max });
    case 'number':
      return fc.double({ min, max, noNaN: true });
    case 'boolean':
      return fc.boolean();
    default:
      return fc.constant(null);
  }
}

const spoiled = (schema: Schema, name: string, ids: string[]): Arbitrary<unknown> =>
  fc.oneof(
    { weight: name === 'cursor' ? 2 : 12, arbitrary: valid(schema, name, ids) },
    {
      weight: 1,
      arbitrary: fc.oneof(
        fc.constantFrom(...AWKWARD),
        fc.constantFrom(...AWKWARD),
        fc.jsonValue({ maxDepth: 2 }),
      ),
    },
  );

/** Input of a schema's shape, with now and then an awkward value at any depth. */
export const nearlyValid = (schema: z.ZodType, ids: string[]): Arbitrary<unknown> =>
  spoiled(z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any' }), '', ids);

export function partsOf(endpoint: Endpoint, ids: string[]): Record<string, Arbitrary<unknown>> {
  const parts = (['params', 'query', 'headers', 'body'] as const).flatMap((part) => {
    const schema = endpoint[part];
    return schema ? [[part, nearlyValid(schema, ids)] as const] : [];
  });
  return Object.fromEntries(parts);
}
