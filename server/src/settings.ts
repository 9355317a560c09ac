import { z } from 'zod';

const requiredSchema = z.string('is not set');

function createIntegerSchema(min: number, max: number) {
  const message = `must be an integer from ${min} to ${max}`;
  return z.coerce.number(message).int(message).min(min, message).max(max, message);
}

const proxyAddressSchema = z.union([
  z.enum(['loopback', 'linklocal', 'uniquelocal']),
  z.ipv4(),
  z.ipv6(),
  z.cidrv4(),
  z.cidrv6(),
]);

const isHopCount = (value: string) => /^\d+$/.test(value);
const isAddressList = (value: string) =>
  value.split(',').every((address) => proxyAddressSchema.safeParse(address.trim()).success);

const settingsSchema = z.object({
  DATABASE_URL: requiredSchema.regex(/^postgres(ql)?:\/\//, 'must start with postgres://'),
  MEDIA_DIR: requiredSchema,
  SMTP_URL: requiredSchema.regex(/^smtps?:\/\/./, 'must start with smtp:// or smtps://'),
  MAIL_FROM: requiredSchema.includes('@', 'must contain an e-mail address'),
  HOST: z.string().default('127.0.0.1'),
  PORT: createIntegerSchema(0, 65_535).default(4000),
  DATABASE_POOL_SIZE: createIntegerSchema(1, 1000).default(10),
  // Express also accepts `true`, which would let any client choose its own address.
  TRUST_PROXY: z
    .string()
    .refine(
      (value) => isHopCount(value) || isAddressList(value),
      'must be a hop count, or a comma-separated list of addresses and subnets',
    )
    .transform((value) => (isHopCount(value) ? Number(value) : value))
    .optional(),
});

/** Throws an error that names each missing or invalid variable, without quoting its value. */
export function readSettings(environment: Record<string, string | undefined>) {
  const nonEmptyEntries = Object.entries(environment).filter(([, value]) => value?.trim());
  const result = settingsSchema.safeParse(Object.fromEntries(nonEmptyEntries));
  if (result.success) return result.data;
  const problems = result.error.issues.map(({ path, message }) => `${path.join('.')} ${message}`);
  throw new Error(problems.join('; '));
}
