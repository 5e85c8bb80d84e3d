import { MAX_UNITS } from '@food-basket/rules';
import { StyleSheet, View } from 'react-native';
import { useColors } from '@/ui/theme';

const POSITIONS = Array.from({ length: MAX_UNITS }, (_, position) => position);

/** A block for each unit. Added ones also carry a dot, and the words beside them say the same. */
export function UnitBlocks({ included, added }: { included: number; added: number }) {
  const { sprout, carrot, soil, line } = useColors();
  const fills = {
    default: { backgroundColor: sprout, borderColor: sprout },
    added: { backgroundColor: carrot, borderColor: carrot },
    unused: { backgroundColor: soil, borderColor: line },
  };
  return (
    <View aria-hidden style={styles.blocks}>
      {POSITIONS.map((position) => {
        const beyondDefault = position < included + added ? 'added' : 'unused';
        const kind = position < included ? 'default' : beyondDefault;
        return (
          <View key={position} testID={`block-${kind}`} style={[styles.block, fills[kind]]}>
            {kind === 'added' && <View style={[styles.dot, { backgroundColor: soil }]} />}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  blocks: { flexDirection: 'row', gap: 3 },
  block: {
    flex: 1,
    height: 14,
    borderRadius: 4,
    borderWidth: 1,
    alignItems: 'center',
    justifyContent: 'center',
  },
  dot: { width: 4, height: 4, borderRadius: 2 },
});
