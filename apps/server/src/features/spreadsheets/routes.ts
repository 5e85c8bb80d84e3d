import type { ImportProgress } from '@food-basket/api/staff';
import type { Routes } from '../../http/handler.ts';
import { exportPeople } from './people/export.ts';
import { exportProducts } from './products/export.ts';
import { applyImport, prepareImport, type Report } from './run-import.ts';

/** By account. Each process knows only its own imports, so the dashboard must do without an answer too. */
const underWay = new Map<string, ImportProgress>();

function reporting<T>(accountId: string, work: (report: Report) => Promise<T>): Promise<T> {
  return work((progress) => underWay.set(accountId, progress)).finally(() =>
    underWay.delete(accountId),
  );
}

export const spreadsheetRoutes = {
  previewImport: {
    direct: ({ services, caller, body, query }) =>
      reporting(
        caller.user.id,
        async (report) =>
          (await prepareImport(services, { file: body, options: query }, report)).preview,
      ),
  },
  applyImport: {
    direct: ({ services, caller, body, query: { seen, ...options }, write }) =>
      reporting(caller.user.id, async (report) => {
        const plan = await prepareImport(services, { file: body, options }, report);
        return applyImport(services, plan, { write, report, seen });
      }),
  },
  getImportProgress: async (_context, { caller }) => ({
    progress: underWay.get(caller.user.id) ?? null,
  }),
  getExport: (context, { query }) =>
    query.kind === 'products'
      ? exportProducts(context)
      : exportPeople(context, { withStaff: true }),
} satisfies Routes;
