import type { Category, List } from '@food-basket/api';
import type { StaffProduct } from '@food-basket/api/staff';
import { useCallbackRef } from '@mantine/hooks';
import { useRef, useState } from 'react';
import type { KeyedMutator } from 'swr';
import { call } from '../../../data/client.ts';
import { useFormat } from '../../../data/coop.tsx';
import { isRefusal, messageOf } from '../../../data/errors.ts';
import { useWrite } from '../../../data/use-write.ts';
import { confirm } from '../../../ui/confirm.tsx';
import { useUnloadWarning } from '../../../ui/form/leave-warning.ts';
import { showDone, showFailure } from '../../../ui/toast.ts';
import { describe } from '../describe.ts';
import { type GridField, HEADERS } from './cell-text.ts';

export interface Edit {
  /** As it was on screen when the edit began. */
  product: StaffProduct;
  field: GridField;
  value: string | number | boolean;
  /** Stock typed as +5 or -3, which holds whatever was sold meanwhile. */
  isChange?: boolean;
}

/** The product as it will be once the edits are saved. */
export function withEdits(product: StaffProduct, edits: Edit[]): StaffProduct {
  const own = edits.filter((edit) => edit.product.id === product.id);
  if (own.length === 0) return product;
  return { ...product, ...Object.fromEntries(own.map(({ field, value }) => [field, value])) };
}

/** Saves the grid's edits one after another. Until each is answered, it is among `unsaved`. */
export function useEdits(mutate: KeyedMutator<List<StaffProduct>>, categories: Category[]) {
  const format = useFormat();
  // An answer replaces its one row, since reading every product again would slow down typing.
  const updateProduct = useWrite('updateProduct', { refresh: false });
  const changeStock = useWrite('changeStock', { refresh: false });
  const [unsaved, setUnsaved] = useState<Edit[]>([]);
  const queue = useRef<Promise<unknown>>(Promise.resolve());
  const undoable = useRef<Edit[]>([]);
  useUnloadWarning(() => unsaved.length > 0);

  function show(fresh: StaffProduct) {
    const replace = (product: StaffProduct) => (product.id === fresh.id ? fresh : product);
    return mutate((list) => list && { ...list, items: list.items.map(replace) }, {
      revalidate: false,
    });
  }

  function send({ product, field, value, isChange }: Edit) {
    const params = { id: product.id };
    if (field !== 'stock') {
      return updateProduct.send({
        params,
        body: { [field]: value, seen: { [field]: product[field] } },
      });
    }
    const [count, seen] = [Number(value), product.stock];
    return changeStock.send({ params, body: isChange ? { delta: count - seen } : { count, seen } });
  }

  const words = ({ product, field, value }: Edit) =>
    describe({ ...product, [field]: value }, field, format, categories);

  /** Gives the edit that would undo it, unless the person gave way to someone else's. */
  async function save(edit: Edit): Promise<Edit | undefined> {
    const { product, field, value } = edit;
    try {
      const saved = await send(edit);
      await show(saved);
      const before =
        field === 'stock' ? saved.stock - Number(value) + product.stock : product[field];
      return { product: saved, field, value: before, isChange: field === 'stock' };
    } catch (error) {
      if (!isRefusal(error) || error.code !== 'conflict') throw error;
      const fresh = await call('getProduct', { params: { id: product.id } });
      if (fresh[field] === product[field]) throw error;
      await show(fresh);
      return (await askToReplace(edit, fresh)) ? save({ ...edit, product: fresh }) : undefined;
    }
  }

  function askToReplace(edit: Edit, fresh: StaffProduct) {
    const [seen, theirs] = [edit.product, fresh].map((product) =>
      describe(product, edit.field, format, categories),
    );
    return confirm({
      title: `${fresh.name} has just changed`,
      body: `${HEADERS[edit.field]} went from “${seen}” to “${theirs}” while you were editing. You entered “${words(edit)}”.`,
      action: 'Use mine',
      cancel: 'Leave it',
    });
  }

  function enqueue(edit: Edit, onSaved: (reverse: Edit) => void) {
    setUnsaved((edits) => [...edits, edit]);
    queue.current = queue.current
      .then(() => save(edit))
      .then((reverse) => reverse && onSaved(reverse))
      .catch((error) => {
        const outcome = isRefusal(error) ? 'was not saved' : 'may not be saved';
        showFailure(`${edit.product.name}: “${words(edit)}” ${outcome}. ${messageOf(error)}`);
      })
      .finally(() => setUnsaved((edits) => edits.filter((other) => other !== edit)));
  }

  const edit = useCallbackRef((next: Edit) => {
    if (next.value !== next.product[next.field])
      enqueue(next, (reverse) => undoable.current.push(reverse));
  });

  async function undo() {
    await queue.current;
    const last = undoable.current.pop();
    if (last)
      enqueue(last, () =>
        showDone(`Undone: ${HEADERS[last.field].toLowerCase()} of ${last.product.name}`),
      );
  }

  return { unsaved, edit, undo };
}
