import { Anchor } from '@mantine/core';
import { Link } from 'react-router';
import { useRead } from '../../data/use-read.ts';
import { count } from '../../data/words.ts';
import { Problem } from '../../ui/states.tsx';

/** Shows only while some e-mail is not getting out. */
export function MailWarning() {
  const { delayed = 0, failed = 0 } =
    useRead('getMailCounts', {}, { refreshInterval: 60_000 }).data ?? {};
  if (delayed + failed === 0) return null;
  return (
    <Problem>
      {count(delayed + failed, 'e-mail')} could not be sent.{' '}
      <Anchor component={Link} to="/mail" c="inherit">
        See why
      </Anchor>
    </Problem>
  );
}
