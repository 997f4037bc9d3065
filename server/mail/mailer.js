import nodemailer from 'nodemailer';

const SMTP_TIMEOUT_MS = 15_000;

/** Sends plain-text mail through the operator's SMTP server. Null when none is set. */
export function createMailer({ smtpUrl, mailFrom }) {
  if (!smtpUrl) return null;
  const url = new URL(smtpUrl);
  for (const option of ['connectionTimeout', 'greetingTimeout', 'socketTimeout']) {
    if (!url.searchParams.has(option)) url.searchParams.set(option, SMTP_TIMEOUT_MS);
  }
  const transport = nodemailer.createTransport(url.href, { from: mailFrom });
  return {
    send: ({ to, ...message }) => transport.sendMail({ ...message, to: { name: '', address: to } }),
  };
}
