.grid {
  & tr > :not(:first-child) {
    text-align: right;
  }

  & tbody th {
    font-weight: 400;
  }
}

.worth {
  background: var(--ground);
  white-space: nowrap;
}
