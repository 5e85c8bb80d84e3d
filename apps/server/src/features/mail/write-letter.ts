import type { MailKind } from '@food-basket/api/staff';
import { statementSums } from '@food-basket/rules';
import type { Context } from '../../context.ts';
import { createTranslator } from '../../texts/translator.ts';
import type { Account } from '../accounts/accounts.ts';
import { createLinks, LINK_HOURS } from '../accounts/password-links.ts';
import { statementPage } from '../billing/statement-page.ts';
import { getStatement } from '../billing/statements.ts';
import { STATEMENT_WORDS } from '../billing/texts.ts';
import { getPickupPoint } from '../calendar/pickup-points.ts';
import { wordNotice } from '../notices/word-notice.ts';
import { getOrder } from '../orders/read-orders.ts';
import type { Letter, SignedLetter } from './letter.ts';
import { MAIL_TEXTS } from './texts.ts';

const translatorFor = createTranslator(MAIL_TEXTS);

interface Desk {
  context: Context;
  reader: Account;
  subjectId: string;
  /** It knows the co-op's name and currency, and the reader's name and e-mail. */
  t: (key: string, values?: Record<string, unknown> & { currency?: string }) => string;
}

const appLink = ({ t, context }: Desk) => ({
  label: t('openApp'),
  url: `${context.publicUrl}/app/`,
});

/** Each gives nothing when there is no longer anything to say. */
const WRITERS: Record<MailKind, (desk: Desk) => Promise<Letter | undefined>> = {
  // The link is made as the e-mail leaves, so its secret is never in the database.
  async password_link({ context, reader, t }) {
    const [link] = await createLinks(context, [reader], 'mail');
    const kind = reader.password_hash ? 'reset' : 'invitation';
    return {
      subject: t(`${kind}.subject`),
      body: t(`${kind}.body`),
      link: link && { label: t(`${kind}.action`), url: link.url },
      note: t(`${kind}.note`, { days: LINK_HOURS.invitation / 24 }),
    };
  },

  password_changed: async ({ t }) => ({
    subject: t('passwordChanged.subject'),
    body: t('passwordChanged.body'),
  }),

  async order(desk) {
    const { context, subjectId, t } = desk;
    const order = await getOrder(context, subjectId);
    if (order.voided_at || !order.pickup_point_id) return undefined;
    const { name, address, opening_hours } = await getPickupPoint(context, order.pickup_point_id);
    const pickup = {
      date: order.pickup_date,
      place: [name, address, opening_hours].filter(Boolean).join(', '),
    };
    const amount = (cents: number) => t('amount', { cents });
    const lines = order.lines.map((line) => ({
      label: `${line.qty} × ${[line.name, line.unit].filter(Boolean).join(', ')}`,
      detail: line.note,
      amount: amount(line.supplied_qty * line.unit_price_cents),
    }));
    return {
      subject: t('order.subject', pickup),
      body: t('order.body', pickup),
      rows: [
        ...lines,
        { label: t('order.total'), amount: amount(order.total_cents), isTotal: true },
      ],
      link: appLink(desk),
    };
  },

  async statement(desk) {
    const { context, reader, subjectId, t } = desk;
    const worded = await getStatement(context, { id: subjectId }, reader.language);
    const { month, currency, payment_instructions } = worded.statement;
    const { steps, total, isToPay } = statementSums(worded.statement);
    const words = STATEMENT_WORDS[reader.language];
    const row = ({ word, cents }: { word: keyof typeof words; cents: number }) => ({
      label: words[word],
      amount: t('amount', { cents, currency }),
    });
    return {
      subject: t('statement.subject', { month }),
      body: t('statement.body', { month }),
      rows: [...steps.map(row), { ...row(total), isTotal: true }],
      closing:
        isToPay && payment_instructions ? `${words.howToPay}\n${payment_instructions}` : undefined,
      link: appLink(desk),
      attachment: {
        filename: `${words.statement} ${month}.html`,
        content: statementPage([worded]),
      },
    };
  },

  async notice(desk) {
    const { context, reader, subjectId, t } = desk;
    const notice = await context.tx
      .selectFrom('notice')
      .selectAll()
      .where('id', '=', subjectId)
      .executeTakeFirst();
    if (!notice || !reader.mail_notices) return undefined;
    const { title, body } = wordNotice(notice, reader.language, context.settings.currency);
    return { subject: title, body, link: appLink(desk), note: t('notice.note') };
  },

  test: async ({ t }) => ({ subject: t('test.subject'), body: t('test.body') }),
};

/** Words an e-mail of the outbox in its reader's language. */
export async function writeLetter(
  context: Context,
  reader: Account,
  mail: { kind: MailKind; subject_id: string | null },
): Promise<SignedLetter | undefined> {
  const { name: coop, currency } = context.settings;
  const { language, email, display_name: name } = reader;
  const translate = translatorFor(language);
  const t: Desk['t'] = (key, values) =>
    translate(key, {
      replace: { coop, name, email, ...values },
      currency: values?.currency ?? currency,
    });
  const letter = await WRITERS[mail.kind]({ context, reader, subjectId: mail.subject_id ?? '', t });
  return (
    letter && { ...letter, coop, language, greeting: t('greeting'), signature: t('signature') }
  );
}
