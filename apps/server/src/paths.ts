import { fileURLToPath } from 'node:url';

const fromHere = (path: string) => fileURLToPath(new URL(path, import.meta.url));

// In the package this file is part of a bundle in dist/, with everything else beside it.
const isBundled = import.meta.url.endsWith('.js');

export const paths = {
  app: fromHere(isBundled ? './app' : '../../mobile/dist'),
  dashboard: fromHere(isBundled ? './dashboard' : '../../dashboard/dist'),
  worker: fromHere(isBundled ? './worker.js' : './worker/main.ts'),
};
