import { z } from 'zod';

const settingsSchema = z.object({
  DATABASE_URL: z.string('is not set').regex(/^postgres(ql)?:\/\//, 'must start with postgres://'),
  SMTP_URL: z.string('is not set').regex(/^smtps?:\/\//, 'must start with smtp:// or smtps://'),
  MAIL_FROM: z.string('is not set').includes('@', 'must be an e-mail address'),
  JWT_SECRET: z.string('is not set').min(32, 'must have at least 32 characters'),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number('must be a number').int().min(0).max(65_535).default(4000),
  TRUST_PROXY: z.string().optional(),
});

export type Settings = z.output<typeof settingsSchema>;

type Environment = Record<string, string | undefined>;

/** Throws one error that names every setting that is missing or wrong, and no value. */
function parseSettings<Parsed>(schema: z.ZodType<Parsed>, environment: Environment): Parsed {
  const { data, error } = schema.safeParse(environment);
  if (error) {
    throw new Error(
      error.issues.map(({ path, message }) => `${path.join()} ${message}`).join('; '),
    );
  }
  return data;
}

export function readSettings(environment: Environment): Settings {
  return parseSettings(settingsSchema, environment);
}

export function readDatabaseUrl(environment: Environment): string {
  return parseSettings(settingsSchema.pick({ DATABASE_URL: true }), environment).DATABASE_URL;
}
