.body {
  padding-bottom: 0;
}

.footer {
  position: sticky;
  bottom: 0;
  z-index: 3;
  margin: 1.5rem -1.5rem 0;
  padding: 1rem 1.5rem;
  background: var(--surface);
  border-top: 1px solid var(--line);
}
