import { Refusal } from '@food-basket/api';
import {
  IMPORT_LIMITS,
  type ImportCounts,
  type ImportPreview,
  type ImportProgress,
} from '@food-basket/api/staff';
import type { Context } from '../../context.ts';
import { codeOf } from '../../faults.ts';
import type { Services } from '../../services.ts';
import { runInWorker } from '../../worker/run-in-worker.ts';
import type { Progress } from '../../worker/tasks.ts';
import { makeBaskets, storePeople } from './people/store.ts';
import type { ImportInput, ImportPlan } from './plan-import.ts';
import { storeProducts } from './products/store.ts';
import { changedMeanwhile, inSteps, stockMoved } from './storing.ts';

export type Report = (progress: ImportProgress) => void;
type Write = (work: (context: Context) => Promise<ImportCounts>) => Promise<ImportCounts>;

// The workbook reader can loop for ever on a damaged file.
const WORKER_LIMITS = { seconds: 30, megabytes: 768 };
const REFUSALS_SHOWN = 50;

let lastReading: Promise<unknown> = Promise.resolve();

const progressOf =
  (step: ImportProgress['step'], report: Report): Progress =>
  (done, total) =>
    report({ step, percent: Math.floor((100 * done) / total) });

export function requireSize(bytes: number): void {
  if (bytes > IMPORT_LIMITS.bytes)
    throw new Refusal('too_large', `The file is larger than ${IMPORT_LIMITS.bytes / 2 ** 20} MB`);
}

/** Reads one file at a time, so that several large ones cannot use up a small machine's memory. */
export function prepareImport(
  services: Services,
  input: ImportInput,
  report: Report,
): Promise<ImportPlan> {
  report({ step: 'reading', percent: 0 });
  const onProgress = progressOf('checking', report);
  const reading = lastReading
    .then(() => runInWorker(services, 'planImport', input, onProgress, WORKER_LIMITS))
    .catch((error) => {
      if (!/^ERR_WORKER_(OUT_OF_MEMORY|TIMEOUT)$/.test(codeOf(error))) throw error;
      throw new Refusal(
        'too_large',
        'The file is damaged, or too much to read. Save just the list, as CSV.',
      );
    });
  lastReading = reading.then(
    () => {},
    () => {},
  );
  return reading;
}

/** One message with all that stands in the way. */
export function refusalOf({ problems, rows, counts }: ImportPreview): Refusal {
  const refused = rows.filter((row) => row.outcome === 'refused').slice(0, REFUSALS_SHOWN);
  const lines = [
    'Nothing was imported.',
    ...problems,
    ...refused.map(({ row, details }) => `Row ${row}: ${details.join(' ')}`),
  ];
  if (counts.refused > refused.length)
    lines.push(`${counts.refused - refused.length} more rows are refused.`);
  return new Refusal('invalid', lines.join('\n'));
}

/** `seen` is a preview's moment, as an id, and the digest of its changes. */
async function requireAsSeen({ tx }: Context, { preview, changes }: ImportPlan, seen: string) {
  const [mark = '', digest] = seen.split('.');
  if (digest === preview.seen.split('.')[1]) return;
  const counted = new Set(changes?.kind === 'products' ? changes.counts.map(({ id }) => id) : []);
  const moved = await tx
    .selectFrom('stock_movement')
    .innerJoin('product', 'product.id', 'product_id')
    .select(['product.id', 'name'])
    .distinct()
    .where('stock_movement.id', '>', mark)
    .execute();
  const recount = moved.filter(({ id }) => counted.has(id));
  throw recount.length > 0 ? stockMoved(recount) : changedMeanwhile();
}

/** Stores a plan in one transaction. Every refusal comes from inside it, so that a retry is replayed first. */
export async function applyImport(
  services: Services,
  plan: ImportPlan,
  { write, report, seen }: { write: Write; report: Report; seen?: string | undefined },
): Promise<ImportCounts> {
  const { preview, changes } = plan;
  const counts = await write(async (context) => {
    if (seen) await requireAsSeen(context, plan, seen);
    if (!changes) throw refusalOf(preview);

    const total = Object.values(changes).filter(Array.isArray).flat().length;
    if (total === 0) return preview.counts;
    const steps = inSteps(total, progressOf('storing', report));
    await (changes.kind === 'products'
      ? storeProducts(context, changes, steps)
      : storePeople(context, changes, steps));
    return preview.counts;
  });

  if (changes?.kind === 'people') {
    const steps = inSteps(changes.memberships.length, progressOf('baskets', report));
    await makeBaskets(services, changes, steps);
  }
  return counts;
}
