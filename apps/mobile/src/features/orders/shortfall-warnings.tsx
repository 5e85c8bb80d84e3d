import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Callout } from '@/ui/callout';
import { shortfalls } from './consequences';
import { useTexts } from './texts';

export function ShortfallWarnings() {
  const t = useTexts();
  const all = shortfalls.useValue();
  return all.map(({ order_id, removed, reduced }) => {
    const changes = reduced.map(({ name, qty, placed_qty }) => `${name} ${qty} → ${placed_qty}`);
    return (
      <Callout
        key={order_id}
        icon={TriangleAlert}
        title={t('placedShort')}
        details={[
          ...(removed.length ? [t('removed', { names: removed.join(', ') })] : []),
          ...(changes.length ? [t('reduced', { changes: changes.join(', ') })] : []),
        ]}
        onDismiss={() => shortfalls.set(all.filter((other) => other.order_id !== order_id))}
      />
    );
  });
}
