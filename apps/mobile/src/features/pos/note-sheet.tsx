import { check, note, type Product } from '@food-basket/api';
import { cleanNote, MAX_NOTE_LENGTH, noteLength } from '@food-basket/rules';
import { useState } from 'react';
import { ProductFacts } from '@/features/products/product-facts';
import { Button } from '@/ui/button';
import { Field } from '@/ui/field';
import { Sheet } from '@/ui/sheet';
import type { Line } from './lines';
import { useTexts } from './texts';

type Props = {
  line: Line;
  product?: Product;
  onChange: (note: string | null) => void;
  onClose: () => void;
};

export function NoteSheet({ line, product, onChange, onClose }: Props) {
  const t = useTexts();
  const [text, setText] = useState(line.note ?? '');
  const valid = !check(note, text).fields;
  const over = noteLength(text) - MAX_NOTE_LENGTH;
  const problem = over > 0 ? t('noteTooLong', { count: over }) : t('noteInvalid');
  const close = () => valid && onClose();

  // Kept as it is typed, so that no way of leaving the sheet loses it.
  function type(typed: string) {
    setText(typed);
    if (!check(note, typed).fields) onChange(cleanNote(typed));
  }

  return (
    <Sheet title={line.name} onClose={close}>
      {product && <ProductFacts product={product} />}
      <Field
        multiline
        label={t('note')}
        placeholder={t('noteExample')}
        hint={`${noteLength(text)} / ${MAX_NOTE_LENGTH}`}
        error={valid ? null : problem}
        value={text}
        onChangeText={type}
        style={{ minHeight: 96, verticalAlign: 'top' }}
      />
      <Button label={t('saveNote')} disabled={!valid} onPress={close} />
    </Sheet>
  );
}
