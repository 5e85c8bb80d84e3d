.row {
  display: flex;
  gap: 0.75rem;
  align-items: center;
  width: 100%;
  min-height: 3.5rem;
  padding-block: 0.25rem;
  border-top: 1px solid var(--line);
  font-variant-numeric: tabular-nums;

  &:is(button):hover {
    background: var(--ground);
  }
}

.main {
  flex: 1;
  overflow-wrap: anywhere;
}
