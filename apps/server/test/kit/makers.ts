import { addDays } from '@food-basket/rules';
import { write } from '../../src/context.ts';
import { hashPassword } from '../../src/features/accounts/passwords.ts';
import { digest } from '../../src/features/accounts/secrets.ts';
import { startSession } from '../../src/features/accounts/sessions.ts';
import { createPerson } from '../../src/features/people/create-person.ts';
import { toInstant } from '../../src/time.ts';
import { checkedClient } from './client.ts';

export const PASSWORD = 'a-long-password';
export const ZONE = 'Europe/Madrid';
export const OCTOBER = ['2026-10-01', '2026-10-08', '2026-10-15', '2026-10-22', '2026-10-29'];

let passwordHash: Promise<string>;

/** A client for an existing account. Its session outlasts any move of the clock. */
export async function actAs(coop, email) {
  const { token, user } = await write(coop.services, async (context) => {
    const { tx } = context;
    const account = await tx
      .selectFrom('account')
      .selectAll()
      .where('email', '=', email)
      .executeTakeFirstOrThrow();
    const session = await startSession(context, account);
    await tx
      .updateTable('session')
      .set({ expires_at: '2999-01-01T00:00:00.000Z' })
      .where('token_hash', '=', digest(session.token))
      .execute();
    return session;
  });
  return { id: user.id, email, token, call: checkedClient(coop.url, token) };
}

export function makers(coop) {
  let count = 0;
  let category: Promise<{ id: string }>;

  /** Skips the staff call only to hash the one password once. */
  async function addPerson(role, fields = {}) {
    passwordHash ??= hashPassword(PASSWORD);
    count += 1;
    const person = {
      email: `${role}${count}@example.org`,
      display_name: `${role} ${count}`,
      role,
      pickup_point_id: coop.pickupPoint?.id,
      ...fields,
    };
    const hash = await passwordHash;
    const created = await write(coop.services, (context) => createPerson(context, person, hash));
    return { ...created, ...(await actAs(coop, person.email)), password: PASSWORD };
  }

  async function addProduct(name, fields = {}) {
    if (!('category_id' in fields))
      category ??= coop.staff.call('createCategory', { body: { name: 'Vegetables' } });
    const defaults = {
      unit: 'kg',
      price_cents: 150,
      stock: 40,
      for_baskets: true,
      for_trade: true,
    };
    return coop.staff.call('createProduct', {
      body: { name, category_id: (await category)?.id, ...defaults, ...fields },
    });
  }

  /** It costs 2000 cents and closes two days before, at 20:00. */
  function addBasket(member, delivery_date, fields = {}) {
    const edit_cutoff = toInstant(`${addDays(delivery_date, -2)}T20:00`, ZONE);
    return coop.staff.call('createBasket', {
      body: {
        member_id: member.id,
        delivery_date,
        edit_cutoff,
        price_cents: 2000,
        lines: [],
        ...fields,
      },
    });
  }

  return {
    addMember: (fields?) => addPerson('member', fields),
    addChef: (fields?) => addPerson('trade', fields),
    addStaff: (fields?) => addPerson('staff', fields),
    addProduct,
    addBasket,
    /** The five Thursdays of October 2026. */
    async addOctober(member, fields = {}) {
      const baskets = [];
      for (const date of OCTOBER) baskets.push(await addBasket(member, date, fields));
      return baskets;
    },
    actAs: (email) => actAs(coop, email),
    stockOf: async ({ id }) => (await coop.staff.call('getProduct', { params: { id } })).stock,
    changeProduct: ({ id }, body) => coop.staff.call('updateProduct', { params: { id }, body }),
    async setStock({ id }, count) {
      await coop.staff.call('changeStock', {
        params: { id },
        body: { count, seen: await coop.stockOf({ id }) },
      });
    },
  };
}
