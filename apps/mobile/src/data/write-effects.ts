import type { AnswerOf, AnyRequest, AppEndpoints, Refusal, RequestOf } from '@food-basket/api';
import type { ReadName } from './cache';

export type WriteName = Exclude<keyof AppEndpoints, ReadName>;

/** Better words for the toast, or true when the person has been told already. */
export type Wording = string | boolean | undefined;

type Explain<Request> = (
  refusal: Refusal,
  request: Request,
  sendInstead: (request: Request) => unknown,
) => Wording;

export const consequences = new Map<
  WriteName,
  (answer: never, request: never, isOutdated: boolean) => void
>();
export const explanations = new Map<WriteName, Explain<AnyRequest>>();

/** What the phone must do once a write is known to have happened, even if that is after a restart. */
export function afterWrite<Name extends WriteName>(
  name: Name,
  consequence: (
    answer: AnswerOf<AppEndpoints[Name]>,
    request: RequestOf<AppEndpoints[Name]>,
    isOutdated: boolean,
  ) => void,
) {
  consequences.set(name, consequence);
}

/** The same for a refusal, where Retry may be pressed far from the screen that sent it. */
export function afterRefusal<Name extends WriteName>(
  name: Name,
  explain: Explain<RequestOf<AppEndpoints[Name]>>,
) {
  explanations.set(name, explain as unknown as Explain<AnyRequest>);
}
