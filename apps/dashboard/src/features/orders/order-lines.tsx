import type { OrderDetail, OrderLine } from '@food-basket/api';
import { suppliedTotal } from '@food-basket/rules';
import { useFormat } from '../../data/coop.tsx';
import { withUnit } from '../../data/words.ts';
import classes from '../../ui/paper.module.css';
import { PaperTable, Tick } from '../../ui/paper.tsx';

/** An order as it is packed: what is supplied, the chef's notes, and any substitutes. */
export function OrderLines({ order }: { order: OrderDetail }) {
  const { money } = useFormat();
  return (
    <PaperTable label="Lines">
      <thead>
        <tr>
          <th>To pack</th>
          <th data-numeric>Price</th>
          <th data-numeric>Amount</th>
        </tr>
      </thead>
      <tbody>
        {order.lines.map((line) => (
          <tr key={line.product_id}>
            <td>
              <Tick id={`${order.id}/${line.product_id}`}>
                <b>{line.supplied_qty} ×</b> {withUnit(line)}
                {line.note && <span className={classes.note}>“{line.note}”</span>}
                <Shortfall line={line} />
              </Tick>
            </td>
            <td data-numeric>{money(line.unit_price_cents)}</td>
            <td data-numeric>{money(suppliedTotal([line]))}</td>
          </tr>
        ))}
        <tr>
          <th colSpan={2} scope="row">
            Total
          </th>
          <td data-numeric>
            <b>{money(order.total_cents)}</b>
          </td>
        </tr>
      </tbody>
    </PaperTable>
  );
}

function Shortfall({ line }: { line: OrderLine }) {
  const { money } = useFormat();
  const { substitute_name: name, substitute_unit: unit = '' } = line;
  const missing = line.qty - line.supplied_qty;
  if (missing === 0) return null;
  return (
    <span className={`${classes.note} ${classes.less}`}>
      {missing} of {line.qty} short.
      {name &&
        ` Instead: ${missing} × ${withUnit({ name, unit })} at ${money(line.substitute_price_cents ?? 0)}`}
    </span>
  );
}
