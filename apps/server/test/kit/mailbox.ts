import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';

/** A real SMTP server on loopback. Set `refuse` to a function of the recipient that gives a reply code. */
export async function startMailbox(options = {}) {
  let server = null;
  let port = 0;
  const mailbox = {
    url: '',
    /** Parsed, each with the envelope's `recipients`. */
    received: [],
    refuse: (_address) => undefined,
    to: (person) => mailbox.received.filter((mail) => mail.recipients.includes(person.email)),
    async start() {
      server = new SMTPServer({
        authOptional: true,
        disabledCommands: ['STARTTLS'],
        disableReverseLookup: true,
        closeTimeout: 1,
        onRcptTo({ address }, _session, done) {
          const responseCode = mailbox.refuse(address);
          done(
            responseCode && Object.assign(new Error(`No mail for ${address}`), { responseCode }),
          );
        },
        async onData(stream, { envelope }, done) {
          const mail = await PostalMime.parse(Buffer.concat(await stream.toArray()));
          mailbox.received.push({ ...mail, recipients: envelope.rcptTo.map((to) => to.address) });
          done();
        },
        ...options,
      });
      await new Promise((resolve) => server.listen(port, '127.0.0.1', resolve));
      port = server.server.address().port;
      mailbox.url = `smtp://127.0.0.1:${port}`;
    },
    async stop() {
      if (server) await new Promise((resolve) => server.close(resolve));
      server = null;
    },
  };
  await mailbox.start();
  return mailbox;
}

export const linkIn = (mail) => /\S+set-password#\S+/.exec(mail.text)?.[0];
export const secretOf = (url) => new URL(url).hash.slice(1);
