import { soldOn } from '@food-basket/rules';
import type { Sheet } from '@food-basket/sheets';
import type { Arranged } from './arrange.ts';
import { boxesAt } from './boxes.ts';
import { HARVEST_FIGURES } from './harvest-report.tsx';

const headers = (...names: string[]) => names.map((header) => ({ header }));

export function harvestSheet({ harvest }: Arranged): Sheet {
  const figures = Object.keys(HARVEST_FIGURES) as (keyof typeof HARVEST_FIGURES)[];
  return {
    columns: headers('Category', 'Product', 'Unit', ...Object.values(HARVEST_FIGURES), 'To pack'),
    rows: harvest.map((line) => [
      line.category_name,
      line.name,
      line.unit,
      ...figures.map((figure) => line[figure]),
      line.packed_qty,
    ]),
  };
}

/** A row for each product of each basket, so that a spreadsheet can sum them any way. */
export function basketsSheet({ stops, standards }: Arranged): Sheet {
  const rows = stops.flatMap((stop) =>
    stop.baskets.flatMap(({ name: member, plan_id, plan_name, changes }) => {
      const standard = standards.find((plan) => plan.plan_id === plan_id)?.lines ?? [];
      const products = new Map([...standard, ...changes].map((line) => [line.id, line]));
      return [...products.values()].map(({ id, name, unit }) => {
        const [usual = 0, change = 0] = [standard, changes].map(
          (units) => units.find((line) => line.id === id)?.qty,
        );
        return [stop.name, member, plan_name, name, unit, usual + change, change];
      });
    }),
  );
  return {
    columns: headers('Pickup point', 'Member', 'Basket', 'Product', 'Unit', 'To pack', 'Change'),
    rows,
  };
}

export function ordersSheet({ stops }: Arranged): Sheet {
  const rows = stops.flatMap((stop) =>
    stop.orders.flatMap((order) =>
      order.lines.flatMap((line) =>
        soldOn(line).map(({ product_id, qty, unit_price_cents }) => [
          stop.name,
          order.client_name,
          ...(product_id === line.product_id
            ? [line.name, line.unit, line.note]
            : [line.substitute_name ?? '', line.substitute_unit ?? '', `Instead of ${line.name}`]),
          qty,
          unit_price_cents,
          qty * unit_price_cents,
        ]),
      ),
    ),
  );
  return {
    columns: [
      ...headers('Pickup point', 'Client', 'Product', 'Unit', 'Note', 'To pack'),
      { header: 'Price', kind: 'money' },
      { header: 'Amount', kind: 'money' },
    ],
    rows,
  };
}

export function boxesSheet({ stops }: Arranged): Sheet {
  return {
    columns: headers('Pickup point', 'Name', 'Phone', 'What', 'Changes'),
    rows: stops
      .flatMap(boxesAt)
      .map(({ place, name, phone, what, changes }) => [
        place,
        name,
        phone,
        what,
        changes.join(', '),
      ]),
  };
}
