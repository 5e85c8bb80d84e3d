.report {
  display: flex;
  flex-direction: column;
  gap: 1.5rem;
}

.category {
  break-after: avoid;

  & > th[scope] {
    padding-top: 1.1em;
    font: 600 1.15em / 1.3 var(--mantine-font-family-headings);
  }
}

.product img {
  margin-right: 0.3rem;
  vertical-align: middle;
}

.short {
  height: calc(var(--control-height) - 0.5rem);
  margin-block: -0.3rem;
  padding: 0 0.75rem;
  border: 1px solid var(--line);
  border-radius: 2rem;
  background: none;
  color: var(--leaf);
  font: inherit;
  font-weight: 600;
  cursor: pointer;

  &:is(:hover, :active) {
    background: var(--pale-leaf);
  }
}

.signature[class] > * {
  padding-block: 0.75em;
}

@media print {
  .report {
    display: block;
  }
}
