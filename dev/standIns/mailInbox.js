import { once } from 'node:events';

import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

/** A local SMTP server that keeps what it is sent. It turns mail away while `isDown`. */
export async function startMailInbox() {
  const inbox = { mails: [], isDown: false, delay: 0 };

  async function receive(stream, session) {
    const { subject, text, html, attachments: files } = await simpleParser(stream);
    const attachments = files.map(({ filename, content }) => ({ filename, text: String(content) }));
    await new Promise((resolve) => setTimeout(resolve, inbox.delay));
    if (inbox.isDown) throw new Error('The inbox is down');
    inbox.mails.push({ to: session.envelope.rcptTo[0].address, subject, text, html, attachments });
  }

  const smtp = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData: (stream, session, done) => receive(stream, session).then(() => done(), done),
  });
  // A sender that dies in mid-sentence is no fault of the inbox.
  smtp.on('error', () => {});
  await once(smtp.listen(0, '127.0.0.1'), 'listening');

  const mailsTo = (address) => inbox.mails.filter((mail) => mail.to === address);
  return Object.assign(inbox, {
    url: `smtp://127.0.0.1:${smtp.server.address().port}`,
    mailsTo,
    codeFor: (address) =>
      mailsTo(address)
        .map((mail) => /^\d{6}$/m.exec(mail.text)?.[0])
        .findLast(Boolean),
    close: () => new Promise((resolve) => smtp.close(resolve)),
  });
}
