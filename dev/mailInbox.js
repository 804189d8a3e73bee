import { EventEmitter, once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

/**
 * A real SMTP server on loopback that keeps what it is sent. Each message is
 * `{ to, recipients, from, subject, text, headers, receivedAt }`, oldest first.
 */
export async function startMailInbox({ port = 0 } = {}) {
  const messages = [];
  const arrivals = new EventEmitter().setMaxListeners(0);

  async function keep(stream, envelope) {
    const mail = await simpleParser(stream);
    const recipients = envelope.rcptTo.map(({ address }) => address);
    messages.push({
      to: recipients.join(', '),
      recipients,
      from: mail.from?.text ?? '',
      subject: mail.subject ?? '',
      text: mail.text ?? '',
      headers: mail.headers,
      receivedAt: new Date(),
    });
    arrivals.emit('message');
  }

  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onData: (stream, { envelope }, done) =>
      keep(stream, envelope).then(() => done(), done),
  });
  // A sender that hangs up halfway is no reason to stop.
  smtp.on('error', () => {});
  await once(smtp.listen(port, '127.0.0.1'), 'listening');

  /** The newest message that `predicate(message, index)` takes, once there is one. */
  async function waitFor(predicate, { timeoutMs = 20_000 } = {}) {
    const signal = AbortSignal.timeout(timeoutMs);
    while (!messages.some(predicate)) {
      await once(arrivals, 'message', { signal }).catch(() => {
        throw new Error(`No such mail arrived within ${timeoutMs} ms.`);
      });
    }
    return messages.findLast(predicate);
  }

  return {
    smtpUrl: `smtp://127.0.0.1:${smtp.server.address().port}`,
    messages,
    waitFor,
    close: () => new Promise(closed => smtp.close(closed)),
  };
}
