import nodemailer from 'nodemailer';

const LOOPBACK = ['localhost', '127.0.0.1', '[::1]'];

// The app must hear that mail is down before its own call times out.
const TIMEOUTS_MS = {
  dnsTimeout: 4000,
  connectionTimeout: 4000,
  greetingTimeout: 6000,
  socketTimeout: 8000,
};

export function createMailer({ smtpUrl, mailFrom }) {
  const url = new URL(smtpUrl);
  url.search = new URLSearchParams({
    ...TIMEOUTS_MS,
    requireTLS: !LOOPBACK.includes(url.hostname),
    ...Object.fromEntries(url.searchParams),
  });
  const transport = nodemailer.createTransport(url.href, { from: mailFrom });
  return {
    send: ({ to, subject, text }) =>
      transport.sendMail({ to: { address: to }, subject, text }),
  };
}
