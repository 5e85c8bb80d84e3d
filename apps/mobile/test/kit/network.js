import { runInThisContext } from 'node:vm';
import { phone } from './phone';

// The preset's are stubs.
const node = runInThisContext('globalThis');
for (const name of ['Headers', 'Request', 'Response', 'AbortController', 'AbortSignal']) {
  globalThis[name] = node[name];
}

const failure = () => Promise.reject(new TypeError('Network request failed'));

globalThis.fetch = async (url, init) => {
  if (url.startsWith('HTTP://')) return node.fetch(url, init);
  const { run } = phone;
  const line = `${init.method} ${new node.URL(url).pathname}`;
  phone.requests.push({ line, headers: init.headers });
  const index = phone.faults.findIndex((fault) => fault.line === line);
  const [fault] = index < 0 ? [] : phone.faults.splice(index, 1);
  const send = () => (phone.online ? node.fetch(url, init) : failure());
  return (fault ? fault.handle(send) : send()).finally(
    () => run === phone.run || new Promise(() => {}),
  );
};

export function setOnline(online) {
  phone.online = online;
  for (const listener of phone.listeners.network) listener({ isConnected: online });
}

/** The next such request does not reach the server, unless the returned function is called. */
export function loseRequest(line) {
  let deliver;
  function handle(send) {
    deliver = send;
    return failure();
  }
  phone.faults.push({ line, handle });
  return () => deliver();
}

/** The server acts on the next such request, and then the phone loses its network. */
export function loseAnswer(line) {
  async function handle(send) {
    await send();
    phone.online = false;
    return failure();
  }
  phone.faults.push({ line, handle });
}

/**
 * The answer to the next such request waits until the returned function is called.
 * Its `answered` says when the server has given that answer.
 */
export function holdAnswer(line) {
  const [given, released] = [Promise.withResolvers(), Promise.withResolvers()];
  function hold() {
    given.resolve();
    return released.promise;
  }
  phone.faults.push({ line, handle: (send) => send().finally(hold) });
  return Object.assign(() => released.resolve(), { answered: given.promise });
}

/** Changes the world at the moment of the next such request, so that no read meets it first. */
export const beforeRequest = (line, change) =>
  phone.faults.push({ line, handle: (send) => change().then(send) });

export const requestsTo = (line) => phone.requests.filter((request) => request.line === line);
