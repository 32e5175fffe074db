import assert from 'node:assert/strict';
import { EventEmitter, once } from 'node:events';
import { after, test } from 'node:test';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { createSmtpMailer } from '../../server/config/smtpMailer.js';
import { connectTo, newEmail, newShop, newUser } from '../support/shop.js';
import { useServer } from '../support/useServer.js';

const postbox = new EventEmitter();
let refusesMail = false;
const smtp = new SMTPServer({
  authOptional: true,
  disabledCommands: ['STARTTLS'],
  disableReverseLookup: true,
  onRcptTo: (_address, _session, done) => done(refusesMail ? new Error('Mailbox full') : null),
  async onData(stream, { envelope }, done) {
    postbox.emit(
      'mail',
      await simpleParser(stream),
      envelope.rcptTo.map(({ address }) => address),
    );
    done();
  },
});
await once(smtp.listen(0, '127.0.0.1'), 'listening');
after(() => smtp.close());

const smtpUrl = `smtp://127.0.0.1:${smtp.server.address().port}`;
const server = await useServer({
  mailer: createSmtpMailer({ smtpUrl, mailFrom: 'Corktally <till@corktally.test>' }),
});

test('a reset code arrives by SMTP and works', async () => {
  const { email, id } = await newUser(server);
  const visitor = connectTo(server)();
  const [[mail]] = await Promise.all([once(postbox, 'mail'), visitor.requestReset(email)]);
  assert.equal(mail.from.value[0].address, 'till@corktally.test');
  const [code] = /\d{8}/.exec(mail.text);
  assert.equal(
    (await visitor.confirmReset({ email, code, password: 'a new password' })).user.id,
    id,
  );
});

test('an invite that cannot be mailed is kept and can be sent again, with names as plain text', async () => {
  const shop = await newShop(server, { name: 'Café\r\nBcc: spy@corktally.test' });
  const invite = { email: newEmail(), role: 'manager', shopIds: [shop.id] };
  refusesMail = true;
  const first = await shop.owner.api.invite(invite);
  refusesMail = false;
  const [[mail, recipients], second] = await Promise.all([
    once(postbox, 'mail'),
    shop.owner.api.invite(invite),
  ]);

  assert.deepEqual([first.mailed, second.mailed], [false, true]);
  assert.deepEqual(second.memberships, first.memberships);
  assert.deepEqual(recipients, [invite.email]);
  assert.match(mail.text, /invited you to Café Bcc: spy@corktally.test as a manager/);
});
