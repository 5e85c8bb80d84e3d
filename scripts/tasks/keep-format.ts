import { mkdtempDisposableSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { readConfig } from '../../apps/server/src/config.ts';
import { seedDemo } from '../../apps/server/src/demo/seed.ts';
import { writeBackup } from '../../apps/server/src/features/backups/write-backup.ts';
import { openServices } from '../../apps/server/src/services.ts';
import manifest from '../../package.json' with { type: 'json' };
import { root } from '../setup/commands.ts';

/** Keeps the small demo co-op in this release's format, for every later release to prove it opens. */
export default async function keepFormat() {
  using folder = mkdtempDisposableSync(join(tmpdir(), 'food-basket-format-'));
  const clock = () => new Date('2027-01-06T10:00:00Z');
  const services = await openServices(readConfig({ DATA_DIR: folder.path }), clock);
  const file = join(root, `apps/server/test/formats/${manifest.version}.sqlite.gz`);
  await seedDemo(services, 'small');
  await writeBackup(services, file);
  await services.db.close();
  console.log(`Wrote ${file}`);
}
