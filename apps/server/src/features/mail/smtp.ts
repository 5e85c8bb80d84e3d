import { createTransport, type NodemailerError } from 'nodemailer';
import type { Config } from '../../config.ts';
import { type SignedLetter, toHtml, toText } from './letter.ts';

const LOOPBACK = /^(localhost|127\.[\d.]+|\[::1\])$/;
const TIMEOUT_MS = 15_000;

export interface Failure {
  error: string;
  /** `server` holds for every e-mail; `refused` is a final no to this one, and `later` is not. */
  reach: 'server' | 'later' | 'refused';
}

export function openSmtp(smtpUrl: string, { mailFrom, publicUrl = '' }: Config) {
  const { hostname, username } = new URL(smtpUrl);
  const user = decodeURIComponent(username);
  const domain = URL.parse(publicUrl)?.hostname ?? hostname;
  const from = mailFrom ?? (user.includes('@') ? user : `no-reply@${domain}`);
  const isLocal = LOOPBACK.test(hostname);
  const transport = createTransport({
    url: smtpUrl,
    pool: true,
    maxConnections: 1,
    // The outbox does the retrying.
    maxRequeues: 0,
    // A password never crosses a network in the clear; a relay on this machine needs no certificate.
    requireTLS: user !== '' && !isLocal,
    ignoreTLS: isLocal,
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: 2 * TIMEOUT_MS,
  });

  return {
    async send(id: string, address: string, letter: SignedLetter): Promise<Failure | undefined> {
      try {
        await transport.sendMail({
          // The same on every attempt, so that a mail program can drop a second copy.
          messageId: `<${id}@${domain}>`,
          from: { name: letter.coop, address: from },
          to: { name: '', address },
          subject: letter.subject,
          text: toText(letter),
          html: toHtml(letter),
          attachments: letter.attachment
            ? [{ ...letter.attachment, contentType: 'text/html; charset=utf-8' }]
            : [],
          headers: { 'Auto-Submitted': 'auto-generated', 'Content-Language': letter.language },
        });
        return undefined;
      } catch (error) {
        return toFailure(error as NodemailerError);
      }
    },
    close: () => transport.close(),
  };
}

function toFailure({ message, code, command, responseCode = 0 }: NodemailerError): Failure {
  // A spam filter may quote the link that it disliked.
  const error = message.replace(/#\S+/g, '#…').replaceAll('\0', '').slice(0, 300).toWellFormed();
  const isAboutThisMail = (code === 'EENVELOPE' || code === 'EMESSAGE') && command !== 'MAIL FROM';
  if (!isAboutThisMail) return { error, reach: 'server' };
  return { error, reach: responseCode >= 400 && responseCode < 500 ? 'later' : 'refused' };
}
