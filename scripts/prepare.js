// npm runs this for `npm pack` and for an install from a git URL, which need the build, and also
// for a plain install in a checkout, which does not.
import { resolve, sep } from 'node:path';
import { fileURLToPath } from 'node:url';

const root = fileURLToPath(new URL('..', import.meta.url));
const { INIT_CWD = '', npm_command = '', _PACOTE_NO_PREPARE_: isFetchingTools } = process.env;
const isPacking = ['pack', 'publish'].includes(npm_command);
const isFromElsewhere = !(resolve(INIT_CWD) + sep).startsWith(root);

if (isFetchingTools && process.env.npm_config_global && !process.env.npm_config_install_links) {
  // npm would leave a link to its temporary clone, and then delete the clone.
  console.error('To install from a git URL, run: npm install --global --install-links URL');
  process.exit(1);
}
if (!isFetchingTools && (isPacking || isFromElsewhere)) {
  await import('./run.js');
}
