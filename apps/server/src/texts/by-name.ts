const collator = new Intl.Collator('en', { sensitivity: 'base', numeric: true });

/** Names are sorted here rather than in SQL, where the two databases disagree about case and accents. */
export function byName(a: { name: string }, b: { name: string }): number {
  return collator.compare(a.name, b.name);
}
