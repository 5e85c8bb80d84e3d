import { fork } from 'node:child_process';
import { join } from 'node:path';
import { createClient } from '@food-basket/api';
import { allEndpoints } from '@food-basket/api/staff';

const waiting = new Map();
let child;
let count = 0;
let isOpen = false;

function ask(method, ...args) {
  if (!child) {
    child = fork(join(__dirname, 'coop-process.mjs'), { execArgv: [] });
    child.on('exit', () => {
      child = undefined;
      for (const settle of waiting.values()) settle({ error: 'The server’s process has ended' });
    });
    child.on('message', ({ id, ...answer }) => waiting.get(id)(answer));
  }
  return new Promise((resolve, reject) => {
    waiting.set(++count, ({ result, error }) =>
      error ? reject(new Error(error)) : resolve(result),
    );
    child.send({ id: count, method, args });
  });
}

/** The server's own test kit, with every method asynchronous. It is closed after the test. */
export async function startCoop(options = {}) {
  const { methods, staff, ...coop } = await ask('open', options);
  isOpen = true;
  // By another name than the app uses, so that the phone's network faults leave these calls alone.
  const baseUrl = coop.url.replace('http://', 'HTTP://');
  const withClient = (person) =>
    person?.token
      ? { ...person, call: createClient(allEndpoints, { baseUrl, token: person.token }) }
      : person;
  for (const method of methods)
    coop[method] = async (...args) => withClient(await ask(method, ...args));
  return { ...coop, staff: withClient(staff) };
}

afterEach(async () => {
  if (isOpen) await ask('close');
  isOpen = false;
});
afterAll(() => child?.disconnect());
