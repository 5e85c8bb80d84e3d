import { MAX_UNITS } from '@food-basket/rules';
import { View } from 'react-native';
import { useColors } from '@/ui/theme';

const POSITIONS = Array.from({ length: MAX_UNITS }, (_, position) => position);

/** A block for each unit. Added ones also carry a dot, and the words beside them say the same. */
export function UnitBlocks({ included, added }: { included: number; added: number }) {
  const colors = useColors();
  const fills = { default: colors.sprout, added: colors.carrot, unused: colors.soil };
  return (
    <View aria-hidden style={{ flexDirection: 'row', gap: 3 }}>
      {POSITIONS.map((position) => {
        const beyondDefault = position < included + added ? 'added' : 'unused';
        const kind = position < included ? 'default' : beyondDefault;
        return (
          <View
            key={position}
            testID={`block-${kind}`}
            style={{
              flex: 1,
              height: 14,
              borderRadius: 4,
              alignItems: 'center',
              justifyContent: 'center',
              backgroundColor: fills[kind],
              borderWidth: 1,
              borderColor: kind === 'unused' ? colors.line : fills[kind],
            }}
          >
            {kind === 'added' && (
              <View
                style={{ width: 4, height: 4, borderRadius: 2, backgroundColor: colors.soil }}
              />
            )}
          </View>
        );
      })}
    </View>
  );
}
