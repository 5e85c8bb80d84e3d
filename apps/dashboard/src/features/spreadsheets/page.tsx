import type { ImportCounts, ImportKind } from '@food-basket/api/staff';
import { SegmentedControl } from '@mantine/core';
import { useState } from 'react';
import { useSearchParams } from 'react-router';
import { Page } from '../../ui/page.tsx';
import { ChooseSource, type Source } from './choose-source.tsx';
import { Imported } from './imported.tsx';
import { Review } from './review.tsx';

const KINDS = [
  { value: 'products', label: 'Products' },
  { value: 'people', label: 'People' },
];

function Steps({
  kind,
  source,
  setSource,
}: {
  kind: ImportKind;
  source: Source | null;
  setSource: (source: Source | null) => void;
}) {
  const [counts, setCounts] = useState<ImportCounts | null>(null);
  if (counts) return <Imported kind={kind} counts={counts} onAgain={() => setCounts(null)} />;
  if (!source) return <ChooseSource kind={kind} onChosen={setSource} />;
  return (
    <Review
      kind={kind}
      source={source}
      onCancel={() => setSource(null)}
      onImported={(done) => {
        setCounts(done);
        setSource(null);
      }}
    />
  );
}

export default function ImportPage() {
  const [address, setAddress] = useSearchParams();
  const kind = address.get('kind') === 'people' ? 'people' : 'products';
  // It outlasts a change of kind, for the member list that was dropped on Products.
  const [source, setSource] = useState<Source | null>(null);
  return (
    <Page
      title="Import"
      about="Add and update from a spreadsheet. You see every change before anything is stored."
      help="spreadsheets"
      actions={
        <SegmentedControl
          aria-label="What to import"
          data={KINDS}
          value={kind}
          onChange={(value) => setAddress({ kind: value }, { replace: true })}
        />
      }
    >
      <Steps key={kind} kind={kind} source={source} setSource={setSource} />
    </Page>
  );
}
