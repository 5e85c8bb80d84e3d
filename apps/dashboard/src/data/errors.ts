import { Refusal, Unreachable } from '@food-basket/api';

/** A whole sentence for whatever went wrong. */
export function messageOf(error: unknown): string {
  if (error instanceof Unreachable) return "Can't reach the server. Check your connection.";
  if (error instanceof Refusal && error.code === 'unauthorized')
    return 'Your session had ended. Try again.';
  const message = error instanceof Error ? error.message : String(error);
  return /[.?]$/.test(message) ? message : `${message}.`;
}

/** Whether the server said no, as opposed to not answering or failing on the way. */
export function isRefusal(error: unknown): error is Refusal {
  return error instanceof Refusal && error.status < 500;
}
