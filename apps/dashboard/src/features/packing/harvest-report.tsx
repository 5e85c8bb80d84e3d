import type { HarvestLine } from '@food-basket/api/staff';
import { memo } from 'react';
import { useFormat } from '../../data/coop.tsx';
import { count } from '../../data/words.ts';
import paper from '../../ui/paper.module.css';
import { Paper, PaperTable, Tick } from '../../ui/paper.tsx';
import { Picture } from '../../ui/picture.tsx';
import classes from './packing.module.css';
import type { ReportProps } from './reports.ts';
import { useGradually } from './use-gradually.ts';

export const HARVEST_FIGURES = {
  default_qty: 'Baskets',
  added_qty: 'Extras',
  trade_qty: 'Trade',
  missing_qty: 'Short',
  substitute_qty: 'Substitute',
} as const;

type Figure = keyof typeof HARVEST_FIGURES;
const WITH_SHORTAGES = Object.keys(HARVEST_FIGURES) as Figure[];
const AS_ORDERED = WITH_SHORTAGES.slice(0, 3);

export function HarvestReport({ day, onShortage }: ReportProps) {
  const figures = day.harvest.some((line) => line.missing_qty > 0) ? WITH_SHORTAGES : AS_ORDERED;
  const categories = Map.groupBy(useGradually(day.harvest, 25), (line) => line.category_name);
  return (
    <Paper
      kind="Harvest"
      title="Harvest totals"
      about={`${count(day.harvest.length, 'product')}, for every pickup point`}
      date={day.date}
    >
      <PaperTable label="Harvest totals">
        <thead>
          <tr>
            <th>Product</th>
            {figures.map((figure) => (
              <th key={figure} data-numeric>
                {HARVEST_FIGURES[figure]}
              </th>
            ))}
            <th data-numeric>To pack</th>
            <td className="no-print" />
          </tr>
        </thead>
        {[...categories].map(([category, lines]) => (
          <tbody key={category}>
            <tr className={classes.category}>
              <th colSpan={figures.length + 2} scope="rowgroup">
                {category}
              </th>
              <td className="no-print" />
            </tr>
            {lines.map((line) => (
              <HarvestRow
                key={line.id}
                date={day.date}
                line={line}
                figures={figures}
                onShortage={onShortage}
              />
            ))}
          </tbody>
        ))}
      </PaperTable>
    </Paper>
  );
}

interface RowProps extends Pick<ReportProps, 'onShortage'> {
  date: string;
  line: HarvestLine;
  figures: Figure[];
}

const HarvestRow = memo(({ date, line, figures, onShortage }: RowProps) => {
  const { number } = useFormat();
  return (
    <tr className={classes.product}>
      <th scope="row">
        <Tick id={`${date}/${line.id}`}>
          <span className="no-print">
            <Picture picture={line.picture} size={32} />
          </span>{' '}
          {line.name} <span className={paper.quiet}>{line.unit}</span>
        </Tick>
      </th>
      {figures.map((figure) => (
        <td key={figure} data-numeric className={figure === 'missing_qty' ? paper.less : undefined}>
          {line[figure] > 0 && `${figure === 'missing_qty' ? '−' : ''}${number(line[figure])}`}
        </td>
      ))}
      <td data-numeric>
        <b>{number(line.packed_qty)}</b>
      </td>
      <td data-numeric className="no-print">
        {line.default_qty + line.added_qty + line.trade_qty > 0 && (
          <button
            type="button"
            className={classes.short}
            aria-label={`Short? ${line.name}`}
            onClick={() => onShortage(line)}
          >
            Short?
          </button>
        )}
      </td>
    </tr>
  );
});
