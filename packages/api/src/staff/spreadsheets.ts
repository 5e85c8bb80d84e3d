import Joi from 'joi';
import { defineEndpoints } from '../endpoint.ts';
import {
  anyInteger,
  anyText,
  array,
  bytes,
  type Infer,
  id,
  nullable,
  object,
  oneOf,
  optional,
  type Schema,
  text,
  textOrEmpty,
  typed,
} from '../schema.ts';
import { fieldsOf, IMPORT_KINDS, IMPORT_LIMITS, type ImportField } from './import-fields.ts';

const kind = oneOf(IMPORT_KINDS);

const choices = Object.fromEntries(
  IMPORT_KINDS.flatMap(fieldsOf).flatMap((field) => [
    [
      `map.${field}`,
      optional(textOrEmpty(300)).description('Its column’s header, or empty for none'),
    ],
    [`set.${field}`, optional(textOrEmpty(300)).description('One value for every row')],
  ]),
) as Record<`${'map' | 'set'}.${ImportField}`, Schema<string | undefined>>;

const optionsShape = { kind, sheet: optional(text(300)), ...choices };
const importOptions = object(optionsShape);
export type ImportOptions = Infer<typeof importOptions>;

const rowOutcome = object({
  /** As a spreadsheet numbers it. */
  row: anyInteger,
  outcome: oneOf(['added', 'changed', 'refused']),
  label: anyText,
  /** The values of a new row, each change as old → new, or the reasons for a refusal. */
  details: array(anyText),
});
export type RowOutcome = Infer<typeof rowOutcome>;

const counts = object({
  added: anyInteger,
  changed: anyInteger,
  unchanged: anyInteger,
  refused: anyInteger,
});
export type ImportCounts = Infer<typeof counts>;

const importPreview = object({
  /** A workbook's sheets, and the one that was read. */
  sheets: array(anyText),
  sheet: anyText,
  columns: array(object({ header: anyText, examples: array(anyText), fields: array(anyText) })),
  /** What stops every row from being read, such as a column that is missing. */
  problems: array(anyText),
  /** What else the import does or leaves out, such as new categories. */
  notes: array(anyText),
  counts,
  rows: array(rowOutcome),
  /** Stands for these very changes. */
  seen: anyText,
});
export type ImportPreview = Infer<typeof importPreview>;

const importProgress = object({
  step: oneOf(['reading', 'checking', 'storing', 'baskets']),
  percent: anyInteger,
});
export type ImportProgress = Infer<typeof importProgress>;

const exportSheet = object({
  columns: array(object({ header: anyText, kind: optional(oneOf(['money', 'date'])) })),
  rows: array(array(typed<string | number | boolean | null>(Joi.any()))),
  /** The record that each row stands for. */
  ids: array(id),
});
export type ExportSheet = Infer<typeof exportSheet>;

const upload = {
  method: 'POST',
  access: 'staff',
  body: bytes,
  bodyLimit: IMPORT_LIMITS.bytes,
} as const;

export const spreadsheetEndpoints = defineEndpoints({
  previewImport: {
    ...upload,
    path: '/staff/imports/preview',
    summary: 'What importing a CSV, TSV, XLSX, ODS or XLS file would do',
    query: importOptions,
    answer: importPreview,
    readOnly: true,
  },
  applyImport: {
    ...upload,
    path: '/staff/imports',
    summary:
      'Import products or people, all or nothing; refused if it would do other than was seen',
    query: object({ ...optionsShape, seen: optional(text(200)) }),
    answer: counts,
  },
  getImportProgress: {
    method: 'GET',
    path: '/staff/imports/progress',
    access: 'staff',
    summary: 'How far the caller’s import or preview has come',
    answer: object({ progress: nullable(importProgress) }),
  },
  getExport: {
    method: 'GET',
    path: '/staff/exports',
    access: 'staff',
    summary: 'Products or people, in the columns that an import reads',
    query: object({ kind }),
    answer: exportSheet,
  },
});
