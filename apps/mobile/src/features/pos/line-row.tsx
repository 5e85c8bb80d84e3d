import type { Allergen } from '@food-basket/rules';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import { memo, type ReactNode } from 'react';
import { Pressable } from 'react-native';
import { Allergens } from '@/features/products/product-facts';
import { Icon } from '@/ui/icon';
import { Column, growing, Row } from '@/ui/layout';
import { Picture } from '@/ui/picture';
import { Text } from '@/ui/text';
import { pressedLook, space, touchTarget, useNarrow } from '@/ui/theme';

/** Where a row's text begins, after its picture. */
export const TEXT_INSET = 64;

type AboutProps = {
  name: string;
  picture: string | null;
  detail: string;
  allergens?: Allergen[];
  warning?: string;
  dimmed?: boolean;
  onPress?: () => void;
};

// Apart from the rest of the row, so that a press on plus does not draw it again.
const About = memo(function About({
  name,
  picture,
  detail,
  allergens,
  warning,
  dimmed,
  onPress,
}: AboutProps) {
  const narrow = useNarrow();
  const about = (
    <Row gap="md" style={{ minHeight: touchTarget }}>
      {!narrow && (
        <Column style={dimmed && { opacity: 0.35 }}>
          <Picture picture={picture} />
        </Column>
      )}
      <Column grow>
        <Text bold color={dimmed ? 'muted' : 'ink'}>
          {name}
        </Text>
        <Text variant="detail" color="muted">
          {detail}
        </Text>
        {allergens && <Allergens allergens={allergens} />}
        {warning && (
          <Text bold variant="caption" color="carrotInk">
            {warning}
          </Text>
        )}
      </Column>
    </Row>
  );
  if (!onPress) return <Column grow>{about}</Column>;
  return (
    <Pressable
      role="button"
      onPress={onPress}
      style={({ pressed }) => [growing, pressed && pressedLook]}
    >
      {about}
    </Pressable>
  );
});

type Props = AboutProps & {
  note: string | null;
  /** The stepper, or the line's total. */
  end: ReactNode;
  children?: ReactNode;
};

/** How a product looks wherever a chef meets it. */
export function LineRow({ note, end, children, ...about }: Props) {
  const narrow = useNarrow();
  return (
    <Column gap="sm" testID={`line-${about.name}`} style={{ paddingVertical: space.sm }}>
      <Row stack>
        <About {...about} />
        {end}
      </Row>
      {note && (
        <Row style={{ paddingLeft: narrow ? 0 : TEXT_INSET }}>
          <Icon icon={MessageSquareText} color="leaf" size={16} />
          <Text variant="detail" color="leaf">
            {note}
          </Text>
        </Row>
      )}
      {children}
    </Column>
  );
}
