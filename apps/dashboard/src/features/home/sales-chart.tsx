import '@mantine/charts/styles.layer.css';
import type { Home } from '@food-basket/api/staff';
import type { Sheet } from '@food-basket/sheets';
import { BarChart } from '@mantine/charts';
import { useFormat } from '../../data/coop.tsx';
import { ExportMenu } from '../../ui/export-menu.tsx';
import { Section } from '../../ui/section.tsx';

const SERIES = [
  { name: 'baskets_cents', label: 'Baskets', color: 'var(--leaf)' },
  { name: 'extras_cents', label: 'Extras', color: 'var(--carrot)' },
  { name: 'orders_cents', label: 'Trade orders', color: 'var(--mantine-color-gray-4)' },
] as const;

function toSheet(sales: Home['sales']): Sheet {
  return {
    columns: [
      { header: 'Week of', kind: 'date' },
      ...SERIES.map(({ label }) => ({ header: label, kind: 'money' as const })),
    ],
    rows: sales.map((week) => [week.week, ...SERIES.map(({ name }) => week[name])]),
  };
}

export default function SalesChart({ sales }: { sales: Home['sales'] }) {
  const { day, money, number, currencySign } = useFormat();
  const totals = sales.map((week) => SERIES.reduce((sum, { name }) => sum + week[name], 0));
  if (totals.every((total) => total === 0)) return null;
  return (
    <Section
      title="Sales by week"
      about={`${money(totals.at(-1) ?? 0)} for this week so far, and ${money(totals.at(-2) ?? 0)} last week`}
      actions={<ExportMenu name="Sales by week" sheet={() => toSheet(sales)} />}
    >
      <BarChart
        h={280}
        type="stacked"
        data={sales.map((week) => ({ ...week, week: day(week.week).replace(/^\S+ /, '') }))}
        dataKey="week"
        series={[...SERIES]}
        withLegend
        tickLine="none"
        textColor="var(--muted)"
        gridColor="var(--line)"
        valueFormatter={money}
        yAxisProps={{ width: 72, tickFormatter: (cents) => currencySign + number(cents / 100) }}
        barChartProps={{ title: 'Sales by week' }}
      />
    </Section>
  );
}
