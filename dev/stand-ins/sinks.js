import { once } from 'node:events';
import { createServer } from 'node:http';
import { text as readText } from 'node:stream/consumers';
import express from 'express';
import { gatewaySender, smtpSender } from '../../server/messaging/senders.js';
import { bearerTokenOf } from '../../server/platform/http/bearer.js';
import { randomToken } from '../../server/platform/secrets.js';

const LOOPBACK = '127.0.0.1';
const MOST_KEPT = 200;

async function startMailSink(keep) {
  const { SMTPServer } = await import('smtp-server');
  const sink = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    async onData(stream, { envelope }, accept) {
      // Our mail is short lines of ASCII, which travel as they were written.
      const [head, ...body] = (await readText(stream)).replaceAll('\r', '').split('\n\n');
      const subject = head.match(/^Subject: (.*)$/m)?.[1] ?? '';
      keep({
        channel: 'mail',
        to: envelope.rcptTo[0].address,
        subject,
        text: body.join('\n\n').trim(),
      });
      accept();
    },
  });
  // The sender reports a broken connection itself.
  sink.on('error', () => {});
  await once(sink.listen(0, LOOPBACK), 'listening');
  const url = `smtp://${LOOPBACK}:${sink.server.address().port}`;
  return { server: sink, send: smtpSender({ url, from: 'Aliquot <hello@aliquot.example>' }) };
}

async function startSmsSink(keep) {
  const token = randomToken();
  const gateway = express().post('/', express.json(), (request, response) => {
    if (bearerTokenOf(request) !== token) return response.sendStatus(401);
    keep({ channel: 'sms', to: request.body.to, subject: 'Text message', text: request.body.text });
    response.sendStatus(202);
  });
  const server = createServer(gateway);
  await once(server.listen(0, LOOPBACK), 'listening');
  return {
    server,
    send: gatewaySender({ url: `http://${LOOPBACK}:${server.address().port}`, token }),
  };
}

/** An SMTP server and an SMS gateway for the production senders. Each starts with its first message. */
export function createSinks() {
  const messages = [];
  const started = new Map();

  function keep(message) {
    const code = message.text.match(/^\d+/)?.[0] ?? null;
    messages.unshift({ ...message, code, at: new Date().toISOString() });
    messages.splice(MOST_KEPT);
  }

  const senderThrough = (start) => async (message) => {
    if (!started.has(start)) started.set(start, start(keep));
    await (await started.get(start)).send(message);
  };

  return {
    /** Newest first. */
    messages,
    mail: senderThrough(startMailSink),
    sms: senderThrough(startSmsSink),
    async stop() {
      for await (const { server } of started.values())
        await new Promise((done) => server.close(done));
    },
  };
}
