import { Button } from '@mantine/core';
import { Printer } from 'lucide-react';

export function PrintButton({ label = 'Print' }: { label?: string }) {
  return (
    <Button
      variant="default"
      leftSection={<Printer />}
      className="no-print"
      onClick={() => print()}
    >
      {label}
    </Button>
  );
}
