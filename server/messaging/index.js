import { createCipher } from '../files/cipher.js';
import { toInstant } from '../platform/clock.js';
import { newId } from '../platform/ids.js';
import { againstRule } from '../platform/refusal.js';
import { readTogether } from '../platform/settings.js';
import { gatewaySender, smtpSender } from './senders.js';

export { settings } from './settings.js';

// With the jobs' backoff this is about ten minutes, after which a code is of no use.
const MOST_ATTEMPTS = 15;

const UNAVAILABLE = {
  mail: 'Codes by e-mail are not available yet',
  sms: 'Codes by text message are not available yet',
};

function sendersOf({ settings, adapters }) {
  const smtp = readTogether(settings, { url: 'SMTP_URL', from: 'MAIL_FROM' });
  const gateway = readTogether(settings, { url: 'SMS_GATEWAY_URL', token: 'SMS_GATEWAY_TOKEN' });
  return {
    mail: smtp ? smtpSender(smtp) : adapters.mail,
    sms: gateway ? gatewaySender(gateway) : adapters.sms,
  };
}

/** Sends `mail` and `sms` as jobs, so that no request waits for one or reveals that it was sent. */
export function create(context) {
  const { jobs, clock, settings, log } = context;
  const senders = sendersOf(context);
  const cipher = createCipher(settings.SECRET_KEY, 'messages');

  for (const [channel, send] of Object.entries(senders)) {
    const deliver = ({ sealed }, { attempt }) =>
      send && attempt <= MOST_ATTEMPTS
        ? send(JSON.parse(cipher.openText(sealed)))
        : log.error({ channel }, 'A message could not be delivered and was dropped');
    jobs.define(`${channel}.send`, deliver, { lane: channel, concurrency: 4 });
  }

  const service = {
    has: (channel) => Boolean(senders[channel]),

    refuseWithout(channel) {
      if (!senders[channel])
        throw againstRule({ code: 'unavailable', message: UNAVAILABLE[channel] });
    },

    /** Sends `{to, subject, text}` after the commit. Until then it is stored encrypted. */
    async send(channel, message, transaction) {
      if (!senders[channel]) return;
      const payload = { sealed: cipher.sealText(JSON.stringify(message)) };
      const job = { kind: `${channel}.send`, key: newId(), runAt: toInstant(clock.now()), payload };
      await jobs.schedule([job], transaction);
    },
  };
  return { service, capabilities: { mail: service.has('mail'), sms: service.has('sms') } };
}
