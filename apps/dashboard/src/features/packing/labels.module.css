.sheet {
  display: grid;
  grid-template-columns: repeat(2, minmax(0, 1fr));
  gap: 0.75rem;
  margin: 0;
  padding: 0;
  list-style: none;
}

.label {
  padding: 0.9rem 1.1rem;
  overflow: hidden;
  border: 1px solid var(--line);
  border-radius: var(--mantine-radius-md);
  background: var(--surface);
}

.name,
.where {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.name {
  font: 600 1.6em / 1.3 var(--mantine-font-family-headings);
}

.changes {
  margin-top: 0.3em;
  font-size: 0.9em;
}

@page a4-labels {
  size: A4;
  margin: 15.15mm 4.65mm 0;
}

@page letter-labels {
  size: letter;
  margin: 0.5in 0.156in 0;
}

@media print {
  /* On the sheets alone, a named page would leave a blank one of the other kind at the end. */
  body:has(.sheet[data-stock="a4"]) {
    page: a4-labels;
  }

  body:has(.sheet[data-stock="letter"]) {
    page: letter-labels;
  }

  .sheet {
    gap: 0;
    justify-content: space-between;
    font-size: 10pt;
    line-height: 1.3;

    & + & {
      break-before: page;
    }

    &[data-stock="a4"] {
      grid: auto-flow 38.1mm / 99.1mm 99.1mm;
    }

    &[data-stock="letter"] {
      grid: auto-flow 2in / 4in 4in;
    }
  }

  .label {
    align-content: center;
    padding: 0 5mm;
    border: 0;
  }
}
