import { createReadStream } from 'node:fs';
import {
  fieldsOf,
  IMPORT_KINDS,
  type ImportKind,
  type ImportOptions,
  type ImportPreview,
} from '@food-basket/api/staff';
import { Argument, Command } from 'commander';
import { write } from '../context.ts';
import { codeOf, reasonOf } from '../faults.ts';
import {
  applyImport,
  prepareImport,
  type Report,
  refusalOf,
  requireSize,
} from '../features/spreadsheets/run-import.ts';
import { withServices } from './with-services.ts';

interface Flags {
  dryRun?: true;
  map?: string[];
  set?: string[];
  sheet?: string;
}

const ROWS_SHOWN = 50;

const collect = (pair: string, earlier: string[] = []) => [...earlier, pair];

function toOptions(kind: ImportKind, flags: Flags): ImportOptions {
  const options: ImportOptions = { kind, sheet: flags.sheet };
  for (const flag of ['map', 'set'] as const) {
    for (const pair of flags[flag] ?? []) {
      const field = fieldsOf(kind).find((name) => pair.toLowerCase().startsWith(`${name}=`));
      if (!field)
        throw new Error(
          `--${flag} ${pair}: write FIELD=…, where FIELD is one of ${fieldsOf(kind).join(', ')}`,
        );
      options[`${flag}.${field}`] = pair.slice(field.length + 1);
    }
  }
  return options;
}

/** Stops at the limit, also where the file is a pipe. */
async function readUpToLimit(path: string): Promise<Buffer> {
  const parts: Buffer[] = [];
  let size = 0;
  try {
    for await (const part of createReadStream(path)) {
      size += part.length;
      requireSize(size);
      parts.push(part);
    }
  } catch (error) {
    throw new Error(
      `Cannot read ${path}: ${codeOf(error) === 'ENOENT' ? 'there is no such file' : reasonOf(error)}`,
    );
  }
  return Buffer.concat(parts);
}

const report: Report = ({ step, percent }) => {
  if (process.stderr.isTTY) process.stderr.write(`\x1b[K${step} ${percent}%\r`);
};

function describe({ rows, notes, counts }: ImportPreview, isDryRun: boolean): string {
  const shown = isDryRun ? rows : rows.slice(0, ROWS_SHOWN);
  const lines = shown.map(
    ({ row, outcome, label, details }) => `Row ${row} ${outcome}: ${label} (${details.join('; ')})`,
  );
  if (rows.length > shown.length) lines.push(`… and ${rows.length - shown.length} more rows`);
  const summary = `${counts.added} added, ${counts.changed} changed, ${counts.unchanged} unchanged`;
  return [
    ...lines,
    ...notes,
    isDryRun ? `Dry run, nothing stored: ${summary}` : `Imported: ${summary}`,
  ].join('\n');
}

export const importCommand = new Command('import')
  .description(
    'add and update products or people from a CSV, TSV, XLSX, ODS or XLS file, all or nothing',
  )
  .addArgument(new Argument('<kind>').choices(IMPORT_KINDS))
  .argument('<file>')
  .option('--dry-run', 'show what would change, and store nothing')
  .option(
    '--map <field=column>',
    'read a field from the column with that header or letter',
    collect,
  )
  .option('--set <field=value>', 'give a field one value in every row', collect)
  .option('--sheet <name>', 'the sheet to read in a workbook')
  .action(async (kind: ImportKind, path: string, flags: Flags) => {
    const input = { options: toOptions(kind, flags), file: await readUpToLimit(path) };
    const preview = await withServices(async (services) => {
      const plan = await prepareImport(services, input, report);
      if (!plan.changes) {
        const isUnmatched =
          plan.preview.problems.length > 0 ||
          plan.preview.columns.some(({ fields }) => fields.length === 0);
        const hint = isUnmatched
          ? ['Match a column with --map FIELD=COLUMN, or give a value with --set FIELD=VALUE.']
          : [];
        throw new Error(
          [refusalOf(plan.preview).message, ...plan.preview.notes, ...hint].join('\n'),
        );
      }
      if (!flags.dryRun)
        await applyImport(services, plan, { write: (work) => write(services, work), report });
      return plan.preview;
    });
    console.log(describe(preview, Boolean(flags.dryRun)));
  });
