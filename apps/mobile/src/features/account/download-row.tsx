import Download from 'lucide-react-native/icons/download';
import { call, Discarded } from '@/data/call';
import { describeError } from '@/data/errors';
import { useRequest } from '@/data/use-request';
import { shareFile } from '@/device/share-file';
import { MenuRow } from '@/ui/menu-row';
import { showError } from '@/ui/toast';
import { useTexts } from './texts';

export function DownloadRow() {
  const t = useTexts();
  const { run, busy } = useRequest();

  const download = () =>
    run(() =>
      call('getMyData').then(
        (data) =>
          shareFile('my-data.json', 'application/json', JSON.stringify(data, null, 2)).catch(() =>
            showError(t('downloadFailed')),
          ),
        (error) => error instanceof Discarded || showError(describeError(error), download),
      ),
    );

  return (
    <MenuRow
      icon={Download}
      label={t('download')}
      detail={t(busy ? 'downloading' : 'downloadDetail')}
      onPress={download}
    />
  );
}
