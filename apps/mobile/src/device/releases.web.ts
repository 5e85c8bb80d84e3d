import { onResume } from './app-events';

const CHECK_EVERY_MS = 3_600_000;
const QUIET_MS = 3000;

/** What is in a field or a sheet is not stored, so a reload would lose it. */
const isFillingIn = () =>
  document.querySelector('[aria-modal=true]') !== null ||
  [...document.querySelectorAll('input')].some(
    (input) => input.value && input.role !== 'searchbox',
  );

/** Keeps the app for use with no network, and moves to a new release at the first quiet moment. */
export function followReleases(isSending: () => boolean) {
  // A page on plain HTTP has none.
  const workers: ServiceWorkerContainer | undefined = navigator.serviceWorker;
  if (!workers || __DEV__) return;

  let lastTouch = 0;
  for (const event of ['pointerdown', 'keydown', 'wheel']) {
    addEventListener(
      event,
      () => {
        lastTouch = performance.now();
      },
      { capture: true, passive: true },
    );
  }
  function reloadWhenQuiet() {
    if (isSending() || isFillingIn() || performance.now() - lastTouch < QUIET_MS)
      setTimeout(reloadWhenQuiet, 1000);
    else location.reload();
  }

  let installed = workers.controller !== null;
  workers.addEventListener('controllerchange', () => {
    if (installed) reloadWhenQuiet();
    installed = true;
  });

  // With no network this fails, and the release that is kept goes on working.
  const check = () =>
    workers
      .register('/app/service-worker.js')
      .then((registration) => registration.update())
      .catch(() => {});
  check();
  onResume(check);
  setInterval(check, CHECK_EVERY_MS);
}
