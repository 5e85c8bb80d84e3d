import type { Backup } from '@food-basket/api/staff';
import { Button, type ButtonProps } from '@mantine/core';
import { Download } from 'lucide-react';
import { useTransition } from 'react';
import { call } from '../../data/client.ts';
import { saveFile } from '../../data/save-file.ts';
import { showFailure } from '../../ui/toast.ts';

/** Years of baskets make a large file, and the co-op's line may be slow. */
const TIMEOUT_MS = 3_600_000;

export function DownloadButton({ backup: { name }, ...props }: { backup: Backup } & ButtonProps) {
  const [pending, start] = useTransition();
  const download = () =>
    call('downloadBackup', { params: { name } }, { timeoutMs: TIMEOUT_MS }).then(
      (file) => saveFile(name, file as Uint8Array<ArrayBuffer>),
      showFailure,
    );
  return (
    <Button
      leftSection={<Download size={16} />}
      loading={pending}
      onClick={() => start(download)}
      {...props}
    />
  );
}
