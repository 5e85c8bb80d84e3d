import type { Allergen } from '@food-basket/rules';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import type { ReactNode } from 'react';
import { Pressable } from 'react-native';
import { Allergens } from '@/features/products/product-facts';
import { Icon } from '@/ui/icon';
import { Column, growing, Row } from '@/ui/layout';
import { Picture } from '@/ui/picture';
import { Text } from '@/ui/text';
import { pressedLook, space, touchTarget, useNarrow } from '@/ui/theme';

/** Where a row's text begins, after its picture. */
export const TEXT_INSET = 64;

type Props = {
  name: string;
  picture: string | null;
  detail: string;
  allergens?: Allergen[];
  note: string | null;
  warning?: string;
  dimmed?: boolean;
  onPress?: () => void;
  /** The stepper, or the line's total. */
  end: ReactNode;
  children?: ReactNode;
};

/** How a product looks wherever a chef meets it. */
export function LineRow({
  name,
  picture,
  detail,
  allergens,
  note,
  warning,
  dimmed,
  onPress,
  end,
  children,
}: Props) {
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
  return (
    <Column gap="sm" testID={`line-${name}`} style={{ paddingVertical: space.sm }}>
      <Row stack>
        {onPress ? (
          <Pressable
            role="button"
            onPress={onPress}
            style={({ pressed }) => [growing, pressed && pressedLook]}
          >
            {about}
          </Pressable>
        ) : (
          <Column grow>{about}</Column>
        )}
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
