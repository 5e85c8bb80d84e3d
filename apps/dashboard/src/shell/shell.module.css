.shell {
  display: grid;
  grid-template-columns: 14.5rem minmax(0, 1fr);
  min-height: 100dvh;
}

.sidebar {
  position: sticky;
  top: 0;
  height: 100dvh;
  overflow-y: auto;
  background: var(--surface);
  border-right: 1px solid var(--line);
}

.bar {
  display: none;
}

.main {
  width: 100%;
  max-width: 90rem;
  margin-inline: auto;
  padding: 2rem 2rem 1.5rem;
  outline: none;
}

.skip {
  position: fixed;
  z-index: 300;
  margin: 0.5rem;
}

.skip:not(:focus) {
  translate: 0 -200%;
}

.sign {
  font: 600 1.125rem / 1.2 var(--mantine-font-family-headings);
  overflow-wrap: anywhere;
  text-wrap: balance;
}

.navigation {
  display: flex;
  flex-direction: column;
  min-height: 100dvh;
}

.section {
  margin: 0.75rem 0.75rem 0.125rem;
  color: var(--muted);
  font-size: var(--mantine-font-size-xs);
}

.link {
  display: flex;
  gap: 0.75rem;
  align-items: center;
  width: 100%;
  min-height: calc(var(--control-height) - 0.5rem);
  padding: 0 0.75rem;
  border-radius: 2rem;
  color: var(--ink);
  font-size: var(--mantine-font-size-sm);
  text-decoration: none;

  & svg {
    color: var(--muted);
  }

  &:hover {
    background: var(--sunken);
  }

  &[aria-current="page"] {
    background: var(--pale-leaf);
    color: var(--leaf);
    font-weight: 600;

    & svg {
      color: inherit;
    }
  }
}

@media (max-width: 68rem) {
  .shell {
    display: block;
  }

  .sidebar {
    display: none;
  }

  .bar {
    position: sticky;
    top: 0;
    z-index: 100;
    display: flex;
    gap: 0.75rem;
    align-items: center;
    padding: 0.25rem 1rem;
    background: var(--surface);
    border-bottom: 1px solid var(--line);
  }

  .main {
    padding: 1.5rem;
  }
}

@media print {
  .shell {
    display: block;
    min-height: 0;
  }

  .main {
    max-width: none;
    padding: 0;
  }
}
