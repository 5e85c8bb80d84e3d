import { useState } from 'react';
import { useFormats } from '@/data/use-formats';
import { LineRow } from '@/features/pos/line-row';
import type { Line } from '@/features/pos/lines';
import { searchShelves, useShelves } from '@/features/pos/shelves';
import type { Catalog } from '@/features/pos/use-catalog';
import { SearchField } from '@/ui/field';
import { Column } from '@/ui/layout';
import { Text } from '@/ui/text';
import { useTexts } from './texts';

const SHOWN = 6;

type Props = { catalog: Catalog; lines: Line[]; onAdd: (line: Line) => void };

export function AddProduct({ catalog, lines, onAdd }: Props) {
  const t = useTexts();
  const { pricePer } = useFormats();
  const shelves = useShelves(catalog);
  const [query, setQuery] = useState('');
  const found = query.trim()
    ? searchShelves(shelves, query).filter(
        ({ key }) => !lines.some((line) => line.product_id === key),
      )
    : undefined;
  return (
    <Column gap="sm">
      <SearchField label={t('addProduct')} value={query} onChangeText={setQuery} />
      {found?.length === 0 && <Text color="muted">{t('nothingToAdd')}</Text>}
      {found?.slice(0, SHOWN).map(({ key, blank }) => (
        <LineRow
          key={key}
          name={blank.name}
          picture={catalog.pictureOf(catalog.find(key))}
          detail={pricePer(blank.unit_price_cents, blank.unit)}
          allergens={catalog.find(key)?.allergens}
          note={null}
          end={null}
          onPress={() => {
            setQuery('');
            onAdd({ ...blank, qty: 1 });
          }}
        />
      ))}
    </Column>
  );
}
