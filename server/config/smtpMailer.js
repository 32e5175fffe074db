import nodemailer from 'nodemailer';

const TIMEOUT_MS = 15_000;

/** The mail interface: `send({ to, subject, text })` rejects if the mail was not accepted. */
export function createSmtpMailer({ smtpUrl, mailFrom }) {
  const transport = nodemailer.createTransport(
    {
      url: smtpUrl,
      connectionTimeout: TIMEOUT_MS,
      greetingTimeout: TIMEOUT_MS,
      socketTimeout: TIMEOUT_MS,
    },
    { from: mailFrom },
  );
  return { send: (mail) => transport.sendMail(mail) };
}
