import { EditableLine } from './editable-line';
import { withUnits } from './lines';
import { type Saved, selectLine, useSelection } from './selection';
import type { Catalog } from './use-catalog';

/** Selected products that have left the catalog, so that they can still be taken off. */
export function NoLongerSold({ catalog, saved }: { catalog: Catalog; saved: Saved }) {
  return withUnits(useSelection(saved).lines)
    .filter((line) => !catalog.find(line.product_id))
    .map((line) => (
      <EditableLine
        key={line.product_id}
        catalog={catalog}
        line={line}
        onChange={(changed) => selectLine(saved, changed)}
      />
    ));
}
