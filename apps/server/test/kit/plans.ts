/** Thursdays at 2000 cents, closing on Tuesday at 20:00. */
export function addPlan(coop, fields = {}) {
  return coop.staff.call('createPlan', {
    body: { name: 'Small', price_cents: 2000, weekday: 4, ...fields },
  });
}

export function setPlan(coop, members, plan, dates = {}) {
  return coop.staff.call('setMemberships', {
    body: { member_ids: members.map(({ id }) => id), plan_id: plan?.id ?? null, ...dates },
  });
}

/** `lines` are pairs of a product and its default units. */
export function setContents(coop, plan, date, lines, more = {}) {
  const contents = lines.map(([product, default_qty]) => ({ product_id: product.id, default_qty }));
  return coop.staff.call('setContents', {
    body: { deliveries: [{ plan_id: plan.id, date, lines: contents, ...more }] },
  });
}

export async function basketsOf(member) {
  return (await member.call('listBaskets', {})).items;
}

export async function basketOn(member, date) {
  const { id } = (await basketsOf(member)).find((basket) => basket.delivery_date === date);
  return member.call('getBasket', { params: { id } });
}

/** `lines` are pairs of a product and its extra units. */
export async function addExtras(member, date, lines) {
  const { id } = await basketOn(member, date);
  return member.call('saveBasket', {
    params: { id },
    body: { lines: lines.map(([product, added_qty]) => ({ product_id: product.id, added_qty })) },
  });
}

export async function cancelOn(member, date) {
  return member.call('cancelBasket', {
    params: { id: (await basketOn(member, date)).id },
    body: {},
  });
}

export async function noticesOf(person) {
  return (await person.call('listNotices', {})).items;
}
