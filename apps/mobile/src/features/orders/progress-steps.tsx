import { ORDER_PROGRESS, type OrderProgress } from '@food-basket/api';
import { View } from 'react-native';
import { Row } from '@/ui/layout';
import { radius, useColors } from '@/ui/theme';

/** How far the packers have got. The badge above it says the same in words. */
export function ProgressSteps({ progress }: { progress: OrderProgress }) {
  const { leaf, line } = useColors();
  const reached = ORDER_PROGRESS.indexOf(progress);
  return (
    <Row aria-hidden gap="xs">
      {ORDER_PROGRESS.map((step, index) => (
        <View
          key={step}
          style={{
            flex: 1,
            height: 6,
            borderRadius: radius.pill,
            backgroundColor: index <= reached ? leaf : line,
          }}
        />
      ))}
    </Row>
  );
}
