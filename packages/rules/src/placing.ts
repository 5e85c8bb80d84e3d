interface Line {
  product_id: string;
  qty: number;
}

/** The ids of the products that are wanted in greater number than there are. */
export function beyondStock(
  lines: readonly Line[],
  stockOf: (productId: string) => number,
): string[] {
  return lines.filter((line) => line.qty > stockOf(line.product_id)).map((line) => line.product_id);
}

/** What is left of a saved order today: sold-out lines are dropped and the others clamped. */
export function fitToStock<L extends Line>(
  lines: readonly L[],
  stockOf: (productId: string) => number,
): L[] {
  return lines
    .map((line) => ({ ...line, qty: Math.min(line.qty, stockOf(line.product_id)) }))
    .filter((line) => line.qty > 0);
}

/** How the placed lines fall short of the wanted ones. */
export function shortfall<L extends Line>(wanted: readonly L[], placed: readonly Line[]) {
  const placedQty = new Map(placed.map((line) => [line.product_id, line.qty]));
  const compared = wanted.map((line) => ({
    ...line,
    placed_qty: placedQty.get(line.product_id) ?? 0,
  }));
  return {
    removed: compared.filter((line) => line.qty > 0 && line.placed_qty === 0),
    reduced: compared.filter((line) => line.placed_qty > 0 && line.placed_qty < line.qty),
  };
}
