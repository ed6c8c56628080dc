import { z } from 'zod';

const MAX_PORT = 65_535;
const LOG_LEVELS = ['info', 'warn', 'error', 'silent'] as const;

const environmentSchema = z.object({
  DATABASE_URL: z
    .string('an address such as postgres://user:password@host:5432/lipijodi')
    .regex(/^postgres(ql)?:\/\//),
  PORT: z
    .string(`a whole number from 0 to ${MAX_PORT}`)
    .refine((port) => /^\d+$/.test(port) && Number(port) <= MAX_PORT)
    .transform(Number),
  BIND_ADDRESS: z.union([z.ipv4(), z.ipv6()], 'an IP address of this machine').optional(),
  LOG_LEVEL: z.enum(LOG_LEVELS, `one of ${LOG_LEVELS.join(', ')}`).default('info'),
});

export type Config = z.infer<typeof environmentSchema>;

/** Throws one line that names every bad setting, but not its value, which may hold a password. */
export function readConfig(environment: Record<string, string | undefined>): Config {
  const result = environmentSchema.safeParse(environment);
  if (result.success) return result.data;

  const problems = result.error.issues.map(({ path, message }) => {
    const setting = String(path[0]);
    return `${setting} is ${environment[setting] ? 'wrong' : 'missing'}: set it to ${message}.`;
  });
  throw new Error(problems.join(' '));
}
