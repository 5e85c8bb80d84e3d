import { Refusal } from '@food-basket/api';
import { t } from './texts';

/** What went wrong, in the person's language. */
export const describeError = (error: unknown) =>
  t(error instanceof Refusal ? error.code : 'unreachable');
