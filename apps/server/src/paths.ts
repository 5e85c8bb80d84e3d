import { fileURLToPath } from 'node:url';

const fromHere = (path: string) => fileURLToPath(new URL(path, import.meta.url));

export const paths = {
  app: fromHere('../../mobile/dist'),
  dashboard: fromHere('../../dashboard/dist'),
  worker: fromHere('./worker/main.ts'),
};
