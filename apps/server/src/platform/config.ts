import { isIP } from 'node:net';
import { z } from 'zod';
import { OperatorError } from './operator-error';

const webUrl = z
  .url({ protocol: /^https?$/, error: 'expected an http(s) address' })
  .transform((url) => url.replace(/\/+$/, ''));
const whole = (min: number, max: number): z.ZodType<number> =>
  z.coerce.number({ error: 'expected a number' }).int().min(min).max(max);
const isAddressRange = (range: string): boolean =>
  isIP(range.replace(/\/\d{1,3}$/, '')) !== 0 || range === 'loopback';

export const portNumber = whole(0, 65_535);

/** Every setting, by the name of its environment variable. */
const settings = z.object({
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'expected postgres://user:password@host/database')
    .optional(),
  DATABASE_POOL_SIZE: whole(2, 200).default(10),
  PUBLIC_URL: webUrl.optional(),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  TRUSTED_PROXIES: z
    .string()
    .transform((list) => list.split(/[\s,]+/).filter(Boolean))
    .refine((ranges) => ranges.every(isAddressRange), 'expected addresses or CIDR ranges')
    .default([]),
  RATE_LIMIT_PER_MINUTE: whole(1, 10_000_000).default(6000),
  COSTLY_RATE_LIMIT_PER_MINUTE: whole(1, 10_000_000).default(600),
  MAX_SOCKETS: whole(1, 1_000_000).default(20_000),
  METRICS_TOKEN: z.string().min(16).optional(),

  DAILY_CODE_CAP: whole(1, 10_000_000).default(2000),
  DAILY_CODE_RESERVE_PERCENT: whole(0, 100).default(30),
  WHATSAPP_API_URL: webUrl.default('https://graph.facebook.com'),
  WHATSAPP_API_VERSION: z
    .string()
    .regex(/^v\d+\.\d+$/, 'expected a version such as v25.0')
    .default('v25.0'),
  WHATSAPP_PHONE_NUMBER_ID: z
    .string()
    .regex(/^\d+$/, "expected the number's id, in digits")
    .optional(),
  WHATSAPP_ACCESS_TOKEN: z.string().regex(/^\S+$/, 'expected no spaces').optional(),
  WHATSAPP_APP_SECRET: z.string().optional(),
  WHATSAPP_VERIFY_TOKEN: z.string().optional(),
  WHATSAPP_TEMPLATE: z.string().default('sign_in_code'),
  WHATSAPP_TEMPLATE_IN_ENGLISH: z.stringbool().default(false),

  /** Push is off unless this is set. Expo's own service is https://exp.host. */
  EXPO_PUSH_URL: webUrl.optional(),
  EXPO_ACCESS_TOKEN: z.string().optional(),

  OSM_DOWNLOAD_URL: webUrl.default('https://download.geofabrik.de/africa'),
  MAP_STYLE_URL: webUrl.optional(),

  OPERATOR_NAME: z.string().optional(),
  OPERATOR_EMAIL: z.email().optional(),
  SOCIAL_WHATSAPP_URL: webUrl.optional(),
  SOCIAL_FACEBOOK_URL: webUrl.optional(),
  SOCIAL_INSTAGRAM_URL: webUrl.optional(),
  SOCIAL_TIKTOK_URL: webUrl.optional(),
  SOCIAL_X_URL: webUrl.optional(),
  ANDROID_APP_ID: z.string().optional(),
  ANDROID_CERT_SHA256: z.string().optional(),
  IOS_APP_ID: z.string().optional(),
});

export type Config = z.output<typeof settings>;

/** Validates the environment, naming every setting that is wrong. An empty one counts as unset. */
export function readConfig(env: Record<string, string | undefined>): Config {
  const given = Object.entries(env).map(([name, value]) => [name, value?.trim() || undefined]);
  const result = settings.safeParse(Object.fromEntries(given));
  if (result.success) return result.data;
  const problems = result.error.issues.map(
    ({ path, message }) => `  ${path.join('.')}: ${message}`,
  );
  throw new OperatorError(`Some settings are not valid:\n${problems.join('\n')}`);
}
