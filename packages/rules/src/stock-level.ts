/** Stock at or under this is running low. */
export const LOW_STOCK = 5;

export function stockLevel(stock: number): 'sold-out' | 'low' | 'plenty' {
  if (stock === 0) return 'sold-out';
  return stock <= LOW_STOCK ? 'low' : 'plenty';
}
