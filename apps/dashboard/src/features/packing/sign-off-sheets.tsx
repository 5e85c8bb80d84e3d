import { memo } from 'react';
import { Paper, PaperTable } from '../../ui/paper.tsx';
import type { Stop } from './arrange.ts';
import { boxesAt } from './boxes.ts';
import classes from './packing.module.css';
import type { ReportProps } from './reports.ts';
import { useGradually } from './use-gradually.ts';

export function SignOffSheets({ day }: ReportProps) {
  return useGradually(day.stops, 1).map((stop) => (
    <SignOffSheet key={stop.id} stop={stop} date={day.date} />
  ));
}

// It lies open at the pickup point, so it has no phone numbers.
const SignOffSheet = memo(({ stop, date }: { stop: Stop; date: string }) => (
  <Paper kind="Sign-off sheet" title={stop.name} about={stop.opening_hours} date={date}>
    <PaperTable label="To be collected">
      <thead>
        <tr>
          <th style={{ width: '35%' }}>Collects at {stop.name}</th>
          <th style={{ width: '30%' }}>What</th>
          <th>Signature</th>
        </tr>
      </thead>
      <tbody>
        {boxesAt(stop).map(({ id, name, what, changes }) => (
          <tr key={id} className={classes.signature}>
            <th scope="row">{name}</th>
            <td>
              {what}
              {changes.length > 0 && ', with changes'}
            </td>
            <td />
          </tr>
        ))}
      </tbody>
    </PaperTable>
  </Paper>
));
