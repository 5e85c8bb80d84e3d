.scroller {
  position: relative;
  max-height: max(22rem, 100dvh - 15.5rem);
  overflow: auto;
  scroll-padding-top: 2.75rem;
  outline-offset: -2px;
}

.table {
  width: 100%;
  border-spacing: 0;
  table-layout: fixed;
  font-size: var(--mantine-font-size-sm);
  font-variant-numeric: tabular-nums;

  & th {
    position: sticky;
    top: 0;
    z-index: 2;
    height: 2.5rem;
    background: var(--sunken);
    color: var(--muted);
    font-size: var(--mantine-font-size-xs);
    font-weight: 600;
    white-space: nowrap;
  }
}

.table tr > * {
  padding-inline: 0.75rem;
  overflow: hidden;
  text-align: left;
  text-overflow: ellipsis;

  &:first-child {
    padding-left: 1.25rem;
  }

  &:last-child {
    padding-right: 1.25rem;
  }

  &[data-numeric] {
    text-align: right;
  }
}

.sort {
  display: inline-flex;
  gap: 0.25rem;
  align-items: center;
  height: 2.25rem;
  padding: 0;
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
  cursor: pointer;
}

.row {
  & > td {
    height: 3rem;
    padding-block: 0.25rem;
    border-top: 1px solid var(--line);
    overflow-wrap: anywhere;
  }

  &:first-child > td {
    border-top-color: transparent;
  }

  &[data-opens] {
    cursor: pointer;

    &:hover {
      background: var(--ground);
    }
  }
}

.opener {
  display: block;
  width: 100%;
  font: inherit;
  font-weight: 600;
}

@media print {
  .scroller {
    max-height: none;
    overflow: visible;
  }

  .table th {
    position: static;
  }

  .row > td {
    height: auto;
  }
}
