import { check, createClient, Refusal } from '@food-basket/api';
import { allEndpoints } from '@food-basket/api/staff';

/** The real typed client, which here also fails when an answer does not match its schema. */
export function checkedClient(baseUrl, token?, language?) {
  const client = createClient(allEndpoints, { baseUrl, token, language });
  return (async (name, request, options) => {
    const answer = await client(name, request, { timeoutMs: 100_000, ...options });
    const { fields } = check(allEndpoints[name].answer, answer);
    if (fields) throw new Error(`${name} broke its contract: ${JSON.stringify(fields)}`);
    return answer;
  }) as typeof client;
}

/** The body and status of the refusal that a call must end in. */
export async function refusal(call) {
  const outcome = await call.catch((error) => error);
  if (outcome instanceof Refusal) return { status: outcome.status, ...outcome.body };
  throw new Error(`Expected a refusal, but got ${JSON.stringify(outcome)}`, { cause: outcome });
}
