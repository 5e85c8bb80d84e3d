import { Button } from '@mantine/core';
import { DatabaseBackup } from 'lucide-react';
import type { Answer } from '../../data/client.ts';
import { useFormat } from '../../data/coop.tsx';
import { useRead } from '../../data/use-read.ts';
import { useWrite } from '../../data/use-write.ts';
import { count } from '../../data/words.ts';
import { Figure } from '../../ui/figure.tsx';
import { Page } from '../../ui/page.tsx';
import { Section } from '../../ui/section.tsx';
import { Empty, Loaded, Problem } from '../../ui/states.tsx';
import { DataTable } from '../../ui/table/data-table.tsx';
import { columns, sizeOf } from './columns.tsx';
import { DownloadButton } from './download-button.tsx';

/** A day, with room for a change of the clocks and one failed try. */
const OVERDUE_MS = 27 * 3_600_000;

export default function BackupsPage() {
  const backups = useRead('listBackups', {});
  const create = useWrite('createBackup', { done: 'Backup made' });
  return (
    <Page
      title="Backups"
      about="One file holds everything: people, baskets, orders, accounts and photos."
      help="backups"
      actions={
        <Button variant="default" loading={create.pending} onClick={() => create.run({})}>
          Back up now
        </Button>
      }
    >
      <Loaded query={backups}>{(data) => <Backups {...data} />}</Loaded>
    </Page>
  );
}

function Backups({ items, daily_kept, now }: Answer<'listBackups'>) {
  const format = useFormat();
  const [last] = items;
  const isOverdue = !last || Date.parse(now) - Date.parse(last.created_at) > OVERDUE_MS;
  return (
    <>
      {daily_kept === 0 && <Problem>The daily backup is turned off on this server.</Problem>}
      {daily_kept > 0 && isOverdue && (
        <Problem>
          No backup has been made in the last day. Tell whoever runs the server: its disk may be
          full.
        </Problem>
      )}
      {last && (
        <Section
          title="The last backup"
          about="Backups live on the server and would be lost with it. Keep a recent one somewhere else, and keep it private."
          actions={<DownloadButton backup={last}>Download the last backup</DownloadButton>}
        >
          <Figure
            label="Made on"
            value={format.instant(last.created_at)}
            note={`${sizeOf(last)}${daily_kept > 0 ? ` · The server keeps ${count(daily_kept, 'daily backup')}` : ''}`}
          />
        </Section>
      )}
      <DataTable
        name="Backups"
        rows={items}
        columns={columns}
        rowKey={(backup) => backup.name}
        empty={
          <Empty title="No backup yet" icon={DatabaseBackup}>
            Press “Back up now” to make the first.
          </Empty>
        }
      />
    </>
  );
}
