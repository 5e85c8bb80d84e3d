import { check, note, type Product } from '@food-basket/api';
import { cleanNote, MAX_NOTE_LENGTH, noteLength } from '@food-basket/rules';
import { useState } from 'react';
import { ProductFacts } from '@/features/products/product-facts';
import { Button } from '@/ui/button';
import { Field } from '@/ui/field';
import { Sheet } from '@/ui/sheet';
import type { Line } from './lines';
import { useTexts } from './texts';

type Props = { line: Line; product?: Product; onDone: (note: string | null) => void };

export function NoteSheet({ line, product, onDone }: Props) {
  const t = useTexts();
  const [text, setText] = useState(line.note ?? '');
  const valid = !check(note, text).fields;
  const over = noteLength(text) - MAX_NOTE_LENGTH;
  const problem = over > 0 ? t('noteTooLong', { count: over }) : t('noteInvalid');
  // Closing the sheet keeps the note too, so that nothing typed is lost.
  const save = () => valid && onDone(cleanNote(text));

  return (
    <Sheet title={line.name} onClose={save}>
      {product && <ProductFacts product={product} />}
      <Field
        multiline
        label={t('note')}
        placeholder={t('noteExample')}
        hint={`${noteLength(text)} / ${MAX_NOTE_LENGTH}`}
        error={valid ? null : problem}
        value={text}
        onChangeText={setText}
        style={{ minHeight: 96, verticalAlign: 'top' }}
      />
      <Button label={t('saveNote')} disabled={!valid} onPress={save} />
    </Sheet>
  );
}
