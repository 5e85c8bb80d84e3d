import type { ExportSheet, ImportField } from '@food-basket/api/staff';
import type { SheetValue } from '@food-basket/sheets';

export function toSheet<Item extends { id: string }>(
  items: Item[],
  kinds: Partial<Record<ImportField, 'money' | 'date'>>,
  columns: Partial<Record<ImportField, (item: Item) => SheetValue | undefined>>,
): ExportSheet {
  const values = Object.values(columns);
  return {
    columns: Object.keys(columns).map((header) => ({ header, kind: kinds[header as ImportField] })),
    rows: items.map((item) => values.map((value) => value(item) ?? null)),
    ids: items.map((item) => item.id),
  };
}
