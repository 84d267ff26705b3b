import { z } from 'zod';

const httpUrlSchema = z.url({ protocol: /^https?$/ }).transform((url) => url.replace(/\/$/, ''));

const configSchema = z.object({
  PORT: z.coerce.number().int().min(0).max(65535).default(4000),
  PUBLIC_URL: httpUrlSchema,
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }),
  ACCESS_TOKEN_SECRET: z.string().min(32),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
  CORS_ORIGIN: z.string().optional(),

  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string().min(3),

  PAYMENT_GATEWAY_URL: httpUrlSchema.optional(),
  PAYMENT_GATEWAY_KEY: z.string().min(16).optional(),
  PAYMENT_GATEWAY_TIMEOUT_MS: z.coerce.number().int().min(1).max(60_000).default(8000),

  PUSH_RELAY_URL: httpUrlSchema.optional(),
  PUSH_RELAY_KEY: z.string().min(16).optional(),
});

export type Config = z.output<typeof configSchema>;

function parseEnvironment<Settings>(
  schema: z.ZodType<Settings>,
  environment: Record<string, string | undefined>,
): Settings {
  const result = schema.safeParse(environment);
  if (!result.success) {
    throw new Error(`Invalid settings:\n${z.prettifyError(result.error)}`);
  }
  return result.data;
}

export function parseConfig(environment: Record<string, string | undefined>): Config {
  return parseEnvironment(configSchema, environment);
}

/** For a command that needs only the settings in `names`. */
export function parseSettings<Name extends keyof Config>(
  environment: Record<string, string | undefined>,
  names: Name[],
) {
  const shape: z.ZodRawShape = Object.fromEntries(
    names.map((name) => [name, configSchema.shape[name]]),
  );
  return parseEnvironment(z.object(shape), environment) as Pick<Config, Name>;
}
