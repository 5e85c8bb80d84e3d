import type { ImportProgress as Progressed } from '@food-basket/api/staff';
import { Progress, Stack, Text } from '@mantine/core';
import { useInterval } from '@mantine/hooks';
import { useState } from 'react';
import { call } from '../../data/client.ts';

const STEPS = {
  reading: 'Reading the file',
  checking: 'Checking the rows',
  storing: 'Storing',
  baskets: 'Making baskets',
};

/** Mount it while a preview or an import is under way. */
export function ImportProgress() {
  const [{ step, percent }, setProgress] = useState<Progressed>({ step: 'reading', percent: 0 });
  // The import's own request reports a failure.
  const ask = () =>
    call('getImportProgress', {}).then(
      ({ progress }) => progress && setProgress(progress),
      () => {},
    );
  useInterval(ask, 400, { autoInvoke: true });
  return (
    <Stack gap={4} role="status">
      <Text c="dimmed">
        {STEPS[step]}… {percent > 0 && `${percent}%`}
      </Text>
      <Progress aria-label={STEPS[step]} value={Math.max(percent, 8)} animated />
    </Stack>
  );
}
