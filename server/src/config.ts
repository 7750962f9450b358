import { z } from 'zod';

const describeUrlIssue = (example: string) => (issue: { input: unknown }) =>
  `${issue.input === undefined ? 'is required' : 'is not a valid URL'} (example: ${example})`;

export const databaseConfigSchema = z.object({
  DATABASE_URL: z.url({
    protocol: /^postgres(ql)?$/,
    error: describeUrlIssue('postgres://user:password@host:5432/rackless'),
  }),
});

export const serverConfigSchema = databaseConfigSchema.extend({
  HOST: z.string().min(1).default('0.0.0.0'),
  PORT: z.coerce.number().int().min(0).max(65535).default(4000),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
  /** A PMTiles archive that replaces the bundled basemap. */
  BASEMAP_PATH: z.string().min(1).optional(),
  /** The number of reverse proxies in front of the server. */
  TRUST_PROXY: z.coerce.number().int().min(0).default(0),
});

export const productionConfigSchema = serverConfigSchema.extend({
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: describeUrlIssue('smtps://user:password@host:465') }),
  MAIL_FROM: z.string({ error: 'is required (example: Rackless <no-reply@example.com>)' }).min(1),
});

/** Parses `process.env`, and throws an error that names every missing or invalid variable. */
export function loadConfig<Schema extends z.ZodObject>(schema: Schema): z.output<Schema> {
  const result = schema.safeParse(process.env);
  if (result.success) return result.data;
  const problems = result.error.issues.map((issue) => `  ${issue.path.join('.')}: ${issue.message}`);
  throw new Error(['Invalid configuration:', ...problems].join('\n'));
}
