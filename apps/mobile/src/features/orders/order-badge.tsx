import type { Order } from '@food-basket/api';
import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import Package from 'lucide-react-native/icons/package';
import PackageCheck from 'lucide-react-native/icons/package-check';
import Pencil from 'lucide-react-native/icons/pencil';
import { Badge } from '@/ui/badge';
import { useTexts } from './texts';

const looks = {
  saved: { icon: Pencil, tone: 'warning' },
  voided: { icon: Ban, tone: 'bad' },
  new: { icon: Check, tone: 'good' },
  packed: { icon: Package, tone: 'good' },
  ready: { icon: PackageCheck, tone: 'good' },
  collected: { icon: CheckCheck, tone: 'neutral' },
} as const;

function stageOf({ status, voided_at, progress }: Order) {
  if (status === 'saved') return status;
  return voided_at ? 'voided' : progress;
}

export function OrderBadge({ order }: { order: Order }) {
  const t = useTexts();
  const stage = stageOf(order);
  return <Badge label={t(stage)} {...looks[stage]} />;
}
