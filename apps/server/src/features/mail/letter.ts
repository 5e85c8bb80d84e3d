import escapeHtml from 'escape-html';

/** What an e-mail says, all of it plain text. */
export interface Letter {
  subject: string;
  body: string;
  rows?: { label: string; detail?: string | null; amount: string; isTotal?: boolean }[];
  /** A paragraph under the rows. */
  closing?: string | undefined;
  link?: { label: string; url: string };
  /** A web page, which opens and prints in any browser. */
  attachment?: { filename: string; content: string };
  /** Small print. */
  note?: string;
}

export interface SignedLetter extends Letter {
  coop: string;
  language: string;
  greeting: string;
  signature: string;
}

export function toText({
  greeting,
  body,
  rows,
  closing,
  link,
  note,
  signature,
}: SignedLetter): string {
  const table = rows
    ?.map(({ label, detail, amount }) => `${label}${detail ? ` (${detail})` : ''}: ${amount}`)
    .join('\n');
  return [
    greeting,
    body,
    table,
    closing,
    link && `${link.label}\n${link.url}`,
    note,
    `-- \n${signature}`,
  ]
    .filter(Boolean)
    .join('\n\n');
}

const safe = (text: string) => escapeHtml(text).replace(/\r?\n/g, '<br>');
const SMALL = 'color:#5C6355;font-size:14px';

/** Mail programs drop style sheets and fetch no pictures, so it is all inline. */
export function toHtml({
  coop,
  language,
  subject,
  greeting,
  body,
  rows,
  closing,
  link,
  note,
  signature,
}: SignedLetter): string {
  const lines = rows?.map(({ label, detail, amount, isTotal }) => {
    const cell = `padding:8px 0;border-top:1px solid #E2DAC8;vertical-align:top;font-weight:${isTotal ? 700 : 400}`;
    const small = detail ? `<div style="${SMALL}">${safe(detail)}</div>` : '';
    return `<tr><td style="${cell}">${safe(label)}${small}</td><td style="${cell};text-align:right;white-space:nowrap">${safe(amount)}</td></tr>`;
  });
  const button =
    'display:inline-block;padding:14px 22px;border-radius:14px;background:#23603A;color:#FFFFFF;font-weight:600;text-decoration:none';
  return `<!doctype html>
<html lang="${language}"><head><meta charset="utf-8"><meta name="viewport" content="width=device-width"><title>${safe(subject)}</title></head>
<body style="margin:0;padding:24px 12px;background:#FAF6EE;color:#22291F;font:17px/1.5 system-ui,sans-serif">
<div style="max-width:520px;margin:0 auto;padding:24px;border:1px solid #E2DAC8;border-radius:20px;background:#FFFFFF">
<div style="color:#23603A;font:600 22px Georgia,serif">${safe(coop)}</div>
<p>${safe(greeting)}</p>
<p>${safe(body)}</p>
${lines ? `<table style="width:100%;border-collapse:collapse">${lines.join('')}</table>` : ''}
${closing ? `<p>${safe(closing)}</p>` : ''}
${link ? `<p style="margin:24px 0"><a href="${safe(link.url)}" style="${button}">${safe(link.label)}</a></p>` : ''}
<p style="${SMALL};margin-bottom:0">${safe([note, signature].filter(Boolean).join('\n'))}</p>
</div></body></html>`;
}
