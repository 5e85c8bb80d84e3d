import { bytes } from '@food-basket/api';
import { allEndpoints } from '@food-basket/api/staff';
import { TOTP } from 'otpauth';
import { PASSWORD } from '../../kit/makers.ts';
import { createProps, PHOTO, uniqueName } from './props.ts';

/** Which record a path's parameter names, by the segment before it. */
const PARAMS = {
  away: 'away',
  balances: 'member',
  baskets: 'basket',
  categories: 'category',
  closures: 'closure',
  entries: 'entry',
  memberships: 'member',
  notices: 'notice',
  orders: 'order',
  people: 'member',
  'pickup-points': 'pickupPoint',
  pictures: 'photo',
  plans: 'plan',
  products: 'product',
  recipes: 'recipe',
  repeats: 'repeat',
  'standing-orders': 'standingOrder',
  statements: 'statement',
  writes: 'write',
};

/** Values for the fields whose type alone does not give a good one. The first match counts. */
const FIELDS = [
  [/^product_id/, (props) => props.id('product')],
  [/^(member|recipient|person)_id/, (props) => props.id('member')],
  [/^client_id/, (props) => props.id('chef')],
  [/^category_id/, (props) => props.id('category')],
  [/^pickup_point_id/, (props) => props.id('pickupPoint')],
  [/^plan_id/, (props) => props.id('plan')],
  [/basket_id/, (props) => props.id('basket')],
  [/^order_id/, (props) => props.id('order')],
  [/^month$/, async (props) => (await props.statement()).month],
  [/^email$/, () => `${uniqueName().replace(' ', '')}@example.org`],
  [/password$/, () => PASSWORD],
  [/^edit_cutoff$/, (props) => `${props.day(8)}T18:00:00Z`],
  [/date$|^from$|^to$/, (props) => props.day(10)],
];

const lines = async (props) => [{ product_id: await props.id('product'), qty: 2 }];

const forChef = async (props) => ({ params: { id: await props.id('chef') } });
const withLink = async (props) => ({ body: await props.passwordLink() });
const withProductList = () => ({
  body: Buffer.from(`name,category,unit,price,stock\n${uniqueName()},${uniqueName()},kg,2.40,5\n`),
});

/** What differs from the guess. A route whose example fails needs a line here. */
const SPECIAL = {
  signIn: async (props) => ({ body: { email: (await props.member()).email } }),
  // It works only in a co-op with no staff.
  setUp: () => ({ status: 404 }),
  cancelBasket: async (props) => ({ params: { id: await props.id('laterBasket') } }),
  placeOrder: async (props) => ({ body: { lines: await lines(props) } }),
  readCalendarFeed: async (props) => ({
    params: { secret: (await props.calendarFeed()).url.split('/').at(-2) },
  }),
  downloadBackup: async (props) => ({ params: { name: (await props.backup()).name } }),
  // The same photo is stored only once.
  uploadPhoto: () => ({ body: Buffer.concat([PHOTO, Buffer.from(uniqueName())]) }),
  openPasswordLink: withLink,
  setPassword: withLink,
  listOrdersFor: forChef,
  listStandingOrdersFor: forChef,
  placeOrderFor: forChef,
  previewImport: withProductList,
  applyImport: withProductList,
  createBasket: (props) => ({ body: { edit_cutoff: `${props.day(8)}T18:00:00Z` } }),
  async confirmTwoStep({ staff, coop }) {
    const body = { current_password: PASSWORD };
    const { key } = await (await staff()).call('startTwoStep', { body });
    return { body: { code: new TOTP({ secret: key }).generate({ timestamp: +coop.now() }) } };
  },
  closeMonth: async (props) => ({ body: await props.openMonth() }),
  setOrderProgress: () => ({ body: { progress: 'ready' } }),
  setShortage: async (props) => ({
    body: { cuts: [{ id: await props.id('basket'), missing_qty: 1 }] },
  }),
  changeStock: () => ({ body: { delta: 3 } }),
  createClosure: async (props) => ({ body: { pickup_point_id: await props.id('pickupPoint') } }),
  orderCategories: async (props) => ({
    body: { ids: (await props.coop.staff.call('listStaffCategories')).items.map(({ id }) => id) },
  }),
  deactivatePickupPoint: async (props) => ({
    body: { move_to: await props.id('otherPickupPoint') },
  }),
};

const OWNER = {
  anyone: 'member',
  'signed-in': 'member',
  profile: 'member',
  member: 'member',
  trade: 'chef',
  staff: 'staff',
};

/** A value for a joi description: its required fields, or with `whole` its optional ones too. */
export async function sample(props, described, name = '', whole = false) {
  const { type, keys = {}, items, flags, allow, rules = [] } = described;
  if (type === 'array') return [await sample(props, items[0], name, whole)];
  if (type === 'object') {
    const value = {};
    for (const [key, field] of Object.entries(keys)) {
      if (whole || field.flags?.presence === 'required')
        value[key] = await sample(props, field, key, whole);
    }
    return value;
  }
  if (flags?.only) return allow[0];
  if (type === 'boolean') return true;
  if (type === 'number')
    return Math.max(1, rules.find((rule) => rule.name === 'min')?.args.limit ?? 1);
  return FIELDS.find(([pattern]) => pattern.test(name))?.[1](props) ?? uniqueName();
}

/** What is given is not made a second time, since making it may have an effect of its own. */
async function sampleBeside(props, described, given = {}) {
  const others = Object.entries(described.keys ?? {}).filter(([key]) => !(key in given));
  return { ...(await sample(props, { ...described, keys: Object.fromEntries(others) })), ...given };
}

/** A request that works, made from the endpoint's schemas, and the person for whom it works. */
export async function exampleOf(coop, name) {
  const endpoint = allEndpoints[name];
  const props = createProps(coop);
  const {
    status = 200,
    owner = OWNER[endpoint.access],
    ...special
  } = (await SPECIAL[name]?.(props)) ?? {};

  const request = { params: { ...special.params } };
  for (const [, segment, param] of endpoint.path.matchAll(/([\w-]+)\/:(\w+)/g)) {
    if (param in request.params) continue;
    if (!PARAMS[segment])
      throw new Error(`Say in examples.ts what follows /${segment}/ in ${name}`);
    request.params[param] = await props.id(PARAMS[segment]);
  }
  for (const part of ['query', 'body'].filter((part) => endpoint[part])) {
    request[part] =
      endpoint[part] === bytes
        ? (special[part] ?? PHOTO)
        : await sampleBeside(props, endpoint[part].describe(), special[part]);
  }
  return { endpoint, props, request, status, owner: await props[owner]() };
}
