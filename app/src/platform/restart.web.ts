import { HOUR_MS, MINUTE_MS } from '@mens-social/core/days';

const IDLE_MS = 5 * MINUTE_MS;

/** The worker may have been replaced before this page could listen, so its copy of the page is asked, by script name. */
async function isSuperseded(): Promise<boolean> {
  const running = [...document.querySelectorAll('body script[src^="/_expo/"]')];
  const page = await (await fetch('/index.html')).text();
  return running.some((script) => !page.includes(script.getAttribute('src') ?? ''));
}

/**
 * In a browser this run is out of date once the service worker has fetched a new release. The page then reloads if he
 * has yet to touch it, or comes back to it after a while with nothing open. Otherwise the next launch is the new one.
 */
export function restartWhenOutdated(isAtRest: () => boolean): () => void {
  // Browsers give a page on plain HTTP no service worker.
  if (!('serviceWorker' in navigator)) return () => undefined;
  const workers = navigator.serviceWorker;
  const listening = new AbortController();
  const options = { signal: listening.signal, capture: true };
  let touchedAt: number | undefined;

  const look = async (): Promise<void> => {
    if (!workers.controller || !(await isSuperseded())) return;
    if (touchedAt === undefined || (Date.now() - touchedAt > IDLE_MS && isAtRest())) location.reload();
  };
  // With no connection this fails, and the next return to the app asks again.
  const fetchRelease = (): void =>
    void Promise.allSettled([workers.register('/sw.js'), workers.ready.then((worker) => worker.update())]);

  for (const event of ['pointerdown', 'keydown', 'input'])
    addEventListener(event, () => (touchedAt = Date.now()), options);
  workers.addEventListener('controllerchange', look, options);
  for (const job of [look, fetchRelease]) document.addEventListener('visibilitychange', job, options);
  const timer = setInterval(fetchRelease, HOUR_MS);
  fetchRelease();
  void look();
  return () => {
    clearInterval(timer);
    listening.abort();
  };
}
