import envPaths from 'env-paths';
import * as z from 'zod';
import { isLoopbackUrl } from './addresses';
import { OperatorError } from './terminal';

function wholeNumber(min: number, max: number): z.ZodType<number> {
  return z.coerce
    .number({ error: `must be a whole number from ${min} to ${max}` })
    .int()
    .min(min)
    .max(max);
}

function address(...protocols: string[]): z.ZodURL {
  return z.url({
    protocol: new RegExp(`^(${protocols.join('|')})$`),
    error: `must be an address that starts with ${protocols.map((name) => `${name}://`).join(' or ')}`,
    abort: true,
  });
}

function oneOf<const Name extends string>(...names: Name[]): z.ZodType<Name> {
  return z.literal(names, { error: `must be one of ${names.join(', ')}` });
}

const settingsSchema = z.object({
  PORT: wholeNumber(0, 65535).default(8787),
  HOST: z.string().default('127.0.0.1'),
  PUBLIC_URL: address('http', 'https')
    .refine((url) => new URL(url).pathname === '/', 'must have no path')
    .transform((url) => new URL(url).origin)
    .optional(),
  DATA_DIR: z.string().default(envPaths('couple-verdict', { suffix: '' }).data),
  DATABASE_URL: address('postgres', 'postgresql').optional(),
  SERVER_ROLE: oneOf('all', 'api', 'judge').default('all'),
  TRUSTED_PROXIES: wholeNumber(0, 10).default(0),
  QUEUE_LIMIT: wholeNumber(1, 100_000).default(200),
  LLM_MODEL: z.string().optional(),
  LLM_BASE_URL: address('http', 'https').optional(),
  LLM_API_KEY: z.string().optional(),
  LLM_THREADS: wholeNumber(1, 1024).optional(),
  LLM_CONCURRENCY: wholeNumber(1, 64).optional(),
  SMTP_URL: address('smtp', 'smtps').optional(),
  MAIL_FROM: z.string().optional(),
  OIDC_ISSUER: address('http', 'https')
    .refine(
      (url) => /^https:/i.test(url) || isLoopbackUrl(url),
      'must use https, unless it is on this machine',
    )
    .optional(),
  OIDC_CLIENT_ID: z.string().optional(),
  OIDC_CLIENT_SECRET: z.string().optional(),
  OIDC_SCOPE: z
    .string()
    .regex(/\bopenid\b/, 'must include openid')
    .default('openid email'),
  OPERATOR_CONTACT: z.string().optional(),
  LOG_LEVEL: oneOf('debug', 'info', 'warn', 'error', 'silent').default('info'),
});
export type Settings = z.infer<typeof settingsSchema>;

function conflictIn(settings: Settings): string | null {
  const signsIn = settings.SERVER_ROLE !== 'judge';
  if (signsIn && settings.PUBLIC_URL?.startsWith('https:') && !settings.SMTP_URL) {
    return 'SMTP_URL must be set when PUBLIC_URL is https, or sign-in codes would reach only this console';
  }
  if (settings.SERVER_ROLE !== 'all' && !settings.DATABASE_URL) {
    return `DATABASE_URL must be set when SERVER_ROLE is ${settings.SERVER_ROLE}, as servers share work through PostgreSQL`;
  }
  if (settings.OIDC_ISSUER && !settings.OIDC_CLIENT_ID) {
    return 'OIDC_CLIENT_ID must be set with OIDC_ISSUER';
  }
  if (!settings.OIDC_ISSUER && (settings.OIDC_CLIENT_ID ?? settings.OIDC_CLIENT_SECRET)) {
    return 'OIDC_ISSUER must be set with the other OIDC settings';
  }
  return null;
}

export function readSettings(environment: Record<string, string | undefined>): Settings {
  const given = Object.entries(environment).map(([name, value]) => [
    name,
    value?.trim() || undefined,
  ]);
  const parsed = settingsSchema.safeParse(Object.fromEntries(given));
  if (!parsed.success) {
    const [issue] = parsed.error.issues;
    throw new OperatorError(`${issue?.path.join('.')} ${issue?.message}.`);
  }
  const conflict = conflictIn(parsed.data);
  if (conflict) throw new OperatorError(`${conflict}.`);
  return parsed.data;
}
