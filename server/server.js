import 'dotenv/config';
import { parseServerSettings } from './config/settings.js';
import { createSmtpMailer } from './config/smtpMailer.js';
import { serve } from './serve.js';

try {
  const settings = parseServerSettings(process.env);
  const mailer = createSmtpMailer(settings);
  const { port, stop } = await serve({ settings, mailer, now: () => new Date(), log: console });
  for (const signal of ['SIGTERM', 'SIGINT']) process.on(signal, stop);
  console.info(`Corktally is listening on port ${port}`);
} catch (error) {
  console.error(`Corktally could not start.\n${error.message || error.code}`);
  process.exit(1);
}
