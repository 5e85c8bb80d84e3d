import { IMPORT_FIELDS, type ImportKind } from '@food-basket/api/staff';
import { Badge, Group } from '@mantine/core';
import { call } from '../../data/client.ts';
import { ExportMenu } from '../../ui/export-menu.tsx';
import { Section } from '../../ui/section.tsx';

const GUIDES = {
  products: {
    needed: ['name', 'price'],
    about:
      'A new product needs only a name and a price. A row updates the product with its code, or else with its name and unit.',
  },
  people: {
    needed: ['email', 'name'],
    about:
      'A new person needs only an e-mail and a name. A row updates the person with its e-mail. Nobody is sent anything.',
  },
};

export function ColumnGuide({ kind }: { kind: ImportKind }) {
  const { needed, about } = GUIDES[kind];
  const fields = Object.entries(IMPORT_FIELDS[kind]).filter(([field]) => field !== 'stock_seen');
  return (
    <Section
      title="Columns"
      about={`${about} An empty cell changes nothing. Your headers can have any names, or you can start from an export.`}
      actions={<ExportMenu name={kind} sheet={() => call('getExport', { query: { kind } })} />}
    >
      <Group gap="xs">
        {fields.map(([field, label]) => (
          <Badge key={field} color={needed.includes(field) ? 'leaf' : 'gray'}>
            {label}
            {needed.includes(field) && ' (needed)'}
          </Badge>
        ))}
      </Group>
    </Section>
  );
}
