import type { Usual } from '@food-basket/api';
import { memo } from 'react';
import { EditableLine, withinStock } from './editable-line';
import type { Line } from './lines';
import { type Saved, selectLine, useLine } from './selection';
import type { Catalog } from './use-catalog';
import { UsualOffer } from './usual-offer';

type Props = { catalog: Catalog; saved: Saved; blank: Line; usual?: Usual };

export const ProductRow = memo(function ProductRow({ catalog, saved, blank, usual }: Props) {
  const { qty, note } = useLine(saved, blank.product_id) ?? blank;
  const line = { ...blank, qty, note };

  function repeat({ qty, note }: Usual) {
    const stock = catalog.find(blank.product_id)?.stock ?? 0;
    selectLine(saved, {
      ...blank,
      note,
      qty: withinStock(catalog, { ...blank, qty }) ? qty : stock,
    });
  }

  return (
    <EditableLine
      catalog={catalog}
      line={line}
      disabled={saved.loading}
      onChange={(changed) => selectLine(saved, changed)}
    >
      {usual && !saved.loading && qty === 0 && Boolean(catalog.find(blank.product_id)?.stock) && (
        <UsualOffer usual={usual} onPress={() => repeat(usual)} />
      )}
    </EditableLine>
  );
});
