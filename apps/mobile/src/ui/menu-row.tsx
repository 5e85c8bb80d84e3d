import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Pressable } from 'react-native';
import { Icon, type IconShape } from './icon';
import { Column, Row } from './layout';
import { Text } from './text';
import { pressedLook, touchTarget, useStacked } from './theme';

type Props = { icon: IconShape; label: string; detail?: string | null; onPress?: () => void };

/** A fact or a setting in a card. With `onPress` it leads somewhere. */
export function MenuRow({ icon, label, detail, onPress }: Props) {
  const stacked = useStacked();
  const content = (
    <Row gap="md" style={{ minHeight: touchTarget }}>
      {!stacked && <Icon icon={icon} color="leaf" size={22} />}
      <Column grow>
        <Text bold>{label}</Text>
        {detail ? (
          <Text variant="detail" color="muted">
            {detail}
          </Text>
        ) : null}
      </Column>
      {onPress && <Icon icon={ChevronRight} color="muted" />}
    </Row>
  );
  if (!onPress) return content;
  return (
    <Pressable
      role="button"
      onPress={() => void onPress()}
      style={({ pressed }) => pressed && pressedLook}
    >
      {content}
    </Pressable>
  );
}
