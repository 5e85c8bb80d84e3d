.target {
  flex: 1;
  display: grid;
  align-content: center;
  border: 2px dashed var(--line);
  border-radius: var(--mantine-radius-md);
  background: var(--ground);

  &[data-over] {
    border-color: var(--leaf);
    background: var(--pale-leaf);
  }
}
