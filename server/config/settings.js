import { resolve } from 'node:path';
import { z } from 'zod';
import { checkInput } from '@corktally/rules/fields';

const wanted = (example) => ({
  error: ({ input }) => `is ${input ? 'not valid' : 'missing'}. Example: ${example}`,
});
const commaList = z.string().transform((text) => text.split(/[\s,]+/).filter(Boolean));
const origin = z
  .url({ protocol: /^https?$/, ...wanted('https://till.example.com') })
  .transform((url) => new URL(url).origin);

const environment = z.object({
  DATABASE_URL: z
    .string(wanted('postgres://user:password@localhost/corktally'))
    .regex(/^postgres(ql)?:/),
  PORT: z
    .string(wanted('3001'))
    .refine((text) => /^\d+$/.test(text) && Number(text) < 65_536, wanted('3001'))
    .transform(Number),
  PUBLIC_URL: origin,
  SMTP_URL: z.url({ protocol: /^smtps?$/, ...wanted('smtps://user:password@mail.example.com') }),
  MAIL_FROM: z.string(wanted('Corktally <till@example.com>')).includes('@'),
  BACKUP_DIR: z.string(wanted('/var/lib/corktally/backups')).min(1),
  LISTEN_HOST: z.string().optional(),
  CORS_ORIGINS: commaList.pipe(z.array(origin)).default([]),
  TRUST_PROXY: commaList.optional(),
});

/** Reads the server's settings, or throws an error that names each one that is wrong. */
export function parseServerSettings(env) {
  const { value, errors } = checkInput(environment, { ...env });
  if (errors) throw new Error(errors.map(({ field, message }) => `${field} ${message}`).join('\n'));

  // The server speaks plain HTTP, so an https address means that a proxy stands in front.
  const proxied = value.PUBLIC_URL.startsWith('https:');
  return {
    databaseUrl: value.DATABASE_URL,
    port: value.PORT,
    host: value.LISTEN_HOST,
    publicUrl: value.PUBLIC_URL,
    smtpUrl: value.SMTP_URL,
    mailFrom: value.MAIL_FROM,
    backupDir: resolve(value.BACKUP_DIR),
    corsOrigins: [value.PUBLIC_URL, ...value.CORS_ORIGINS],
    trustedProxies: value.TRUST_PROXY ?? (proxied ? ['loopback'] : []),
  };
}
