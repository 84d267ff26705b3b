import { z } from 'zod';
import { StartupError } from './StartupError.js';

const httpUrlSchema = z.url({ protocol: /^https?$/ }).transform((url) => url.replace(/\/$/, ''));

const MIN_DISTINCT_CHARACTER_COUNT = 8;
const LOOPBACK_HOSTS = ['localhost', '127.0.0.1', '[::1]'];

function createSecretSchema(minLength: number) {
  return z
    .string()
    .refine(
      (secret) =>
        secret.length >= minLength && new Set(secret).size >= MIN_DISTINCT_CHARACTER_COUNT,
      `Must be at least ${minLength} random characters, such as the output of \`openssl rand -hex 32\``,
    );
}

const fingerprintSchema = z
  .string()
  .regex(/^([0-9A-F]{2}:){31}[0-9A-F]{2}$/, 'Must be 32 upper-case hex pairs, separated by colons');

const configSchema = z.object({
  HOST: z.string().optional(),
  PORT: z.coerce.number().int().min(0).max(65535).default(4000),
  PUBLIC_URL: httpUrlSchema,
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }),
  ACCESS_TOKEN_SECRET: createSecretSchema(32),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
  CORS_ORIGIN: z.string().optional(),
  METRICS_TOKEN: createSecretSchema(32).optional(),

  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string().min(3),

  PAYMENT_GATEWAY_URL: httpUrlSchema.optional(),
  PAYMENT_GATEWAY_KEY: createSecretSchema(16).optional(),
  PAYMENT_GATEWAY_TIMEOUT_MS: z.coerce.number().int().min(1).max(60_000).default(8000),

  PUSH_RELAY_URL: httpUrlSchema.optional(),
  PUSH_RELAY_KEY: createSecretSchema(16).optional(),

  IOS_APP_ID: z
    .string()
    .regex(/^[A-Z0-9]{10}\.[\w.-]+$/, 'Must be <team id>.<bundle identifier>')
    .optional(),
  ANDROID_PACKAGE_NAME: z.string().default('app.lapwing.members'),
  ANDROID_CERT_FINGERPRINTS: z
    .string()
    .transform((list) => list.split(',').map((fingerprint) => fingerprint.trim()))
    .pipe(z.array(fingerprintSchema))
    .optional(),
});

const productionConfigSchema = configSchema
  .extend({
    PUBLIC_URL: httpUrlSchema.refine(
      (url) => url.startsWith('https:') || LOOPBACK_HOSTS.includes(new URL(url).hostname),
      'Must use https, because emailed links carry tokens',
    ),
  })
  .refine((config) => !config.PAYMENT_GATEWAY_URL || config.PAYMENT_GATEWAY_KEY, {
    path: ['PAYMENT_GATEWAY_KEY'],
    message: 'Is required when PAYMENT_GATEWAY_URL is set',
  });

export type Config = z.output<typeof configSchema>;

type Environment = Record<string, string | undefined>;

function parseEnvironment<Settings>(
  schema: z.ZodType<Settings>,
  environment: Environment,
): Settings {
  // Container tools pass an unset variable as an empty string.
  const settings = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const result = schema.safeParse(settings, {
    error: ({ input }) => (input === undefined ? 'Is required' : undefined),
  });
  if (!result.success) {
    const lines = result.error.issues.map(
      ({ path, message }) => `  ${String(path[0])}: ${message}`,
    );
    throw new StartupError(['Invalid settings:', ...lines].join('\n'));
  }
  return result.data;
}

export function parseConfig(environment: Environment): Config {
  return parseEnvironment(configSchema, environment);
}

export function parseProductionConfig(environment: Environment): Config {
  return parseEnvironment(productionConfigSchema, environment);
}

/** For a command that needs only the settings in `names`. */
export function parseSettings<Name extends keyof Config>(environment: Environment, names: Name[]) {
  const shape: z.ZodRawShape = Object.fromEntries(
    names.map((name) => [name, configSchema.shape[name]]),
  );
  return parseEnvironment(z.object(shape), environment) as Pick<Config, Name>;
}
