import type { StaffProduct } from '@food-basket/api/staff';
import { stockLevel } from '@food-basket/rules';
import { History, Pencil } from 'lucide-react';
import { use, useState } from 'react';
import { useFormat } from '../../../data/coop.tsx';
import { Picture } from '../../../ui/picture.tsx';
import { showFailure } from '../../../ui/toast.ts';
import { describe } from '../describe.ts';
import { CategoryEditor } from './category-editor.tsx';
import { Cell } from './cell.tsx';
import { HEADERS, type TextField, textOf } from './cell-text.ts';
import classes from './grid.module.css';
import { GridContext } from './grid-context.ts';
import { moveByKey } from './move-focus.ts';
import { type Draft, TextEditor } from './text-editor.tsx';

// These use plain elements, since dozens are drawn on every step of a scroll.

const LEVELS = { 'sold-out': 'Sold out', low: 'Low', plenty: '' };

export function EditableCell({
  product,
  field,
}: {
  product: StaffProduct;
  field: TextField | 'category_id';
}) {
  const { categories } = use(GridContext);
  const shown = describe(product, field, useFormat(), categories);
  const [draft, setDraft] = useState<Draft | null>(null);
  const close = () => setDraft(null);
  const level = field === 'stock' ? stockLevel(product.stock) : 'plenty';

  function start(typed?: string) {
    if (typed && /[\t\n]/.test(typed)) showFailure('To paste many cells at once, use Import');
    else setDraft({ product, typed });
  }

  return (
    <Cell
      label={`${HEADERS[field]}, ${product.name}: ${LEVELS[level]} ${shown}`}
      text={field === 'category_id' ? shown : textOf(product, field)}
      onEdit={start}
      editor={
        draft &&
        (field === 'category_id' ? (
          <CategoryEditor {...draft} onClose={close} />
        ) : (
          <TextEditor {...draft} field={field} onClose={close} />
        ))
      }
    >
      {level !== 'plenty' && (
        <span className={classes.level} data-level={level}>
          {LEVELS[level]}
        </span>
      )}{' '}
      {shown}
    </Cell>
  );
}

export function NameCell({ product }: { product: StaffProduct }) {
  const category = use(GridContext).categories.find(({ id }) => id === product.category_id);
  return (
    <div className={classes.product}>
      <Picture picture={product.picture ?? category?.picture ?? null} />
      <EditableCell product={product} field="name" />
    </div>
  );
}

export function TickCell({
  product,
  field,
}: {
  product: StaffProduct;
  field: 'for_baskets' | 'for_trade' | 'active';
}) {
  const { edit } = use(GridContext);
  return (
    <label className={classes.tick}>
      <input
        type="checkbox"
        aria-label={`${HEADERS[field]}, ${product.name}`}
        checked={product[field]}
        onChange={({ currentTarget }) => edit({ product, field, value: currentTarget.checked })}
        onKeyDown={moveByKey}
      />
    </label>
  );
}

export function ButtonsCell({ product }: { product: StaffProduct }) {
  const { open } = use(GridContext);
  const button = (dialog: 'details' | 'stock', title: string) => ({
    title,
    'aria-label': `${title} of ${product.name}`,
    className: classes.button,
    onClick: () => open(dialog, product),
    onKeyDown: moveByKey,
  });
  return (
    <div className={classes.buttons}>
      <button type="button" {...button('details', 'Details')}>
        <Pencil />
      </button>
      <button type="button" {...button('stock', 'History')}>
        <History />
      </button>
    </div>
  );
}
