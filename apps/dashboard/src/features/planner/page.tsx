import { addDays, lastDayOf, monthOf, weekOf } from '@food-basket/rules';
import { Button, Card } from '@mantine/core';
import { CalendarDays } from 'lucide-react';
import { useState } from 'react';
import { Link } from 'react-router';
import { useCoop, useFormat } from '../../data/coop.tsx';
import { useList } from '../../data/use-read.ts';
import { useWrite } from '../../data/use-write.ts';
import { count } from '../../data/words.ts';
import { confirm } from '../../ui/confirm.tsx';
import { useLeaveWarning } from '../../ui/form/leave-warning.ts';
import { MonthStepper } from '../../ui/month-stepper.tsx';
import { Page } from '../../ui/page.tsx';
import { Empty, Loaded } from '../../ui/states.tsx';
import { showFailure } from '../../ui/toast.ts';
import { useDrafts } from './use-drafts.ts';
import { WeekEditor } from './week-editor.tsx';
import { WeekStrip } from './week-strip.tsx';

/** In a month's last days, the next delivery to plan is in the month after. */
const DAYS_AHEAD = 4;

export default function PlannerPage() {
  const { today } = useCoop();
  const { day } = useFormat();
  const [month, setMonth] = useState(monthOf(addDays(today, DAYS_AHEAD)));
  const [chosen, setChosen] = useState('');
  const list = useList('listDeliveries', { query: { from: `${month}-01`, to: lastDayOf(month) } });
  const drafts = useDrafts();
  const isDirty = drafts.unsaved.length > 0;
  useLeaveWarning(() => isDirty);
  const preview = useWrite('previewContents', { refresh: false });
  const write = useWrite('setContents', {
    done: ({ baskets }) => `Contents saved for ${count(baskets, 'basket')}`,
  });

  async function save() {
    const [wrong] = drafts.unreadable;
    if (wrong) return showFailure(`Check the quantity of ${wrong.name} on ${day(wrong.date)}`);
    const request = { body: { deliveries: drafts.unsaved } };
    const losing = await preview.run(request);
    if (!losing) return;
    const question = {
      title: 'Take back some extras?',
      body: 'A basket holds at most 10 of a product. The extras beyond that go back to stock, and those members are told.',
      people: losing.members,
      action: 'Save contents',
    };
    if (losing.members > 0 && !(await confirm(question))) return;
    if (!(await write.run(request))) return;
    await list.mutate();
    drafts.clear();
  }

  return (
    <Page
      title="Planner"
      about="What each delivery holds, what that is worth, and how much it takes."
      help="planner"
      actions={
        <>
          <MonthStepper month={month} onChange={setMonth} />
          {isDirty && (
            <Button variant="default" onClick={drafts.clear}>
              Discard
            </Button>
          )}
          <Button disabled={!isDirty} loading={preview.pending || write.pending} onClick={save}>
            Save contents
          </Button>
        </>
      }
    >
      <Loaded query={list}>
        {(all) => {
          const weeks = Map.groupBy(all, ({ date }) => weekOf(date));
          for (const [week, deliveries] of weeks)
            if (deliveries.every(({ date }) => monthOf(date) !== month)) weeks.delete(week);
          const listed = [...weeks.values()].flat();
          const next = listed.find((delivery) => delivery.is_open) ?? listed[0];
          if (!next) return <NoDeliveries />;
          const week = weeks.has(chosen) ? chosen : weekOf(next.date);
          return (
            <>
              <WeekStrip weeks={weeks} selected={week} drafts={drafts} onSelect={setChosen} />
              <WeekEditor key={week} deliveries={weeks.get(week) ?? []} drafts={drafts} />
            </>
          );
        }}
      </Loaded>
    </Page>
  );
}

function NoDeliveries() {
  return (
    <Card>
      <Empty
        icon={CalendarDays}
        title="No deliveries in this month"
        action={
          <Button variant="default" component={Link} to="/plans">
            Go to Basket plans
          </Button>
        }
      >
        Deliveries follow from basket plans.
      </Empty>
    </Card>
  );
}
