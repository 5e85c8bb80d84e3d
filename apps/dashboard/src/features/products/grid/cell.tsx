import { type KeyboardEvent, type MouseEvent, type ReactNode, useRef } from 'react';
import classes from './grid.module.css';
import { moveByKey } from './move-focus.ts';

interface Props {
  label: string;
  /** What copying gives. */
  text: string;
  /** With the text that was typed or pasted over the cell, if any. */
  onEdit: (typed?: string) => void;
  /** Lies over the cell while it is edited. */
  editor: ReactNode;
  children: ReactNode;
}

/** As in a spreadsheet: a click selects it, and typing, Enter, F2 or a second click edits it. */
export function Cell({ label, text, onEdit, editor, children }: Props) {
  const wasSelected = useRef(false);

  function onKeyDown(event: KeyboardEvent) {
    const { key } = event;
    const isShortcut = (event.ctrlKey || event.metaKey) && !event.altKey;
    if (isShortcut || (key.length > 1 && !['F2', 'Backspace', 'Delete'].includes(key))) {
      return moveByKey(event);
    }
    event.preventDefault();
    if (key === 'F2' || key === ' ') onEdit();
    else onEdit(key.length === 1 ? key : '');
  }

  function onClick({ detail, currentTarget }: MouseEvent<HTMLElement>) {
    // A click that the keyboard or a screen reader made has no count.
    if (wasSelected.current || detail === 0) onEdit();
    else currentTarget.focus();
  }

  return (
    <div className={classes.frame}>
      <button
        type="button"
        className={classes.cell}
        aria-label={label}
        tabIndex={editor ? -1 : 0}
        onKeyDown={onKeyDown}
        onPointerDown={({ currentTarget }) => {
          wasSelected.current = currentTarget === document.activeElement;
        }}
        onClick={onClick}
        onCopy={(event) => {
          event.preventDefault();
          event.clipboardData.setData('text/plain', text);
        }}
        onPaste={(event) => {
          event.preventDefault();
          onEdit(event.clipboardData.getData('text/plain').trim());
        }}
      >
        {children}
      </button>
      {editor}
    </div>
  );
}
