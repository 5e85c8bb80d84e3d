import type { HarvestLine, PackingList } from '@food-basket/api/staff';
import { Card, Group, NativeSelect, SegmentedControl } from '@mantine/core';
import { PackageOpen, TriangleAlert } from 'lucide-react';
import { useMemo, useState } from 'react';
import { withUnit } from '../../data/words.ts';
import { ExportMenu } from '../../ui/export-menu.tsx';
import { Finder } from '../../ui/finder.tsx';
import { PrintButton } from '../../ui/print-button.tsx';
import { Empty } from '../../ui/states.tsx';
import { ShortageDialog } from '../shortages/shortage-dialog.tsx';
import { arrange } from './arrange.ts';
import classes from './packing.module.css';
import { HARVEST, REPORTS } from './reports.ts';
import { useChoice } from './use-choice.ts';
import { Warnings } from './warnings.tsx';

export function DayReports({ list }: { list: PackingList }) {
  const [reportId, setReportId] = useChoice('report');
  const [pointId, setPointId] = useChoice('point');
  const [short, setShort] = useState<HarvestLine>();
  const report = REPORTS.find(({ id }) => id === reportId) ?? HARVEST;

  const whole = useMemo(() => arrange(list), [list]);
  const stop = report === HARVEST ? undefined : whole.stops.find(({ id }) => id === pointId);
  const day = useMemo(() => (stop ? { ...whole, stops: [stop] } : whole), [whole, stop]);
  const { needs } = report;
  const isEmpty = !day.stops.some((each) => !needs || each[needs].length > 0);

  return (
    <>
      <Group gap="xs" className="no-print">
        <SegmentedControl
          aria-label="Report"
          size="md"
          mr="auto"
          data={REPORTS.map(({ id, label }) => ({ value: id, label }))}
          value={report.id}
          onChange={setReportId}
        />
        {report === HARVEST ? (
          <Finder
            aria-label="What fell short?"
            placeholder="What fell short?"
            leftSection={<TriangleAlert />}
            w={220}
            nothingFoundMessage="Nobody gets that on this day"
            items={list.harvest}
            nameOf={withUnit}
            onPick={setShort}
          />
        ) : (
          <NativeSelect
            aria-label="Pickup point"
            w={220}
            data={[
              { value: '', label: 'All pickup points' },
              ...whole.stops.map(({ id, name }) => ({ value: id, label: name })),
            ]}
            value={stop?.id ?? ''}
            onChange={(event) => setPointId(event.currentTarget.value)}
          />
        )}
        <ExportMenu name={`${report.label} ${day.date}`} sheet={() => report.toSheet(day)} />
        <PrintButton />
      </Group>
      <Warnings list={list} onShortage={setShort} />
      {isEmpty ? (
        <Card>
          <Empty icon={PackageOpen} title={`No ${needs ?? 'baskets or orders'} to pack`}>
            Choose another day{stop && ' or pickup point'}.
          </Empty>
        </Card>
      ) : (
        <div className={classes.report}>
          <report.View day={day} onShortage={setShort} />
        </div>
      )}
      {short && (
        <ShortageDialog date={list.date} product={short} onClose={() => setShort(undefined)} />
      )}
    </>
  );
}
