import { readFileSync } from 'node:fs';
import { addDays, addMonths } from '@food-basket/rules';

export const PHOTO = readFileSync(
  new URL('../../../../mobile/assets/favicon.png', import.meta.url),
);

let count = 0;
let pastMonths = 0;
export const uniqueName = () => `Name ${++count}`;

/**
 * The records that example requests point to. `props.basket()` makes its record at the first call,
 * so each example has its own, and only those that it needs. `owned` lists the ids and secrets that
 * belong to its member or its chef.
 */
export function createProps(coop) {
  const owned = [];
  const day = (days) => addDays(coop.now().toISOString().slice(0, 10), days);
  const staff = (name, body, params?) => coop.staff.call(name, { body, params });
  const as = async (who, name, body, params?) => (await props[who]()).call(name, { body, params });
  const id = async (name) => (await props[name]()).id;
  const own = (record) => {
    owned.push(record.id);
    return record;
  };
  const order = async (name) => {
    const { order_id } = await as('chef', name, {
      lines: [{ product_id: await id('product'), qty: 2 }],
    });
    return own({ id: order_id });
  };
  const basket = async (days) =>
    own(
      await coop.addBasket(await props.member(), day(days), {
        lines: [{ product_id: await id('product'), default_qty: 1 }],
      }),
    );

  const makers = {
    member: async () => own(await coop.addMember()),
    chef: async () => own(await coop.addChef()),
    staff: () => coop.addStaff(),
    product: () => coop.addProduct(uniqueName()),
    category: () => staff('createCategory', { name: uniqueName() }),
    pickupPoint: () => staff('createPickupPoint', { name: uniqueName() }),
    otherPickupPoint: () => staff('createPickupPoint', { name: uniqueName() }),
    plan: () => staff('createPlan', { name: uniqueName(), price_cents: 2000, weekday: 4 }),
    closure: async () =>
      staff('createClosure', {
        from_date: day(40),
        to_date: day(41),
        pickup_point_id: await id('pickupPoint'),
      }),
    recipe: () =>
      staff('createRecipe', {
        title: uniqueName(),
        category: 'Soup',
        ingredients: [{ name: 'Leek', measure: '2' }],
        instructions: 'Simmer.',
      }),
    photo: () => staff('uploadPhoto', PHOTO),
    backup: () =>
      staff('createBackup')
        .then(() => staff('listBackups'))
        .then(({ items }) => items[0]),
    basket: () => basket(10),
    laterBasket: () => props.basket().then(() => basket(17)),
    order: () => order('placeOrder'),
    savedOrder: () => order('saveOrder'),
    notice: async () =>
      own(
        await staff('createNotice', {
          audience: 'member',
          title: 'Hello',
          body: 'For you',
          recipient_id: await id('member'),
        }),
      ),
    async repeat() {
      const lines = [{ product_id: await id('product'), added_qty: 1, repeat: true }];
      await as('member', 'saveBasket', { lines }, { id: await id('basket') });
      return props.product();
    },
    away: async () =>
      own(await as('member', 'createAwayPeriod', { from_date: day(50), to_date: day(52) })),
    async standingOrder() {
      const lines = [{ product_id: await id('product'), qty: 2 }];
      return own(await as('chef', 'createStandingOrder', { weekdays: [4], lines }));
    },
    async passwordLink() {
      const { items } = await staff('createPasswordLinks', { person_ids: [await id('member')] });
      return { secret: items[0].url.split('#')[1] };
    },
    entry: async () =>
      staff('recordEntry', { person_id: await id('member'), kind: 'fee', amount_cents: 100 }),
    /** One that is over, later than every closed one, and has something to bill. */
    async openMonth() {
      const month = addMonths('2024-01', pastMonths++);
      // Paid, so that no balance carries into the next example's month.
      for (const kind of ['fee', 'payment']) {
        await staff('recordEntry', {
          person_id: await id('member'),
          kind,
          amount_cents: 100,
          date: `${month}-15`,
        });
      }
      return { month };
    },
    async statement() {
      const query = await props.openMonth();
      await staff('closeMonth', query);
      const { items } = await coop.staff.call('listStatements', { query });
      const member = await id('member');
      return own({ ...query, ...items.find(({ person_id }) => person_id === member) });
    },
    calendarFeed: () => as('member', 'createCalendarFeed'),
    async write() {
      const idempotencyKey = uniqueName().replace(' ', '-');
      await (await props.member()).call(
        'updateProfile',
        { body: { language: 'fr' } },
        { idempotencyKey },
      );
      return own({ id: idempotencyKey });
    },
  };

  const made = {};
  const props = Object.fromEntries(
    Object.entries(makers).map(([name, make]) => [name, () => (made[name] ??= make())]),
  );
  return { ...props, id, day, owned, coop };
}
