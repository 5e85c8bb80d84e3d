import { NativeSelect, SimpleGrid } from '@mantine/core';
import { leadWords, timeWords } from './schedule-words.ts';

const HALF_HOURS = Array.from({ length: 48 }, (_, index) => {
  const halves = index + 1;
  return `${String(Math.floor(halves / 2)).padStart(2, '0')}:${halves % 2 ? '30' : '00'}`;
});

interface Cutoff {
  lead_days: number;
  cutoff_time: string;
}

interface Props {
  label: string;
  maxDays: number;
  value: Cutoff;
  onChange: (change: Partial<Cutoff>) => void;
}

/** When orders or baskets close: so many days before, at a time of day. */
export function CutoffFields({ label, maxDays, value, onChange }: Props) {
  const times = [...new Set([...HALF_HOURS, value.cutoff_time])].sort();
  return (
    <SimpleGrid cols={2}>
      <NativeSelect
        label={label}
        data={Array.from({ length: maxDays + 1 }, (_, days) => ({
          value: String(days),
          label: leadWords(days),
        }))}
        value={value.lead_days}
        onChange={(event) => onChange({ lead_days: Number(event.currentTarget.value) })}
      />
      <NativeSelect
        label="At"
        data={times.map((time) => ({ value: time, label: timeWords(time) }))}
        value={value.cutoff_time}
        onChange={(event) => onChange({ cutoff_time: event.currentTarget.value })}
      />
    </SimpleGrid>
  );
}
