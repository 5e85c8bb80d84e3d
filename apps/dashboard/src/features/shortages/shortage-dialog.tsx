import type { Claim, HarvestLine } from '@food-basket/api/staff';
import { Checkbox, Modal, NativeSelect, SimpleGrid, Text } from '@mantine/core';
import { useCallback, useMemo } from 'react';
import { useFormat } from '../../data/coop.tsx';
import { useList } from '../../data/use-read.ts';
import { count, withUnit } from '../../data/words.ts';
import { PeopleTouched } from '../../ui/confirm.tsx';
import { FormDialog } from '../../ui/form/form-dialog.tsx';
import { UnitsInput } from '../../ui/form/number-inputs.tsx';
import { useEndpointForm } from '../../ui/form/use-endpoint-form.ts';
import { Loaded } from '../../ui/states.tsx';
import { ClaimsTable } from './claims-table.tsx';
import {
  changedRows,
  edited,
  type Row,
  SHARINGS,
  type Sharing,
  share,
  substituteIn,
  toRows,
  totalOf,
} from './cuts.ts';
import { SubstituteField } from './substitute-field.tsx';

interface Props {
  date: string;
  product: HarvestLine;
  onClose: () => void;
}

export function ShortageDialog(props: Props) {
  const claims = useList('listClaims', {
    query: { date: props.date, product_id: props.product.id },
  });
  if (claims.data) return <ShortageForm {...props} claims={claims.data} />;
  return (
    claims.error && (
      <Modal opened title={props.product.name} onClose={props.onClose}>
        <Loaded query={claims}>{() => null}</Loaded>
      </Modal>
    )
  );
}

function ShortageForm({ date, product, claims, onClose }: Props & { claims: Claim[] }) {
  const format = useFormat();
  const products = useList('listStaffProducts', {}).data;
  const others = useMemo(
    () => products?.filter(({ id, active }) => active && id !== product.id) ?? [],
    [products, product.id],
  );
  const stock = products?.find(({ id }) => id === product.id)?.stock ?? 0;

  const stored = useMemo(() => toRows(claims), [claims]);
  const form = useEndpointForm('setShortage', {
    initial: {
      edits: {} as Record<string, Row>,
      sharing: 'alike' as Sharing,
      substitute_id: undefined as string | null | undefined,
      stop_selling: false,
      isUnreadable: false,
    },
    toBody: ({ edits, substitute_id = substituteIn(claims), stop_selling }) => ({
      date,
      product_id: product.id,
      cuts: changedRows(edited(stored, edits), stored, substitute_id).map(
        ({ id, missing_qty, without_substitute }) => ({
          id,
          missing_qty,
          ...(without_substitute && { without_substitute }),
        }),
      ),
      substitute_id,
      stop_selling,
    }),
    done: ({ people_told }) =>
      `Recorded. Notice sent to ${count(people_told, 'person', 'people')}.`,
    onSaved: onClose,
  });
  const { edits, sharing, isUnreadable, substitute_id = substituteIn(claims) } = form.values;
  const rows = useMemo(() => edited(stored, edits), [stored, edits]);
  const [ordered, missing] = [totalOf(rows, 'qty'), totalOf(rows, 'missing_qty')];
  const people = new Set(changedRows(rows, stored, substitute_id).map((row) => row.person_id)).size;

  const { setValues } = form;
  const changeRow = useCallback(
    (row: Row) =>
      setValues((values) => ({ edits: { ...values.edits, [row.id]: row }, isUnreadable: false })),
    [setValues],
  );
  function shareOut(units: number, how: Sharing) {
    const shared = share(rows, units, how).map((row) => [row.id, row]);
    setValues({ sharing: how, edits: Object.fromEntries(shared), isUnreadable: false });
  }

  return (
    <FormDialog
      form={form}
      title={`${withUnit(product)} fell short`}
      action="Record shortage"
      disabled={isUnreadable || (people === 0 && product.overdrawn_qty === 0)}
      size={780}
      onClose={onClose}
    >
      <SimpleGrid cols={{ base: 1, xs: 3 }}>
        <UnitsInput
          label="Units missing"
          description={`${format.number(ordered - missing)} of ${format.number(ordered)} left for ${format.day(date)}`}
          data-autofocus
          max={ordered}
          value={isUnreadable ? Number.NaN : missing}
          onChange={(units) =>
            Number.isNaN(units) ? setValues({ isUnreadable: true }) : shareOut(units, sharing)
          }
        />
        <NativeSelect
          label="Take them from"
          data={Object.entries(SHARINGS).map(([value, { label }]) => ({ value, label }))}
          value={sharing}
          onChange={(event) => shareOut(missing, event.currentTarget.value as Sharing)}
        />
        <SubstituteField
          products={others}
          {...form.getInputProps('substitute_id')}
          value={substitute_id}
        />
      </SimpleGrid>
      <ClaimsTable rows={rows} hasSubstitute={substitute_id !== null} onChange={changeRow} />
      {stock > 0 && (
        <Checkbox
          label={`Also stop selling it: count the ${format.number(stock)} in stock as 0`}
          {...form.getInputProps('stop_selling', { type: 'checkbox' })}
        />
      )}
      <Text c="dimmed" size="xs">
        What is missing is not charged, and a substitute never costs more. Each person gets a
        notice.
      </Text>
      <PeopleTouched people={people} />
    </FormDialog>
  );
}
