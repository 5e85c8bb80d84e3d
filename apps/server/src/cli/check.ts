import { Command } from 'commander';
import { checkBooks } from '../features/books/checks.ts';
import { withExistingData } from './with-services.ts';

const SHOWN = 20;

export const checkCommand = new Command('check')
  .description('verify the books; changes nothing')
  .action(async () => {
    const results = await withExistingData(({ db }) => checkBooks(db.reader));
    for (const { name, faults } of results) {
      console.log(`${name}: ${faults.length === 0 ? 'ok' : `${faults.length} wrong`}`);
    }
    const shown = results.flatMap(({ faults }) => faults.slice(0, SHOWN));
    if (shown.length > 0) throw new Error(['The books do not add up.', ...shown].join('\n'));
  });
