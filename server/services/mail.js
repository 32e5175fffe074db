/** Sends a mail, and resolves to whether it went. A failure is logged without the mail's text. */
export async function tryToMail({ mailer, log }, mail) {
  try {
    await mailer.send(mail);
    return true;
  } catch (error) {
    log.error(`Mail could not be sent: ${error.message}`);
    return false;
  }
}
