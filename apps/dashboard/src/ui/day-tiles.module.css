.tiles {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(8rem, 1fr));
  gap: 0.75rem;
}

.tile {
  display: flex;
  flex-direction: column;
  align-items: flex-start;
  padding: 0.75rem 1rem;
  border: 1px solid var(--line);
  border-radius: var(--mantine-radius-md);
  background: var(--surface);

  &:hover {
    border-color: var(--muted);
  }

  &[aria-current="true"] {
    border-color: var(--leaf);
    box-shadow: inset 0 0 0 1px var(--leaf);
  }
}
