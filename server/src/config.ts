import { omitBy } from 'es-toolkit';
import { z } from 'zod';

const MIN_SECRET_LENGTH = 32;

const proxyListSchema = z
  .string()
  .transform((text) => text.split(',').map((entry) => entry.trim()))
  .pipe(
    z.array(
      z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], 'Expected an IP address or CIDR range'),
    ),
  );

const jsonObjectSchema = z
  .string()
  .transform((text, context): unknown => {
    try {
      return JSON.parse(text);
    } catch {
      context.addIssue('Expected a JSON object');
      return z.NEVER;
    }
  })
  .pipe(z.record(z.string(), z.unknown()));

const configSchema = z
  .object({
    HOST: z.string().default('127.0.0.1'),
    PORT: z.coerce.number().int().min(0).max(65_535).default(8787),
    LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info']).default('info'),
    TRUSTED_PROXIES: proxyListSchema.optional(),
    DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }),
    AUTH_SECRET: z.string().min(MIN_SECRET_LENGTH),
    ADMIN_TOKEN: z.string().min(MIN_SECRET_LENGTH),
    SMTP_URL: z.url({ protocol: /^smtps?$/ }),
    MAIL_FROM: z.string().includes('@'),
    PLAN_MONTHLY_PRICE: z
      .string()
      .regex(/^\d+(\.\d{1,2})?$/, 'Expected an amount such as 19 or 19.50')
      .transform(Number)
      .pipe(z.number().positive()),
    PLAN_CURRENCY: z
      .string()
      .toUpperCase()
      .refine(
        (currency) => Intl.supportedValuesOf('currency').includes(currency),
        'Expected an ISO 4217 code such as USD',
      ),
    PAYMENT_INSTRUCTIONS: z.string().trim().min(1),
    MODEL_BASE_URL: z.url({ protocol: /^https?$/ }).optional(),
    MODEL_NAME: z.string().optional(),
    MODEL_API_KEY: z.string().optional(),
    MODEL_PARAMETERS: jsonObjectSchema.optional(),
  })
  .refine((config) => config.ADMIN_TOKEN !== config.AUTH_SECRET, {
    path: ['ADMIN_TOKEN'],
    error: 'Must differ from AUTH_SECRET',
  })
  .refine((config) => config.MODEL_BASE_URL === undefined || config.MODEL_NAME !== undefined, {
    path: ['MODEL_NAME'],
    error: 'Required when MODEL_BASE_URL is set',
  });

export type Config = z.infer<typeof configSchema>;

/** An empty variable counts as unset. The error names each invalid variable, never its value. */
export function parseConfig(environment: NodeJS.ProcessEnv): Config {
  const result = configSchema.safeParse(
    omitBy(environment, (value) => value === ''),
    { error: (issue) => (issue.input === undefined ? 'Required' : undefined) },
  );
  if (!result.success) {
    const problems = result.error.issues.map(
      ({ path, message }) => `${path.join('.')}: ${message}`,
    );
    throw new Error(['Invalid configuration:', ...problems].join('\n  '));
  }
  return result.data;
}
