import { EventEmitter, once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { LOOPBACK_ADDRESS } from './network.mjs';

const MESSAGE_TIMEOUT_MS = 30_000;

/**
 * Starts an SMTP server on a free loopback port that delivers nothing. Each mail is decoded to
 * `{to, subject, text}`, passed to `onMessage` and stored for `waitForMessage`.
 */
export async function startSmtpSink({ onMessage } = {}) {
  const messages = [];
  const emitter = new EventEmitter();
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    // The server pools its connections, so `stop` does not wait for them to close.
    closeTimeout: 1,
    onData(stream, _session, callback) {
      simpleParser(stream).then((mail) => {
        const message = { to: mail.to?.value[0].address, subject: mail.subject, text: mail.text };
        messages.push(message);
        emitter.emit('message');
        onMessage?.(message);
        callback();
      }, callback);
    },
  });
  smtpServer.on('error', (error) => console.error(`SMTP sink: ${error.message}`));
  const listener = smtpServer.listen(0, LOOPBACK_ADDRESS);
  await once(listener, 'listening');

  /** Resolves with the newest message that satisfies `predicate`, waiting for one if necessary. */
  async function waitForMessage(predicate) {
    const signal = AbortSignal.timeout(MESSAGE_TIMEOUT_MS);
    while (!messages.some(predicate)) {
      await once(emitter, 'message', { signal });
    }
    return messages.findLast(predicate);
  }

  return {
    url: `smtp://${LOOPBACK_ADDRESS}:${listener.address().port}`,
    waitForMessage,
    stop: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}

export function printMessage({ to, subject, text }) {
  console.log(`\nMail to ${to}: ${subject}\n${text}`);
}
