import { Button } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { Plus } from 'lucide-react';
import type { ReactNode } from 'react';

/** A page's main button, with the dialog that it opens. */
export function AddButton({
  label,
  dialog,
}: {
  label: string;
  dialog: (close: () => void) => ReactNode;
}) {
  const [isOpen, { open, close }] = useDisclosure();
  return (
    <>
      <Button leftSection={<Plus />} onClick={open}>
        {label}
      </Button>
      {isOpen && dialog(close)}
    </>
  );
}
