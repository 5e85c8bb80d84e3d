import type { Usual } from '@food-basket/api';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { memo } from 'react';
import { Button } from '@/ui/button';
import { EditableLine, withinStock } from './editable-line';
import type { Line } from './lines';
import { type Saved, selectLine, useLine } from './selection';
import { useTexts } from './texts';
import type { Catalog } from './use-catalog';

type Props = { catalog: Catalog; saved: Saved; blank: Line; usual?: Usual };

export const ProductRow = memo(function ProductRow({ catalog, saved, blank, usual }: Props) {
  const t = useTexts();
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
      {usual && qty === 0 && Boolean(catalog.find(blank.product_id)?.stock) && (
        <Button
          kind="secondary"
          icon={RotateCcw}
          label={t(usual.note ? 'asLastTimeWithNote' : 'asLastTime', {
            qty: usual.qty,
            note: usual.note ?? '',
          })}
          disabled={saved.loading}
          onPress={() => repeat(usual)}
        />
      )}
    </EditableLine>
  );
});
