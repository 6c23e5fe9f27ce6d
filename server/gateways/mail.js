import nodemailer from 'nodemailer';

const SMTP_TIMEOUT_MS = 20_000;

/** Returns `{send({to, subject, text})}`, which delivers through SMTP. */
export function createMailGateway({smtpUrl, from}) {
  // nodemailer reads transport options from the URL's query; the operator's own win.
  const url = new URL(smtpUrl);
  for (const option of [
    'connectionTimeout',
    'greetingTimeout',
    'socketTimeout',
  ]) {
    if (!url.searchParams.has(option)) {
      url.searchParams.set(option, SMTP_TIMEOUT_MS);
    }
  }
  const transport = nodemailer.createTransport(url.href);

  return {
    async send({to, subject, text}) {
      await transport.sendMail({from, to, subject, text});
    },
  };
}
