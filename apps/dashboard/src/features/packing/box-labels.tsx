import { SegmentedControl } from '@mantine/core';
import { useLocalStorage } from '@mantine/hooks';
import { useFormat } from '../../data/coop.tsx';
import { type Box, boxesAt } from './boxes.ts';
import classes from './labels.module.css';
import type { ReportProps } from './reports.ts';
import { useGradually } from './use-gradually.ts';

const STOCKS = {
  a4: { label: 'A4: 14 labels of 99.1 × 38.1 mm', perSheet: 14 },
  letter: { label: 'Letter: 10 labels of 4 × 2 in', perSheet: 10 },
};
type Stock = keyof typeof STOCKS;

/** What three lines of the smaller label hold. */
const ROOM = 140;

export function BoxLabels({ day }: ReportProps) {
  const [stock, setStock] = useLocalStorage<Stock>({ key: 'label-stock', defaultValue: 'a4' });
  const date = useFormat().day(day.date);
  const sheets = Map.groupBy(day.stops.flatMap(boxesAt), (_, index) =>
    Math.floor(index / STOCKS[stock].perSheet),
  );
  return (
    <>
      <SegmentedControl
        aria-label="Label sheets"
        className="no-print"
        size="md"
        data={Object.entries(STOCKS).map(([value, { label }]) => ({
          value: value as Stock,
          label,
        }))}
        value={stock}
        onChange={setStock}
      />
      {useGradually([...sheets], 2).map(([index, boxes]) => (
        <ul key={index} className={classes.sheet} data-stock={stock}>
          {boxes.map((box) => (
            <li key={box.id} className={classes.label}>
              <div className={classes.name}>{box.name}</div>
              <div className={classes.where}>
                {date} · {box.what} · <b>{box.place}</b>
              </div>
              <div className={classes.changes}>{changesThatFit(box)}</div>
            </li>
          ))}
        </ul>
      ))}
    </>
  );
}

function changesThatFit({ changes }: Box) {
  // A quantity stays on the line of its product.
  const text = changes.map((change) => change.replace(' ', '\u00a0')).join(' · ');
  return text.length > ROOM ? `${changes.length} changes: see the packing sheet` : text;
}
