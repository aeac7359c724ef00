import {z} from 'zod';

export const settingsSchema = z.object({
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  DATA_DIR: z.string().default('data'),
  RATE_LIMIT_PER_MINUTE: z.coerce.number().int().positive().optional(),
  TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
  LOG_LEVEL: z
    .enum(['debug', 'info', 'warn', 'error', 'silent'])
    .default('info'),
  GOOGLE_CLIENT_IDS: z
    .string()
    .transform(list => list.split(',').map(clientId => clientId.trim())),
  SMTP_URL: z.url({protocol: /^smtps?$/}),
  MAIL_FROM: z.string(),
});

export type Settings = z.output<typeof settingsSchema>;

/** Parses the environment, or throws an error that names every missing or invalid setting. */
export const readSettings = (environment: NodeJS.ProcessEnv): Settings => {
  const values = Object.fromEntries(
    Object.entries(environment).filter(([, value]) => value),
  );
  const result = settingsSchema.safeParse(values);
  if (!result.success) {
    const problems = result.error.issues.map(({path, message}) => {
      const name = String(path[0]);
      return name in values
        ? `${name} is invalid: ${message}`
        : `${name} is not set`;
    });
    throw new Error(problems.join('; '));
  }
  return result.data;
};
