import type { Statement } from '@food-basket/api';
import { statementSums } from '@food-basket/rules';
import { useLocalSearchParams } from 'expo-router';
import Printer from 'lucide-react-native/icons/printer';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { call, useOffline } from '@/data/call';
import { describeError } from '@/data/errors';
import { formatsFor, useFormats } from '@/data/use-formats';
import { useRead } from '@/data/use-read';
import { printPage } from '@/device/print';
import { Button } from '@/ui/button';
import { Card, Divider } from '@/ui/card';
import { Scroll } from '@/ui/list';
import { Screen } from '@/ui/screen';
import { Loaded } from '@/ui/states';
import { Heading } from '@/ui/text';
import { showError } from '@/ui/toast';
import { AmountRow, EntriesCard, HowToPay } from './parts';
import { useTexts } from './texts';

export function StatementScreen() {
  const t = useTexts();
  const { month } = useFormats();
  const { id } = useLocalSearchParams<{ id: string }>();
  const read = useRead('getStatement', { params: { id } });
  const { data } = read;
  return (
    <Screen
      back
      title={data ? month(data.month) : t('statement')}
      subtitle={data && `${t('statement')} ${t('number', { number: data.number })}`}
      read={read}
      footer={data && <PrintButton id={id} />}
    >
      <Loaded read={read}>{(statement) => <Contents statement={statement} />}</Loaded>
    </Screen>
  );
}

function Contents({ statement }: { statement: Statement }) {
  const t = useTexts();
  // A statement keeps the currency that it was issued in.
  const formats = formatsFor(useTranslation().i18n.language, statement.currency);
  const { money, percent } = formats;
  const { taxes } = statement;
  const { steps, total } = statementSums(statement);
  return (
    <Scroll>
      <Card ground="paleLeaf" border="paleLeaf">
        {steps.map(({ word, cents }) => (
          <AmountRow key={word} label={t(word)} amount={money(cents)} />
        ))}
        <Divider />
        <AmountRow bold label={t(total.word)} amount={money(total.cents)} />
      </Card>
      <EntriesCard entries={statement.entries} formats={formats} />
      {taxes.length > 0 && (
        <Card>
          <Heading>{t('taxIncluded')}</Heading>
          {taxes.map(({ tax_rate, gross_cents, tax_cents }) => (
            <AmountRow
              key={tax_rate}
              label={t('taxIn', { rate: percent(tax_rate), amount: money(gross_cents) })}
              amount={money(tax_cents)}
            />
          ))}
        </Card>
      )}
      <HowToPay instructions={statement.payment_instructions} />
    </Scroll>
  );
}

function PrintButton({ id }: { id: string }) {
  const t = useTexts();
  const [busy, setBusy] = useState(false);
  function print() {
    setBusy(true);
    call('printStatement', { params: { id } })
      .then(({ html }) => printPage(html))
      .catch((error) => showError(describeError(error)))
      .finally(() => setBusy(false));
  }
  return (
    <Button icon={Printer} label={t('print')} busy={busy} disabled={useOffline()} onPress={print} />
  );
}
