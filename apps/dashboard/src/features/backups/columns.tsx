import type { Backup } from '@food-basket/api/staff';
import type { Column } from '../../ui/table/column.ts';
import { DownloadButton } from './download-button.tsx';

const KINDS: Record<Backup['kind'], string> = {
  daily: 'Daily',
  manual: 'On request',
  'before-upgrade': 'Before an upgrade',
  'before-restore': 'Before a restore',
};

export function sizeOf({ size_bytes }: Backup) {
  return size_bytes < 1e6
    ? `${Math.ceil(size_bytes / 1e3)} kB`
    : `${(size_bytes / 1e6).toFixed(1)} MB`;
}

export const columns: Column<Backup>[] = [
  { header: 'Made', value: (backup) => backup.created_at, kind: 'instant' },
  { header: 'Kind', value: (backup) => KINDS[backup.kind] },
  {
    header: 'Size',
    value: (backup) => backup.size_bytes,
    kind: 'number',
    cell: sizeOf,
    width: 120,
  },
  {
    header: 'Download',
    width: 170,
    cell: (backup) => (
      <DownloadButton backup={backup} variant="default" size="xs">
        Download
      </DownloadButton>
    ),
  },
];
