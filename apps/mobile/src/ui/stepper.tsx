import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet, View } from 'react-native';
import { tick } from '@/device/haptics';
import { IconButton } from './button';
import { Text } from './text';
import { useTexts } from './texts';

type Props = {
  /** What is counted. The buttons read "Add <name>" and "Remove <name>". */
  name: string;
  value: number;
  min?: number;
  max: number;
  onStep: (step: 1 | -1) => void;
  disabled?: boolean;
};

export function Stepper({ name, value, min = 0, max, onStep, disabled }: Props) {
  const t = useTexts();
  const step = (by: 1 | -1) => {
    tick();
    onStep(by);
  };
  return (
    <View style={styles.stepper}>
      <IconButton
        icon={Minus}
        kind="secondary"
        label={t('remove', { name })}
        disabled={disabled || value <= min}
        onPress={() => step(-1)}
      />
      <Text
        bold
        center
        testID={`quantity-${name}`}
        aria-live="polite"
        color={value ? 'ink' : 'muted'}
        style={styles.quantity}
      >
        {value}
      </Text>
      <IconButton
        icon={Plus}
        kind={value > min ? 'primary' : 'secondary'}
        label={t('add', { name })}
        disabled={disabled || value >= max}
        onPress={() => step(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center' },
  quantity: { minWidth: 32, paddingHorizontal: 4, flexShrink: 0 },
});
