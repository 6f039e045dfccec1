const LOOK_EVERY = 3_600_000;

/** Missing without HTTPS, and in some private windows. */
const workers: ServiceWorkerContainer | undefined = navigator.serviceWorker;

/** With all of its scripts in hand, a tab outlives the version that it came from. */
export function loadLaterScripts(): void {
  const later = document.querySelector<HTMLTemplateElement>("#later-scripts");
  if (later) document.head.append(document.importNode(later.content, true));
}

/** Has the service worker keep the server's newest version, now and while the tab is open. */
export function keepOfflineCopy(): void {
  const renew = (): void =>
    void workers
      ?.register("/service-worker.js")
      .then((registration) => registration.update())
      // No network is an everyday thing, and the next chance tries again.
      .catch(() => undefined);
  renew();
  setInterval(renew, LOOK_EVERY);
  window.addEventListener("online", renew);
  document.addEventListener("visibilitychange", () => document.hidden || renew());
}

async function copyHasOwnScripts(): Promise<boolean> {
  const own = document.querySelectorAll<HTMLScriptElement>("script[src^='/_expo/']");
  const copies = await Promise.all(Array.from(own, ({ src }) => caches.match(src)));
  return copies.every(Boolean);
}

/** Resolves once a reload would open another version than the one that this tab runs. */
export function untilNewVersion(): Promise<void> {
  return new Promise((resolve) => {
    async function compare(): Promise<void> {
      // A worker clears out the last version's files while it is still activating.
      if (workers?.controller?.state === "activated" && !(await copyHasOwnScripts())) resolve();
    }
    function watchWorker(): void {
      workers?.controller?.addEventListener("statechange", compare);
    }
    watchWorker();
    workers?.addEventListener("controllerchange", watchWorker);
    workers?.addEventListener("controllerchange", compare);
  });
}
