import type { Entry } from '@food-basket/api';
import { Fragment } from 'react';
import type { Formats } from '@/i18n/formats';
import { Card, Divider } from '@/ui/card';
import { Column, Row } from '@/ui/layout';
import { Heading, Text } from '@/ui/text';
import { useTexts } from './texts';

type AmountProps = { label: string; amount: string; small?: boolean; bold?: boolean };

export function AmountRow({ label, amount, small, bold }: AmountProps) {
  const look = small ? ({ variant: 'detail', color: 'muted' } as const) : { bold };
  return (
    <Row stack spread gap="xs">
      <Text {...look}>{label}</Text>
      <Text {...look} style={{ flexShrink: 0 }}>
        {amount}
      </Text>
    </Row>
  );
}

export function EntriesCard({ entries, formats }: { entries: Entry[]; formats: Formats }) {
  const t = useTexts();
  if (entries.length === 0) return null;
  return (
    <Card>
      {entries.map(({ id, title, date, note, lines, amount_cents }, index) => (
        <Fragment key={id}>
          {index > 0 && <Divider />}
          <Column>
            <AmountRow
              bold
              label={`${title} · ${formats.shortDay(date)}`}
              amount={formats.money(amount_cents)}
            />
            {note ? (
              <Text variant="detail" color="muted">
                {note}
              </Text>
            ) : null}
            {lines
              .filter((line) => lines.length > 1 || line.name !== title)
              .map((line) => (
                <AmountRow
                  small
                  key={`${line.name} ${line.qty} ${line.unit_price_cents}`}
                  label={line.qty === 1 ? line.name : `${line.qty} × ${line.name}`}
                  amount={line.is_free ? t('free') : formats.money(line.amount_cents)}
                />
              ))}
          </Column>
        </Fragment>
      ))}
    </Card>
  );
}

/** Selectable, so that an account number can be copied into a banking app. */
export function HowToPay({ instructions }: { instructions: string }) {
  const t = useTexts();
  if (!instructions) return null;
  return (
    <Card>
      <Heading>{t('howToPay')}</Heading>
      <Text selectable>{instructions}</Text>
    </Card>
  );
}
