import type { ImportKind } from '@food-basket/api/staff';
import type { Sheet } from '@food-basket/sheets';
import { call } from '../../data/client.ts';

/** For `DataTable`'s `toSheet`: these products or people as they are now, in the columns that an import reads. */
export function importableSheet(kind: ImportKind) {
  return async (shown: readonly { id: string }[]): Promise<Sheet> => {
    const { columns, rows, ids } = await call('getExport', { query: { kind } });
    const byId = new Map(ids.map((id, index) => [id, rows[index]]));
    return {
      columns,
      rows: shown.map(({ id }) => byId.get(id)).filter((row) => row !== undefined),
    };
  };
}
