import { ORDER_PROGRESS, type OrderProgress } from '@food-basket/api';
import { View } from 'react-native';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { radius, useColors, useStacked } from '@/ui/theme';
import { useTexts } from './texts';

/** How far the packers have got, and what is to come. The badge above it is what is read aloud. */
export function ProgressSteps({ progress }: { progress: OrderProgress }) {
  const t = useTexts();
  const { leaf, line } = useColors();
  const stacked = useStacked();
  const reached = ORDER_PROGRESS.indexOf(progress);
  return (
    <Row aria-hidden gap="xs" style={{ alignItems: 'flex-start' }}>
      {ORDER_PROGRESS.map((step, index) => (
        <Column key={step} gap="xs" style={{ flex: 1 }}>
          <View
            style={{
              height: 6,
              borderRadius: radius.pill,
              backgroundColor: index <= reached ? leaf : line,
            }}
          />
          {!stacked && (
            <Text variant="tab" color={index <= reached ? 'leaf' : 'muted'}>
              {t(step)}
            </Text>
          )}
        </Column>
      ))}
    </Row>
  );
}
