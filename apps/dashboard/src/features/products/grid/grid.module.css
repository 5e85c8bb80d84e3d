.frame {
  position: relative;
  margin-inline: -0.625rem;
  text-align: inherit;
}

.cell,
.editor {
  all: unset;
  box-sizing: border-box;
  width: 100%;
  height: 2.375rem;
  padding-inline: 0.625rem;
  border-radius: 0.5rem;
  text-align: inherit;
  outline-offset: -2px;
}

.cell {
  display: block;
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
  cursor: cell;

  &:hover {
    background: var(--ground);
  }

  &:focus {
    background: var(--pale-leaf);
    outline: 2px solid var(--leaf);
  }
}

.editor {
  position: absolute;
  inset: 0;
  background: var(--surface);
  outline: 2px solid var(--leaf);

  &[aria-invalid="true"] {
    outline-color: var(--tomato);
  }
}

.product {
  display: grid;
  grid-template-columns: auto minmax(0, 1fr);
  gap: 0.875rem;
  align-items: center;
  font-weight: 600;

  /* Names often differ only at their end. */
  & .cell {
    height: auto;
    min-height: 2.375rem;
    line-height: 1.2;
    white-space: normal;
  }
}

.level {
  margin-right: 0.25rem;
  padding: 0.125rem 0.5rem;
  border-radius: 1rem;
  background: var(--pale-carrot);
  color: var(--carrot-ink);
  font-size: var(--mantine-font-size-xs);
  font-weight: 600;

  &[data-level="sold-out"] {
    background: var(--pale-tomato);
    color: var(--tomato);
  }
}

.tick {
  display: flex;
  align-items: center;
  height: 2.375rem;
  padding-left: 0.75rem;
  cursor: pointer;

  & input {
    width: 1.125rem;
    height: 1.125rem;
    margin: 0;
    accent-color: var(--leaf);
  }
}

.buttons {
  display: flex;
  justify-content: flex-end;
  margin-inline: -0.75rem;
}

.button {
  display: grid;
  place-items: center;
  width: 2.5rem;
  height: 2.375rem;
  padding: 0;
  border: 0;
  border-radius: 0.75rem;
  background: none;
  color: var(--muted);
  outline-offset: -2px;
  cursor: pointer;

  &:hover {
    background: var(--sunken);
  }
}
