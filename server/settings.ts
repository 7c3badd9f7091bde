import * as z from 'zod';

const list = z.string().transform((text) => text.split(',').map((entry) => entry.trim()));

const environment = z
  .object({
    NODE_ENV: z.string().optional(),
    HOST: z.string().default('127.0.0.1'),
    PORT: z.coerce.number().int().min(0).max(65535).default(3000),
    DATA_DIR: z.string().default('./data'),
    DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }).optional(),
    CORS_ORIGINS: list.optional(),
    TRUST_PROXY: list.optional(),
    LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info']).default('info'),
    STAND_IN: z.stringbool().default(false),
  })
  .refine(
    (env) => env.NODE_ENV !== 'production' || !env.STAND_IN,
    'STAND_IN cannot be turned on in production',
  )
  .refine(
    (env) => env.NODE_ENV !== 'production' || env.DATABASE_URL,
    'Production requires PostgreSQL: set DATABASE_URL',
  );

export type Settings = z.infer<typeof environment>;

/** An empty variable counts as unset. */
export function readSettings(env: Record<string, string | undefined>): Settings {
  const result = environment.safeParse(
    Object.fromEntries(Object.entries(env).filter(([, value]) => value)),
  );
  if (!result.success) throw new Error(z.prettifyError(result.error));
  return result.data;
}
