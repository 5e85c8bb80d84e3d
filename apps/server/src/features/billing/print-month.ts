import type { Language } from '@food-basket/rules';
import { read } from '../../context.ts';
import type { Services } from '../../services.ts';
import { statementPage } from './statement-page.ts';
import { readStatements } from './statements.ts';

interface Wanted {
  month: string;
  person_id?: string | undefined;
  /** For readers whose own is unknown. */
  language?: Language | undefined;
}

export async function printMonth(
  services: Services,
  { language = 'en', ...filter }: Wanted,
): Promise<string> {
  return statementPage(
    await read(services, (context) =>
      readStatements(context, filter, (chosen) => chosen ?? language),
    ),
  );
}
