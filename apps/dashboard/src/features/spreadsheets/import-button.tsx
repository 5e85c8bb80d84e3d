import type { ImportKind } from '@food-basket/api/staff';
import { Button } from '@mantine/core';
import { Upload } from 'lucide-react';
import { Link } from 'react-router';

export function ImportButton({ kind }: { kind: ImportKind }) {
  return (
    <Button component={Link} to={`/import?kind=${kind}`} variant="default" leftSection={<Upload />}>
      Import
    </Button>
  );
}
