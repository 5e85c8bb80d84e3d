import { linesTotal } from '@food-basket/rules';
import { useFormats } from '@/data/use-formats';
import { Column } from '@/ui/layout';
import { Text } from '@/ui/text';
import { useStacked } from '@/ui/theme';
import type { Line } from './lines';
import { useTexts } from './texts';

export function RunningTotal({ lines }: { lines: Line[] }) {
  const t = useTexts();
  const { money } = useFormats();
  const stacked = useStacked();
  const notes = lines.filter((line) => line.note).length;
  const counts = [
    t('lines', { count: lines.length }),
    ...(notes ? [t('notes', { count: notes })] : []),
  ];
  return (
    <Column grow>
      <Text variant="heading" testID="total">
        {money(linesTotal(lines))}
      </Text>
      {!stacked && (
        <Text variant="caption" color="muted">
          {counts.join(' · ')}
        </Text>
      )}
    </Column>
  );
}
