import type { StaffProduct } from '@food-basket/api/staff';
import { Tooltip } from '@mantine/core';
import { type KeyboardEvent, use, useLayoutEffect, useRef, useState } from 'react';
import { showFailure } from '../../../ui/toast.ts';
import { HEADERS, isDecimal, readCell, type TextField, textOf } from './cell-text.ts';
import classes from './grid.module.css';
import { GridContext } from './grid-context.ts';
import { moveFocus } from './move-focus.ts';

export interface Draft {
  product: StaffProduct;
  typed: string | undefined;
}

interface Props extends Draft {
  field: TextField;
  onClose: () => void;
}

function stepOf({ key, shiftKey }: KeyboardEvent): [number, number] | undefined {
  const forward = shiftKey ? -1 : 1;
  if (key === 'Enter') return [forward, 0];
  if (key === 'Tab') return [0, forward];
  if (key === 'ArrowDown') return [1, 0];
  return key === 'ArrowUp' ? [-1, 0] : undefined;
}

export function TextEditor({ product, field, typed, onClose }: Props) {
  const { edit } = use(GridContext);
  const [problem, setProblem] = useState<string | null>(null);
  const input = useRef<HTMLInputElement>(null);
  const isOver = useRef(false);

  /** Gives what is wrong, if the text could not be saved. */
  function commit(text: string) {
    const result = readCell(product, field, text);
    if (typeof result === 'string') return result;
    isOver.current = true;
    edit(result);
  }

  function leave(text: string) {
    const wrong = isOver.current ? undefined : commit(text);
    isOver.current = true;
    if (wrong) showFailure(`${product.name}: “${text}” was not saved. ${wrong}`);
    onClose();
  }

  useLayoutEffect(() => {
    const element = input.current as HTMLInputElement;
    element.focus();
    if (typed === undefined) element.select();
    else element.setSelectionRange(typed.length, typed.length);
    // Scrolling far takes the row away, and a removed field gets no blur event.
    return () => queueMicrotask(() => element.isConnected || leave(element.value));
  }, []);

  function onKeyDown(event: KeyboardEvent<HTMLInputElement>) {
    const step = event.key === 'Escape' ? ([0, 0] as [number, number]) : stepOf(event);
    if (!step || event.nativeEvent.isComposing) return;
    event.preventDefault();
    const wrong = event.key === 'Escape' ? undefined : commit(event.currentTarget.value);
    if (wrong) return setProblem(wrong);
    isOver.current = true;
    moveFocus(event.currentTarget, step);
  }

  return (
    <>
      <input
        ref={input}
        className={classes.editor}
        aria-label={`${HEADERS[field]}, ${product.name}`}
        aria-invalid={problem !== null}
        inputMode={isDecimal(field) ? 'decimal' : undefined}
        autoComplete="off"
        defaultValue={typed ?? textOf(product, field)}
        onInput={() => setProblem(null)}
        onKeyDown={onKeyDown}
        onBlur={({ currentTarget }) => {
          // Looking something up in another window leaves the edit open.
          if (document.activeElement !== currentTarget) leave(currentTarget.value);
        }}
      />
      {problem && (
        <Tooltip
          opened
          target={input}
          label={problem}
          role="alert"
          color="tomato"
          position="bottom"
        />
      )}
    </>
  );
}
