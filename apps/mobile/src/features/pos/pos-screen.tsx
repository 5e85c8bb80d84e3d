import { router } from 'expo-router';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Trash from 'lucide-react-native/icons/trash';
import { useRead } from '@/data/use-read';
import { useTexts as useTabTexts } from '@/navigation/texts';
import { Button, IconButton } from '@/ui/button';
import { confirm } from '@/ui/confirm';
import { Row } from '@/ui/layout';
import { Screen } from '@/ui/screen';
import { Loaded } from '@/ui/states';
import { withUnits } from './lines';
import { ProductList } from './product-list';
import { RunningTotal } from './running-total';
import { chooseDate, edits, type Saved, select, useSaved, useSelection } from './selection';
import { useTexts } from './texts';
import { type Catalog, useCatalog } from './use-catalog';

// This screen never reads the selection, so that a press on plus leaves the list alone.
export function PosScreen() {
  const title = useTabTexts()('pos');
  const catalog = useCatalog();
  const saved = useSaved();
  const orders = useRead('listOrders');
  const refresh = () => Promise.all([catalog.refresh(), orders.refresh()]);
  return (
    <Screen
      title={title}
      read={{ path: catalog.path, refresh }}
      actions={<ClearButton saved={saved} />}
      footer={catalog.data && <AcceptBar catalog={catalog.data} saved={saved} />}
    >
      <Loaded read={catalog}>
        {(data) => <ProductList catalog={data} saved={saved} onRefresh={refresh} />}
      </Loaded>
    </Screen>
  );
}

type BarProps = { catalog: Catalog; saved: Saved };

function SelectionTotal({ catalog, saved }: BarProps) {
  return <RunningTotal lines={withUnits(useSelection(saved).lines).map(catalog.today)} />;
}

function AcceptBar({ catalog, saved }: BarProps) {
  const t = useTexts();
  const isEmpty = edits.usePart((edited) => withUnits((edited ?? saved).lines).length === 0);
  return (
    <Row wrap gap="sm">
      <SelectionTotal catalog={catalog} saved={saved} />
      <Button
        grow
        icon={ArrowRight}
        label={t('accept')}
        disabled={isEmpty}
        onPress={() => router.navigate('/summary')}
      />
    </Row>
  );
}

function ClearButton({ saved }: { saved: Saved }) {
  const t = useTexts();
  const hasLines = edits.usePart((edited) => (edited ?? saved).lines.length > 0);
  async function clear() {
    const details = saved.id ? [t('savedStays')] : [];
    const question = { title: t('clearQuestion'), details, confirmLabel: t('clear'), danger: true };
    if (!(await confirm(question))) return;
    select(saved, () => []);
    chooseDate(null);
  }
  return hasLines && <IconButton icon={Trash} label={t('clear')} onPress={clear} />;
}
