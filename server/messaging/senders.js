const TIMEOUT_MS = 15_000;

/** Gives a function that mails `{to, subject, text}` through an SMTP server. */
export const smtpSender =
  ({ url, from }) =>
  async ({ to, subject, text }) => {
    const { createTransport } = await import('nodemailer');
    const transport = createTransport({
      url,
      connectionTimeout: TIMEOUT_MS,
      greetingTimeout: TIMEOUT_MS,
      socketTimeout: TIMEOUT_MS,
    });
    // As an object the address is one recipient, whatever marks it holds.
    await transport.sendMail({ from, to: { name: '', address: to }, subject, text });
  };

/** Gives a function that posts `{to, text}` to the operator's SMS gateway. */
export const gatewaySender =
  ({ url, token }) =>
  async ({ to, text }) => {
    const response = await fetch(url, {
      method: 'POST',
      headers: { Authorization: `Bearer ${token}`, 'Content-Type': 'application/json' },
      body: JSON.stringify({ to, text }),
      redirect: 'error',
      signal: AbortSignal.timeout(TIMEOUT_MS),
    });
    await response.body?.cancel();
    if (!response.ok) throw new Error(`The SMS gateway answered ${response.status}`);
  };
