body {
  background: var(--ground);
}

:root {
  --control-height: 2.5rem;
}

/* Fingers in the packing shed need larger targets than a mouse does. */
@media (pointer: coarse) {
  :root {
    --control-height: 3rem;
  }
}

.mantine-Button-root {
  --button-height-sm: var(--control-height);
}

/* A hairline is too faint to show where a field is at night. */
:where([data-mantine-color-scheme="dark"])
  .mantine-Input-wrapper:where([data-variant="default"]:not([data-error], :focus-within)) {
  --input-bd: color-mix(in srgb, var(--line), var(--muted) 35%);
}

.mantine-Input-wrapper {
  --input-height-sm: var(--control-height);
}

.mantine-ActionIcon-root {
  --ai-size-lg: calc(var(--control-height) - 0.25rem);
}

.mantine-InputWrapper-label {
  margin-bottom: 0.25rem;
}

.mantine-Badge-root {
  flex-shrink: 0;
  letter-spacing: 0;
}

.mantine-Modal-content {
  scroll-padding-block: 5.5rem;
  border: 1px solid var(--line);
}

.mantine-Modal-title,
.mantine-Drawer-title {
  font: 600 1.375rem / 1.3 var(--mantine-font-family-headings);
}

.mantine-SegmentedControl-root[class] {
  background: var(--sunken);
}

.mantine-SegmentedControl-indicator[class] {
  background: var(--surface);
}

.mantine-Table-table {
  font-variant-numeric: tabular-nums;
}

.lucide {
  flex-shrink: 0;
}

/* No page size is set, so the printer's own paper, A4 or Letter, is used. */
@page {
  margin: 14mm;
}

@media print {
  body {
    background: none;
  }

  .no-print.no-print,
  .mantine-Notifications-root {
    display: none;
  }

  .print-page + .print-page {
    break-before: page;
  }

  tr {
    break-inside: avoid;
  }

  h1,
  h2,
  h3 {
    break-after: avoid;
  }
}
