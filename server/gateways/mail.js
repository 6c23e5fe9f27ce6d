import nodemailer from 'nodemailer';

const SMTP_TIMEOUT_MS = 20_000;

/** Returns `{send({to, subject, text})}`, which delivers through SMTP. */
export function createMailGateway({smtpUrl, from}) {
  const transport = nodemailer.createTransport({
    url: smtpUrl,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });

  return {
    async send({to, subject, text}) {
      await transport.sendMail({from, to, subject, text});
    },
  };
}
