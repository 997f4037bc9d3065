import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

/**
 * A real SMTP server on loopback that keeps each message as `{ to, subject, text }`.
 * It turns every connection away while `down` is set.
 */
export async function startSmtpServer(t) {
  const mailbox = { messages: [], down: false };
  const smtp = new SMTPServer({
    disabledCommands: ['STARTTLS', 'AUTH'],
    disableReverseLookup: true,
    closeTimeout: 10,
    onConnect: (_session, done) => done(mailbox.down ? new Error('Try again later') : null),
    onData(stream, { envelope }, done) {
      simpleParser(stream).then(({ subject, text }) => {
        mailbox.messages.push({ to: envelope.rcptTo.map(({ address }) => address), subject, text });
        done();
      }, done);
    },
  });
  smtp.on('error', () => {});
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  t.after(() => new Promise((resolve) => smtp.close(resolve)));
  return Object.assign(mailbox, { url: `smtp://127.0.0.1:${smtp.server.address().port}` });
}
