import { Alert } from '@mantine/core';
import { CircleAlert } from 'lucide-react';

const THIS_MACHINE = /^(localhost|127\.[\d.]+|0\.0\.0\.0|\[::1?\])$/;

export function LocalLinkWarning({ url }: { url: string }) {
  if (!THIS_MACHINE.test(new URL(url).hostname)) return null;
  return (
    <Alert color="carrot" icon={<CircleAlert />} role="note" className="no-print">
      Links open only on the server’s own computer until PUBLIC_URL is set to the co-op’s address.
    </Alert>
  );
}
