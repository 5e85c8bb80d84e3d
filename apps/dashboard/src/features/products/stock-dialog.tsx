import type { StaffProduct } from '@food-basket/api/staff';
import { Autocomplete, Button, Group, Input, Modal, SegmentedControl, Stack } from '@mantine/core';
import { useState } from 'react';
import { call } from '../../data/client.ts';
import { Fields } from '../../ui/form/form.tsx';
import { useReturnedFocus } from '../../ui/form/form-dialog.tsx';
import { WholeNumberInput } from '../../ui/form/number-inputs.tsx';
import { useEndpointForm } from '../../ui/form/use-endpoint-form.ts';
import { StockHistory } from './stock-history.tsx';

const REASONS: Record<string, string[]> = {
  Add: ['Harvest', 'Delivery from a grower'],
  Remove: ['Spoiled', 'Given away'],
  Count: ['Stocktake'],
};

/** An empty number field holds null, which the schema then refuses. */
const BLANK = { count: null as unknown as number, delta: null as unknown as number, reason: '' };

export function StockDialog({ product, onClose }: { product: StaffProduct; onClose: () => void }) {
  const params = { id: product.id };
  // Not refreshed in the background: a count stands against the figure that it was begun with.
  const [seen, setSeen] = useState(product.stock);
  const [mode, setMode] = useState('Add');
  useReturnedFocus();

  const form = useEndpointForm('changeStock', {
    params,
    initial: BLANK,
    toBody({ count, delta, reason }) {
      if (mode === 'Count') return { count, seen, reason };
      return { delta: mode === 'Remove' && delta ? -delta : delta, reason };
    },
    async explain(fields) {
      setSeen((await call('getProduct', { params })).stock);
      return fields;
    },
    onSaved({ stock }) {
      setSeen(stock);
      form.setValues(BLANK);
    },
  });

  return (
    <Modal opened title={`${product.name}: ${seen} in stock`} size={820} onClose={onClose}>
      <Stack gap="lg">
        <Fields form={form}>
          <Group align="flex-start" gap="sm">
            <Input.Wrapper label="Change" labelElement="div">
              <SegmentedControl
                display="flex"
                size="md"
                aria-label="Change"
                data={Object.keys(REASONS)}
                value={mode}
                onChange={setMode}
              />
            </Input.Wrapper>
            <WholeNumberInput
              label={mode === 'Count' ? 'Counted' : 'Quantity'}
              w={150}
              data-autofocus
              {...form.getInputProps(mode === 'Count' ? 'count' : 'delta')}
            />
            <Autocomplete
              label="Why"
              flex="1 1 10rem"
              data={REASONS[mode]}
              {...form.getInputProps('reason')}
            />
            <Button type="submit" mt={28} loading={form.pending}>
              Record
            </Button>
          </Group>
        </Fields>
        <StockHistory product={product} />
      </Stack>
    </Modal>
  );
}
