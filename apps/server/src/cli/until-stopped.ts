/** Resolves on Ctrl-C or SIGTERM. npm passes a signal on, so a second one must not cut the stop short. */
export function untilStopped(): Promise<unknown> {
  return new Promise((resolve) => {
    for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, resolve);
  });
}
