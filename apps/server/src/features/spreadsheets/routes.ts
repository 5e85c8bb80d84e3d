import type { ImportProgress } from '@food-basket/api/staff';
import type { Routes } from '../../http/handler.ts';
import { digest } from '../accounts/secrets.ts';
import { exportPeople } from './people/export.ts';
import type { ImportPlan } from './plan-import.ts';
import { exportProducts } from './products/export.ts';
import { applyImport, prepareImport, type Report } from './run-import.ts';

/** By account. Each process knows only its own imports, so the dashboard must do without an answer too. */
const underWay = new Map<string, ImportProgress>();

function reporting<T>(accountId: string, work: (report: Report) => Promise<T>): Promise<T> {
  return work((progress) => underWay.set(accountId, progress)).finally(() =>
    underWay.delete(accountId),
  );
}

const readings = new Map<string, Promise<ImportPlan>>();

/** A retry that comes while its file is being read joins that reading, instead of queueing another. */
function readingOnce(request: string, read: () => Promise<ImportPlan>): Promise<ImportPlan> {
  const reading = readings.get(request) ?? read().finally(() => readings.delete(request));
  readings.set(request, reading);
  return reading;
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
    direct: ({ services, caller, request, body, query: { seen, ...options }, write }) =>
      reporting(caller.user.id, async (report) => {
        const plan = await readingOnce(`${caller.user.id} ${request.url} ${digest(body)}`, () =>
          prepareImport(services, { file: body, options }, report),
        );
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
