import type { Usual } from '@food-basket/api';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { Chip } from '@/ui/chips';
import { Row } from '@/ui/layout';
import { useNarrow } from '@/ui/theme';
import { TEXT_INSET } from './line-row';
import { useTexts } from './texts';

export function UsualOffer({
  usual: { qty, note },
  onPress,
}: {
  usual: Usual;
  onPress: () => void;
}) {
  const t = useTexts();
  const label = note ? t('asLastTimeWithNote', { qty, note }) : t('asLastTime', { qty });
  return (
    <Row style={{ paddingLeft: useNarrow() ? 0 : TEXT_INSET }}>
      <Chip role="button" icon={RotateCcw} label={label} onPress={onPress} />
    </Row>
  );
}
