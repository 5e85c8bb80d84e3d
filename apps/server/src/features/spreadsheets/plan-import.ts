import { fieldsOf, type ImportOptions, type ImportPreview } from '@food-basket/api/staff';
import { read } from '../../context.ts';
import { newId } from '../../db/ids.ts';
import type { Services } from '../../services.ts';
import type { Progress } from '../../worker/tasks.ts';
import { digest } from '../accounts/secrets.ts';
import { quoted } from './cells/cell.ts';
import { wordKey } from './cells/words.ts';
import { readFile } from './files/read-file.ts';
import { columnsOf, findTable } from './find-table.ts';
import type { Importer } from './importer.ts';
import { headerKey, listed, matchColumns } from './match-columns.ts';
import { createOutcomes } from './outcomes.ts';
import { peopleImporter } from './people/importer.ts';
import type { PeopleChanges } from './people/store.ts';
import { productImporter } from './products/importer.ts';
import type { ProductChanges } from './products/store.ts';
import { readRows } from './read-rows.ts';

export interface ImportInput {
  file: Uint8Array;
  options: ImportOptions;
}

export interface ImportPlan<Changes = ProductChanges | PeopleChanges> {
  preview: ImportPreview;
  /** Missing when anything is refused. */
  changes?: Changes;
}

async function planWith<Values, Changes>(
  importer: Importer<Values, Changes>,
  services: Services,
  { file, options }: ImportInput,
  progress: Progress,
): Promise<ImportPlan<Changes>> {
  const fields = fieldsOf(options.kind);
  const chosen = new Set(fields.map((field) => wordKey(options[`map.${field}`] ?? '')));
  const grids = await readFile(file);
  const table = findTable(
    grids,
    options.sheet,
    (title) => importer.headers.has(headerKey(title)) || chosen.has(wordKey(title)),
  );
  const columns = columnsOf(table);
  const { sources, problems } = matchColumns(columns, fields, importer.headers, options);

  const missing = importer.missing((field) => sources.has(field as never));
  if (problems.length === 0 && missing.length > 0) {
    problems.push(
      `No column was found for ${missing.join(' and ')}. The columns are ${listed(columns.map(({ header }) => header))}.`,
    );
  }
  const { rows, problems: fixedProblems } = readRows(
    table,
    problems.length > 0 ? new Map() : sources,
    importer.readers,
    progress,
  );
  problems.push(...fixedProblems);

  const mark = newId();
  const outcomes = createOutcomes(rows);
  const plan =
    problems.length > 0
      ? undefined
      : await read(services, (context) =>
          importer.plan(context, { table, sources, rows }, outcomes),
        );

  const sheets = [...new Set(grids.map(({ sheet }) => sheet))].filter(Boolean);
  const mapped = columns.map((column) => ({
    header: column.header,
    examples: column.examples,
    fields: fields.filter((field) => sources.get(field) === column),
  }));
  const unused = mapped.filter((column) => column.fields.length === 0).map(({ header }) => header);
  const notes = [
    sheets.length > 1 &&
      `Only the sheet ${quoted(table.grid.sheet)} is read, of ${listed(sheets)}.`,
    table.grid.encoding === 'Windows-1252' &&
      'The file is read as Western European text. If letters look wrong, save it as CSV UTF-8.',
    table.header.row > 1 &&
      `The header is row ${table.header.row}. What lies above it is left out.`,
    plan && unused.length > 0 && `Columns that are left out: ${listed(unused)}.`,
    ...(plan?.notes ?? []),
  ].filter((note) => typeof note === 'string');

  const { counts } = outcomes;
  const seen = `${mark}.${digest(JSON.stringify([outcomes.rows, notes]))}`;
  return {
    preview: {
      sheets,
      sheet: table.grid.sheet,
      columns: mapped,
      problems,
      notes,
      counts,
      rows: outcomes.rows,
      seen,
    },
    ...(plan && counts.refused === 0 && { changes: plan.changes }),
  };
}

/** Reads a file and works out what importing it would change. It writes nothing. */
export function planImport(
  services: Services,
  input: ImportInput,
  progress: Progress,
): Promise<ImportPlan> {
  return input.options.kind === 'products'
    ? planWith(productImporter, services, input, progress)
    : planWith(peopleImporter, services, input, progress);
}
