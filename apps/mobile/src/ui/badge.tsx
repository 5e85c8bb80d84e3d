import { Icon, type IconShape } from './icon';
import { Row } from './layout';
import { Text } from './text';
import { radius, space, useColors } from './theme';
import { type Tone, tones } from './tones';

type Props = { label: string; tone?: Tone; icon?: IconShape };

export function Badge({ label, tone = 'neutral', icon }: Props) {
  const { ground, ink } = tones[tone];
  return (
    <Row
      gap="xs"
      style={{
        alignSelf: 'flex-start',
        backgroundColor: useColors()[ground],
        borderRadius: radius.control,
        paddingHorizontal: space.sm + 2,
        paddingVertical: space.xs,
      }}
    >
      {icon && <Icon icon={icon} color={ink} size={14} />}
      <Text bold variant="caption" color={ink}>
        {label}
      </Text>
    </Row>
  );
}
