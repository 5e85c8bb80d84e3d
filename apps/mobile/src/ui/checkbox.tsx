import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import type { ReactNode } from 'react';
import { Pressable } from 'react-native';
import { Icon } from './icon';
import { Column, Row } from './layout';
import { pressedLook, touchTarget } from './theme';

type Props = {
  checked: boolean;
  onChange: (checked: boolean) => void;
  disabled?: boolean;
  children: ReactNode;
};

export function Checkbox({ checked, onChange, disabled, children }: Props) {
  return (
    <Pressable
      role="checkbox"
      aria-checked={checked}
      disabled={disabled}
      onPress={() => onChange(!checked)}
      style={({ pressed }) => pressed && pressedLook}
    >
      <Row gap="md" style={{ minHeight: touchTarget }}>
        <Icon icon={checked ? SquareCheck : Square} color={checked ? 'leaf' : 'muted'} size={22} />
        <Column grow>{children}</Column>
      </Row>
    </Pressable>
  );
}
