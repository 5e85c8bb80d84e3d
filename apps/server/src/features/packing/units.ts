/** Units by product id. */
export type Units = Map<string, number>;

export function addUnits(units: Units, productId: string | null | undefined, qty: number): void {
  if (productId && qty !== 0) units.set(productId, (units.get(productId) ?? 0) + qty);
}

/** What has to be added to `standard`, or below 0 taken from it, to make `wanted`. */
export function difference(wanted: Units, standard: Units = new Map()): Units {
  const changes = new Map(wanted);
  for (const [productId, qty] of standard) addUnits(changes, productId, -qty);
  return changes;
}

/** The contents that occur most often. Of two that tie, the fuller, since adding is easier than taking out. */
export function commonest(contents: readonly Units[]): Units {
  const size = ([units]: Units[]) => units?.values().reduce((sum, qty) => sum + qty, 0) ?? 0;
  const alike = Map.groupBy(contents, (units) => [...units].map(String).sort().join());
  const [most] = [...alike.values()].sort((a, b) => b.length - a.length || size(b) - size(a));
  return most?.[0] ?? new Map();
}
