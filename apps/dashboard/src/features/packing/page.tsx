import type { PackingDay } from '@food-basket/api/staff';
import { isDate } from '@food-basket/rules';
import { TextInput } from '@mantine/core';
import { useState } from 'react';
import { useCoop, useFormat } from '../../data/coop.tsx';
import { useList, useRead } from '../../data/use-read.ts';
import { count } from '../../data/words.ts';
import { DayTile, DayTiles } from '../../ui/day-tiles.tsx';
import { Page } from '../../ui/page.tsx';
import { Loaded } from '../../ui/states.tsx';
import { DayReports } from './day-reports.tsx';
import { useChoice } from './use-choice.ts';

const DAYS_SHOWN = 5;
const EVERY_MINUTE = { refreshInterval: 60_000 };

const workOn = ({ baskets, orders }: PackingDay) =>
  [baskets > 0 && count(baskets, 'basket'), orders > 0 && count(orders, 'order')]
    .filter(Boolean)
    .join(', ');

export default function PackingPage() {
  const { today } = useCoop();
  const format = useFormat();
  const [chosen, choose] = useChoice('date');
  const [halfTyped, setHalfTyped] = useState<string>();
  const days = useList('listPackingDays', {}, EVERY_MINUTE);
  const date = isDate(chosen) ? chosen : days.data && (days.data[0]?.date ?? today);
  const list = useRead('getPackingList', date ? { query: { date } } : null, EVERY_MINUTE);

  function type(text: string) {
    setHalfTyped(text);
    if (isDate(text)) choose(text);
  }

  return (
    <Page
      title="Packing"
      about="What to harvest, pack and hand over, and what fell short."
      help="packing"
      actions={
        <TextInput
          type="date"
          aria-label="Date"
          value={halfTyped ?? date ?? ''}
          onChange={(event) => type(event.currentTarget.value)}
          onBlur={() => setHalfTyped(undefined)}
        />
      }
    >
      <Loaded query={days}>
        {(coming) => (
          <>
            {coming.length > 0 && (
              <DayTiles label="Days">
                {coming.slice(0, DAYS_SHOWN).map((day) => (
                  <DayTile
                    key={day.date}
                    title={day.date === today ? 'Today' : format.day(day.date)}
                    detail={workOn(day)}
                    isCurrent={day.date === date}
                    onClick={() => choose(day.date)}
                  />
                ))}
              </DayTiles>
            )}
            <Loaded query={list}>{(found) => <DayReports key={found.date} list={found} />}</Loaded>
          </>
        )}
      </Loaded>
    </Page>
  );
}
