export const balanceOf = (person) => person.call('getBalance', {});

export const closeMonth = (coop, month) => coop.staff.call('closeMonth', { body: { month } });

export function record(coop, person, kind, amount_cents, more = {}) {
  return coop.staff.call('recordEntry', {
    body: { person_id: person.id, kind, amount_cents, ...more },
  });
}

/** Oldest first. */
export async function statementsOf(person) {
  const { statements } = await balanceOf(person);
  return Promise.all(
    statements.toReversed().map(({ id }) => person.call('getStatement', { params: { id } })),
  );
}

/** `lines` are pairs of a product and a quantity. Gives the order's id. */
export async function order(chef, pickup_date, lines) {
  const body = {
    pickup_date,
    lines: lines.map(([product, qty]) => ({ product_id: product.id, qty })),
  };
  return (await chef.call('placeOrder', { body })).order_id;
}

export const voidOrder = (coop, id) => coop.staff.call('voidOrder', { params: { id }, body: {} });

/** Leaves one basket or order without some units of a product. */
export function fallShort(coop, date, product, id, missing_qty, more = {}) {
  return coop.staff.call('setShortage', {
    body: { date, product_id: product.id, cuts: [{ id, missing_qty }], ...more },
  });
}
