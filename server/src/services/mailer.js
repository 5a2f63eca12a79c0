import nodemailer from 'nodemailer';

// Inside the 15 s that the app waits for a sign-in code to be sent.
const TIMEOUT_MS = 10_000;

export function createMailer({ smtpUrl, from }) {
  const transport = nodemailer.createTransport({
    url: smtpUrl,
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  });

  return {
    async send({ to, subject, text, html, attachments }) {
      try {
        await transport.sendMail({ from, to, subject, text, html, attachments });
      } catch ({ code, responseCode }) {
        // The mail server's own words often quote the address, which must stay out of the log.
        throw new Error(`Mail not sent: ${code} ${responseCode ?? ''}`);
      }
    },
  };
}
