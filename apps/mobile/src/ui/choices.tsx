import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { Pressable } from 'react-native';
import { Icon } from './icon';
import { Column } from './layout';
import { Text } from './text';
import { pressedLook, radius, space, touchTarget, useColors } from './theme';

type Props<Value> = {
  label: string;
  options: { value: Value; label: string; detail?: string | null }[];
  value: Value | null | undefined;
  onChoose: (value: Value) => void;
  disabled?: boolean;
};

/** A list of which one entry is chosen. */
export function Choices<Value extends string>(props: Props<Value>) {
  const colors = useColors();
  return (
    <Column role="radiogroup" aria-label={props.label} gap="xs">
      {props.options.map(({ value, label, detail }) => {
        const chosen = value === props.value;
        return (
          <Pressable
            key={value}
            role="radio"
            aria-checked={chosen}
            disabled={props.disabled}
            onPress={() => props.onChoose(value)}
            style={({ pressed }) => [
              {
                minHeight: touchTarget,
                flexDirection: 'row',
                alignItems: 'center',
                gap: space.md,
                padding: space.md,
                borderRadius: radius.control,
                backgroundColor: chosen ? colors.paleLeaf : undefined,
              },
              (pressed || props.disabled) && pressedLook,
            ]}
          >
            <Icon
              icon={chosen ? CircleCheck : Circle}
              color={chosen ? 'leaf' : 'muted'}
              size={22}
            />
            <Column grow>
              <Text bold={chosen}>{label}</Text>
              {detail ? (
                <Text variant="detail" color="muted">
                  {detail}
                </Text>
              ) : null}
            </Column>
          </Pressable>
        );
      })}
    </Column>
  );
}
