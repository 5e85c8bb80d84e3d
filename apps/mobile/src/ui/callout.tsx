import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { IconButton } from './button';
import { Card } from './card';
import { Icon, type IconShape } from './icon';
import { Column, Row } from './layout';
import { Text } from './text';
import { useTexts } from './texts';
import { radius, space, useStacked } from './theme';
import { type Tone, tones } from './tones';

type Props = {
  title: string;
  /** Each entry is a line under the title. */
  details?: string[];
  tone?: Tone;
  icon?: IconShape;
  onDismiss?: () => void;
  children?: ReactNode;
};

/** A message that stays on the screen, where a toast would be missed. */
export function Callout({ title, details, tone = 'warning', icon, onDismiss, children }: Props) {
  const t = useTexts();
  const stacked = useStacked();
  const { ground, ink } = tones[tone];
  return (
    <Card
      role="alert"
      ground={ground}
      border={ground}
      style={{ borderRadius: radius.control, padding: space.md, gap: space.sm }}
    >
      <Row gap="md">
        {icon && !stacked && <Icon icon={icon} color={ink} />}
        <Column grow>
          <Text bold variant="detail" color={ink}>
            {title}
          </Text>
          {details?.map((detail) => (
            <Text key={detail} variant="detail">
              {detail}
            </Text>
          ))}
        </Column>
        {onDismiss && <IconButton icon={X} label={t('dismiss')} onPress={onDismiss} />}
      </Row>
      {children}
    </Card>
  );
}
