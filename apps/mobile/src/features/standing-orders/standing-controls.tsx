import type { StandingOrder } from '@food-basket/api';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { useWrite } from '@/data/use-write';
import { Button } from '@/ui/button';
import { confirm } from '@/ui/confirm';
import { Row } from '@/ui/layout';
import { useTexts } from './texts';

export function StandingControls({
  order: { id, paused },
  onEnded,
}: {
  order: StandingOrder;
  onEnded: () => void;
}) {
  const t = useTexts();
  const label = t(paused ? 'resume' : 'pause');
  const pausing = useWrite('updateStandingOrder', { action: label });
  const ending = useWrite('endStandingOrder', { action: t('end'), onDone: onEnded });

  async function end() {
    const question = {
      title: t('endQuestion'),
      details: [t('placedStay')],
      confirmLabel: t('confirmEnd'),
      danger: true,
    };
    if (await confirm(question)) ending.send({ params: { id } });
  }

  return (
    <Row wrap>
      <Button
        grow
        kind="secondary"
        icon={paused ? Play : Pause}
        label={label}
        disabled={pausing.disabled}
        onPress={() => pausing.send({ params: { id }, body: { paused: !paused } })}
      />
      <Button
        grow
        kind="danger"
        label={t('end')}
        busy={ending.busy}
        disabled={ending.disabled}
        onPress={end}
      />
    </Row>
  );
}
