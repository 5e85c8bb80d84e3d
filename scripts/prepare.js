// npm runs this for `npm pack` and for an install from a git URL, which need the build, and also
// for a plain install in a checkout, which does not.
import { resolve, sep } from 'node:path';
import { fileURLToPath } from 'node:url';

const root = fileURLToPath(new URL('..', import.meta.url));
const { INIT_CWD = '', npm_command = '', _PACOTE_NO_PREPARE_: isFetchingTools } = process.env;
const isPacking = ['pack', 'publish'].includes(npm_command);
const isFromElsewhere = !(resolve(INIT_CWD) + sep).startsWith(root);

if (!isFetchingTools && (isPacking || isFromElsewhere)) {
  await import('./run.js');
}
