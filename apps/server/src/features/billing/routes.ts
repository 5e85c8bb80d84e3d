import { wholeList } from '../../db/paging.ts';
import type { Routes } from '../../http/handler.ts';
import { sendLongText } from '../../http/send-long-text.ts';
import type { Settings } from '../settings/settings.ts';
import { getBalance, listBalances } from './balances.ts';
import { chargeDue } from './charge.ts';
import { closedMonths, closeMonthAndTell, previewNextMonth } from './close-month.ts';
import { printMonth } from './print-month.ts';
import { recordEntries, requireSeen, undoEntry } from './record.ts';
import { statementPage } from './statement-page.ts';
import { getStatement, listStatements } from './statements.ts';

const billingSettings = ({ payment_instructions, coop_details }: Settings) => ({
  payment_instructions,
  coop_details,
});

export const billingRoutes = {
  getBalance: {
    async direct({ services, profile, language, read }) {
      await chargeDue(services, profile.id);
      return read((context) => getBalance(context, profile.id, language));
    },
  },
  getStatement: async (context, { params: { id }, profile, language }) =>
    (await getStatement(context, { id, person_id: profile.id }, language)).statement,
  printStatement: async (context, { params: { id }, profile, language }) => ({
    html: statementPage([await getStatement(context, { id, person_id: profile.id }, language)]),
  }),

  listBalances: {
    async direct({ services, read }) {
      await chargeDue(services);
      return wholeList(await read(listBalances));
    },
  },
  getPersonBalance: {
    async direct({ services, params, read }) {
      await chargeDue(services, params.id);
      return read((context) => getBalance(context, params.id, 'en'));
    },
  },
  async recordEntry(context, { body }) {
    if (body.seen_balance_cents !== undefined) {
      const { balance_cents } = await getBalance(context, body.person_id, 'en');
      requireSeen(balance_cents, body.seen_balance_cents);
    }
    const [id = ''] = await recordEntries(context, [body]);
    return { id };
  },
  async recordPayments(context, { body: { payments, ...details } }) {
    const balances = new Map((await listBalances(context)).map((each) => [each.id, each]));
    for (const { person_id, seen_balance_cents } of payments)
      requireSeen(balances.get(person_id)?.balance_cents ?? 0, seen_balance_cents);
    await recordEntries(
      context,
      payments.map((payment) => ({ ...payment, ...details, kind: 'payment' })),
    );
    return { payments: payments.length };
  },
  async undoEntry(context, { params }) {
    await undoEntry(context, params.id);
    return params;
  },

  listMonths: async (context) =>
    wholeList(await closedMonths(context).orderBy('month', 'desc').execute()),
  previewMonth: {
    async direct({ services, read }) {
      await chargeDue(services);
      return { next: await read(previewNextMonth) };
    },
  },
  closeMonth: {
    async direct({ services, body, write }) {
      // Beforehand and in batches, so that the closing itself is short.
      await chargeDue(services);
      return write((context) => closeMonthAndTell(context, body.month));
    },
  },
  listStatements: async (context, { query }) =>
    wholeList(await listStatements(context, query.month)),
  printStatements: {
    direct: ({ read, reply, query }) =>
      read(async (context) => sendLongText(reply, 'html', printMonth(context, query))),
  },
  getPersonStatement: async (context, { params }) =>
    (await getStatement(context, params, 'en')).statement,

  getBillingSettings: async ({ settings }) => billingSettings(settings),
  async updateBillingSettings({ tx, settings }, { body }) {
    const updated = billingSettings({ ...settings, ...body });
    await tx.updateTable('settings').set(updated).execute();
    return updated;
  },
} satisfies Routes;
