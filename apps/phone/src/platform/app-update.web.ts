import { create } from 'zustand';
import { useForeground } from './foreground';

const useWaiting = create<{ apply?: () => void }>(() => ({}));

export const useAppUpdate = (): (() => void) | undefined => useWaiting(({ apply }) => apply);

function switchTo(worker: ServiceWorker): void {
  // Another tab may have made the switch already.
  if (worker.state !== 'installed') return location.reload();
  navigator.serviceWorker.addEventListener('controllerchange', () => location.reload());
  worker.postMessage({ type: 'SKIP_WAITING' });
}

/**
 * A new version waits rather than taking over: the open page still needs its own screens, and may
 * hold typed text or a drive. It starts at the next launch, or when the user asks.
 */
async function keepOffline(): Promise<void> {
  const registration = await navigator.serviceWorker.register('/app/sw.js');
  if (registration.waiting && navigator.serviceWorker.controller)
    return switchTo(registration.waiting);
  function offerWhenInstalled(): void {
    const worker = registration.installing;
    if (!registration.active) return;
    worker?.addEventListener('statechange', () => {
      if (worker.state === 'installed') useWaiting.setState({ apply: () => switchTo(worker) });
    });
  }
  offerWhenInstalled();
  registration.addEventListener('updatefound', offerWhenInstalled);
  // A browser looks for updates on navigation only, and this page may stay open for days.
  useForeground.subscribe(
    (visible) => visible && void registration.update().catch(() => undefined),
  );
}

// Browsers offer service workers over HTTPS and on localhost only.
if (!__DEV__ && 'serviceWorker' in navigator) {
  keepOffline().catch((error: unknown) => console.warn('The app will not reopen offline', error));
}
