import { memo } from 'react';
import { count } from '../../data/words.ts';
import paper from '../../ui/paper.module.css';
import { Paper, PaperTable, Tick } from '../../ui/paper.tsx';
import { type Arranged, type Stop, signed, type Units } from './arrange.ts';
import type { ReportProps } from './reports.ts';
import { useGradually } from './use-gradually.ts';

export function PackingSheets({ day }: ReportProps) {
  const stops = day.stops.filter((stop) => stop.baskets.length > 0);
  return useGradually(stops, 1).map((stop) => <PackingSheet key={stop.id} day={day} stop={stop} />);
}

const PackingSheet = memo(({ day, stop }: { day: Arranged; stop: Stop }) => {
  const different = stop.baskets.filter((basket) => basket.changes.length > 0);
  const plans = day.standards.flatMap((plan) => {
    const baskets = stop.baskets.filter((basket) => basket.plan_id === plan.plan_id);
    const plain = baskets.filter((basket) => basket.changes.length === 0);
    return baskets.length > 0 ? { ...plan, baskets, plain } : [];
  });
  const about = [count(stop.baskets.length, 'basket'), stop.address].filter(Boolean).join(' · ');

  return (
    <Paper kind="Packing sheet" title={stop.name} about={about} date={day.date}>
      {plans.map((plan) => (
        <div key={plan.plan_id} className={paper.standard}>
          <b>
            {plan.name} × {plan.baskets.length}
          </b>
          {plan.lines.length > 0 ? <UnitList units={plan.lines} /> : <div>Nothing is planned.</div>}
        </div>
      ))}
      {different.length > 0 && (
        <>
          <h3>Different from the standard: {different.length}</h3>
          <PaperTable label="Different from the standard">
            <thead>
              <tr>
                <th style={{ width: '30%' }}>Member at {stop.name}</th>
                <th style={{ width: '14%' }}>Basket</th>
                <th>Add or leave out</th>
              </tr>
            </thead>
            <tbody>
              {different.map((basket) => (
                <tr key={basket.id}>
                  <th scope="row">
                    <Tick id={basket.id}>{basket.name}</Tick>
                  </th>
                  <td>{basket.plan_name}</td>
                  <td>
                    <UnitList units={basket.changes} isSigned />
                  </td>
                </tr>
              ))}
            </tbody>
          </PaperTable>
        </>
      )}
      {plans
        .filter(({ plain }) => plain.length > 0)
        .map((plan) => (
          <div key={plan.plan_id}>
            <h3>
              Standard {plan.name} at {stop.name}: {plan.plain.length}
            </h3>
            <ul className={paper.names}>
              {plan.plain.map((basket) => (
                <li key={basket.id}>
                  <Tick id={basket.id}>{basket.name}</Tick>
                </li>
              ))}
            </ul>
          </div>
        ))}
    </Paper>
  );
});

function UnitList({ units, isSigned }: { units: Units; isSigned?: boolean }) {
  return (
    <div className={paper.units}>
      {units.map(({ id, name, unit, qty }) => (
        <span key={id} className={qty < 0 ? paper.less : undefined}>
          <b>{isSigned ? signed(qty) : qty}</b> {name}{' '}
          {unit && <span className={paper.quiet}>({unit}) </span>}
        </span>
      ))}
    </div>
  );
}
