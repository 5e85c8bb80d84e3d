import type { Sheet } from '@food-basket/sheets';
import { Button, Menu } from '@mantine/core';
import { Download, FileSpreadsheet, FileText } from 'lucide-react';
import { useTransition } from 'react';
import { useCoop } from '../data/coop.tsx';
import { saveFile } from '../data/save-file.ts';
import { showFailure } from './toast.ts';

interface Props {
  /** Names the file and its sheet. */
  name: string;
  sheet: () => Sheet | Promise<Sheet>;
  size?: 'sm' | 'compact-sm';
}

/** Saves a list or a report as a spreadsheet. `DataTable` has one built in. */
export function ExportMenu({ name, sheet, size = 'sm' }: Props) {
  const { today } = useCoop();
  const [isSaving, start] = useTransition();

  async function save(format: 'xlsx' | 'csv') {
    const [{ toCsv, toXlsx }, content] = await Promise.all([
      import('@food-basket/sheets'),
      sheet(),
    ]);
    const file = format === 'csv' ? toCsv(content, { bom: true }) : await toXlsx(content, name);
    const dated = /\d{4}-\d\d/.test(name) ? name : `${name} ${today}`;
    saveFile(`${dated.toLowerCase().replace(/[^\p{L}\p{N}]+/gu, '-')}.${format}`, file as BlobPart);
  }
  const saving = (format: 'xlsx' | 'csv') => () => start(() => save(format).catch(showFailure));

  return (
    <Menu position="bottom-end" withInitialFocusPlaceholder={false}>
      <Menu.Target>
        <Button
          variant="default"
          size={size}
          leftSection={<Download />}
          loading={isSaving}
          aria-label={`Export ${name}`}
          className="no-print"
        >
          Export
        </Button>
      </Menu.Target>
      <Menu.Dropdown>
        <Menu.Item leftSection={<FileSpreadsheet />} onClick={saving('xlsx')}>
          Excel (XLSX)
        </Menu.Item>
        <Menu.Item leftSection={<FileText />} onClick={saving('csv')}>
          CSV
        </Menu.Item>
      </Menu.Dropdown>
    </Menu>
  );
}
