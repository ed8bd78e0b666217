import type { OfflineCache, OfflineStatus } from '../../ports/offlineCache';
import { openDownloadChannel, type DownloadReport } from './downloadChannel';

const WORKER_URL = './sw.js';
const START_UP_IDLE_MS = 3000;
const UPDATE_IDLE_MS = 500;

export function createWebOfflineCache(): OfflineCache {
  return new ServiceWorkerCache();
}

/** The page's side of web/serviceWorker. A worker finishes installing only with every file stored. */
class ServiceWorkerCache implements OfflineCache {
  private onChange: (change: Partial<OfflineStatus>) => void = () => {};
  private registration: ServiceWorkerRegistration | undefined;
  private lastReport: DownloadReport = { percent: 0, isStorageFull: false };
  private percentAtLastFailure = 0;

  start(onChange: (change: Partial<OfflineStatus>) => void): void {
    // Browsers omit this API outside a secure context.
    if (!('serviceWorker' in navigator)) return onChange({ state: 'unavailable' });
    this.onChange = onChange;
    openDownloadChannel().onmessage = ({ data }: MessageEvent<DownloadReport>) => {
      this.lastReport = data;
      this.reportStatus();
    };
    void waitForNetworkIdle(START_UP_IDLE_MS).then(async () => {
      this.resumeDownload();
      window.addEventListener('online', () => this.resumeDownload());
      onChange({ isPersistent: await navigator.storage.persisted() });
    });
  }

  resumeDownload(): void {
    // A network failure is a TypeError. A browser that refuses workers throws a DOMException.
    this.registerWorker().catch((error: Error) =>
      this.onChange({ state: error instanceof TypeError ? 'interrupted' : 'unavailable' }),
    );
  }

  requestPersistence(): void {
    void navigator.storage.persist().then((isPersistent) => this.onChange({ isPersistent }));
  }

  async activateUpdate(): Promise<boolean> {
    // Chromium postpones the activation if a request arrives while the old worker is stopping.
    await waitForNetworkIdle(UPDATE_IDLE_MS);
    const { port1, port2 } = new MessageChannel();
    this.registration?.waiting?.postMessage('activate', [port2]);
    return new Promise((resolve) => {
      // The worker replies only to refuse.
      port1.onmessage = () => resolve(false);
      navigator.serviceWorker.oncontrollerchange = () => resolve(true);
    });
  }

  restartApp(): void {
    window.location.reload();
  }

  /** A failed first installation removes the registration, so registering again resumes it. */
  private async registerWorker(): Promise<void> {
    const registration = await navigator.serviceWorker.register(WORKER_URL);
    const watchWorkers = (): void => {
      for (const worker of [registration.installing, registration.waiting]) {
        if (worker) worker.onstatechange = () => this.handleStateChange(worker);
      }
      this.reportStatus();
    };
    this.registration = registration;
    registration.onupdatefound = watchWorkers;
    watchWorkers();
  }

  private handleStateChange({ state }: ServiceWorker): void {
    // Browsers end an installation that takes minutes, so one that made progress is continued.
    if (state === 'redundant' && this.lastReport.percent > this.percentAtLastFailure) {
      this.percentAtLastFailure = this.lastReport.percent;
      this.resumeDownload();
    }
    this.reportStatus();
  }

  private reportStatus(): void {
    if (!this.registration) return;
    const { percent, isStorageFull } = this.lastReport;
    this.onChange({ state: getState(this.registration, isStorageFull), percent });
  }
}

function getState(
  { active, waiting, installing }: ServiceWorkerRegistration,
  isStorageFull: boolean,
): OfflineStatus['state'] {
  if (active) return waiting ? 'updateWaiting' : 'ready';
  if (isStorageFull) return 'storageFull';
  const worker = installing ?? waiting;
  return worker && worker.state !== 'redundant' ? 'downloading' : 'interrupted';
}

/** Resolves when the page has fetched nothing for `idleMs`. */
function waitForNetworkIdle(idleMs: number): Promise<void> {
  return new Promise((resolve) => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const observer = new PerformanceObserver(restartTimer);
    function restartTimer(): void {
      clearTimeout(timer);
      timer = setTimeout(() => {
        observer.disconnect();
        resolve();
      }, idleMs);
    }
    observer.observe({ type: 'resource' });
    restartTimer();
  });
}
