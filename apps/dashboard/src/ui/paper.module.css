.paper {
  padding: 1.5rem;
  border: 1px solid var(--line);
  border-radius: var(--mantine-radius-lg);
  background: var(--surface);
  overflow-wrap: anywhere;

  & > header {
    display: flex;
    gap: 1.5rem;
    justify-content: space-between;
    margin-bottom: 1em;

    & p {
      margin: 0;
      color: var(--muted);
    }

    & > p {
      flex: 0 0 auto;
      max-width: 50%;
      text-align: right;
    }

    & b {
      color: var(--ink);
    }
  }

  & h2 {
    margin: 0;
    font: 600 1.5em / 1.25 var(--mantine-font-family-headings);
  }

  & h3 {
    margin: 1.2em 0 0.3em;
    font: 600 1.15em / 1.3 var(--mantine-font-family-headings);
  }
}

.table {
  width: 100%;
  border-collapse: collapse;
  font-variant-numeric: tabular-nums;
  overflow-wrap: anywhere;

  & tr > * {
    padding: 0.45em 0.6em;
    border-bottom: 1px solid var(--line);
    text-align: left;
    vertical-align: baseline;

    &:first-child {
      padding-left: 0;
    }

    &:last-child {
      padding-right: 0;
    }
  }

  & th {
    font-weight: 600;
  }

  & thead th {
    border-bottom-color: var(--muted);
    color: var(--muted);
    font-size: 0.87em;
  }

  & [data-numeric] {
    width: 1%;
    white-space: nowrap;
    padding-left: 1.2em;
    text-align: right;
  }
}

.tick {
  display: flex;
  gap: 0.55em;
  align-items: baseline;
  cursor: pointer;

  & input {
    flex: none;
    width: 1.1em;
    height: 1.1em;
    margin: 0;
    font: inherit;
    accent-color: var(--leaf);
    translate: 0 0.18em;
  }

  & :checked + span {
    color: var(--muted);
    text-decoration: line-through;
  }
}

.names {
  margin: 0;
  padding: 0;
  columns: 13em;
  list-style: none;

  & li {
    padding-block: 0.25em;
    break-inside: avoid;
  }
}

.standard {
  margin: 0 0 0.5em;
  padding: 0.6em 0.9em;
  border: 1px solid var(--line);
  border-radius: 0.7em;
  background: var(--ground);
}

.units {
  display: flex;
  flex-wrap: wrap;
  gap: 0.1em 1.2em;
}

.quiet {
  color: var(--muted);
  font-weight: 400;
}

.note {
  display: block;
  color: var(--carrot-ink);
  font-weight: 600;
  white-space: pre-wrap;
}

.less {
  color: var(--tomato);
  font-weight: 600;
}

@media screen {
  .paper {
    content-visibility: auto;
    contain-intrinsic-size: auto 40rem;
  }
}

@media screen and (pointer: coarse) {
  .tick {
    padding-block: 0.7em;
  }

  .table .tick {
    margin-block: -0.45em;
  }
}

@media print {
  .paper {
    padding: 0;
    border: 0;
    font-size: 10pt;
    line-height: 1.35;
  }

  .table tr > * {
    padding-block: 0.3em;
  }
}
