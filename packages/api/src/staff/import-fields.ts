export const IMPORT_KINDS = ['products', 'people'] as const;
export type ImportKind = (typeof IMPORT_KINDS)[number];

export const IMPORT_LIMITS = {
  bytes: 10 * 1024 * 1024,
  unpackedBytes: 80 * 1024 * 1024,
  rows: 25_000,
  columns: 100,
};

/** What an import can fill, by the header that an export gives it, with its name on screen. */
export const IMPORT_FIELDS = {
  products: {
    name: 'Name',
    category: 'Category',
    unit: 'Unit',
    price: 'Price',
    stock: 'Stock',
    for_baskets: 'For baskets',
    for_trade: 'For trade',
    active: 'Active',
    stock_seen: 'Stock when exported',
    code: 'Code',
    description: 'Description',
    origin: 'Origin',
    allergens: 'Allergens',
    tax_rate: 'Tax rate',
  },
  people: {
    email: 'E-mail',
    name: 'Name',
    role: 'Role',
    pickup_point: 'Pickup point',
    phone: 'Phone',
    plan: 'Plan',
    start_date: 'Start date',
    active: 'Active',
    first_name: 'First name',
    last_name: 'Last name',
  },
} as const;

export type ImportField<Kind extends ImportKind = ImportKind> = Kind extends unknown
  ? keyof (typeof IMPORT_FIELDS)[Kind]
  : never;

export const fieldsOf = <Kind extends ImportKind>(kind: Kind) =>
  Object.keys(IMPORT_FIELDS[kind]) as ImportField<Kind>[];
