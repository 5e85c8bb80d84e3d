import type { Balance } from '@food-basket/api';
import { router } from 'expo-router';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useState } from 'react';
import { useFormats } from '@/data/use-formats';
import { useRead } from '@/data/use-read';
import { Badge } from '@/ui/badge';
import { Card } from '@/ui/card';
import { Chip } from '@/ui/chips';
import { Column, Row } from '@/ui/layout';
import { Scroll } from '@/ui/list';
import { MenuRow } from '@/ui/menu-row';
import { Screen } from '@/ui/screen';
import { Empty, Loaded } from '@/ui/states';
import { Text } from '@/ui/text';
import { standingOf } from './balance-row';
import { EntriesCard, HowToPay } from './parts';
import { useTexts } from './texts';

export function BalanceScreen() {
  const t = useTexts();
  const read = useRead('getBalance');
  return (
    <Screen back title={t('balance')} read={read}>
      <Loaded read={read}>
        {(balance) => (
          <Scroll onRefresh={read.refresh}>
            <Standing balance={balance} />
            <HowToPay instructions={balance.payment_instructions} />
            <History balance={balance} />
          </Scroll>
        )}
      </Loaded>
    </Screen>
  );
}

function Standing({ balance: { balance_cents, due_cents } }: { balance: Balance }) {
  const t = useTexts();
  const { money } = useFormats();
  return (
    <Card ground="paleLeaf" border="paleLeaf">
      <Column>
        <Text color="muted">{t(standingOf(balance_cents))}</Text>
        <Text variant="title">{money(Math.abs(balance_cents))}</Text>
      </Column>
      {due_cents > 0 && <Badge tone="warning" label={t('dueNow', { amount: money(due_cents) })} />}
      {due_cents === 0 && balance_cents > 0 && <Text variant="detail">{t('nothingDue')}</Text>}
    </Card>
  );
}

function History({ balance: { entries, statements } }: { balance: Balance }) {
  const t = useTexts();
  const formats = useFormats();
  const parts = [
    ...(statements.length > 0 ? (['statements'] as const) : []),
    ...(entries.length > 0 ? (['recent'] as const) : []),
  ];
  const [chosen, choose] = useState<string>();
  const shown = parts.find((part) => part === chosen) ?? parts[0];
  if (!shown) return <Empty picture="receipt" title={t('empty')} detail={t('emptyHint')} />;
  return (
    <>
      <Row wrap role="radiogroup" aria-label={t('menu')}>
        {parts.map((part) => (
          <Chip key={part} label={t(part)} selected={part === shown} onPress={() => choose(part)} />
        ))}
      </Row>
      {shown === 'recent' ? (
        <EntriesCard entries={entries} formats={formats} />
      ) : (
        <Card>
          {statements.map(({ id, month, number, balance_cents }) => (
            <MenuRow
              key={id}
              icon={ReceiptText}
              label={formats.month(month)}
              detail={`${t('number', { number })} · ${formats.money(balance_cents)}`}
              onPress={() => router.push(`/statement/${id}`)}
            />
          ))}
        </Card>
      )}
    </>
  );
}
