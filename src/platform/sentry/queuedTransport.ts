import {
  createEnvelope,
  parseRetryAfterHeader,
  serializeEnvelope,
  type Envelope,
  type Transport,
  type TransportMakeRequestResponse,
} from '@sentry/core';
import { ReportQueue, type ReportStore } from './reportQueue';
import type { Report } from './reportSchema';
import { scrubEvent } from './scrubEvent';

/** Bounds the work that an error in every scheduler tick can cause. */
export const MAX_REPORTS_PER_LAUNCH = 50;
const REQUEST_TIMEOUT_MS = 15_000;
const FIRST_RETRY_DELAY_MS = 30_000;
const MAX_RETRY_DELAY_MS = 3_600_000;
const TOO_MANY_REQUESTS = 429;

/**
 * The only path to Sentry. It scrubs and stores an event before it sends it, and keeps it until the
 * server accepts it. The SDK's offline transport stores an event only after a request has failed,
 * which is too late in a fatal error, and it discards an event that the server refuses.
 */
export class QueuedTransport implements Transport {
  private readonly queue: ReportQueue;
  private sending: Promise<void> = Promise.resolve();
  private isPassPending = false;
  private retryTimer?: ReturnType<typeof setTimeout>;
  private retryDelayMs = FIRST_RETRY_DELAY_MS;
  private rateLimitEndMs = 0;
  private reportCount = 0;

  constructor(
    private readonly url: string,
    store: ReportStore,
  ) {
    this.queue = new ReportQueue(store);
    void this.flush();
  }

  /** Resolves once the events are stored. Sessions, logs and attachments are discarded. */
  async send([, items]: Envelope): Promise<TransportMakeRequestResponse> {
    for (const [{ type }, payload] of items) {
      const report = type === 'event' ? scrubEvent(payload) : null;
      if (!report || this.reportCount >= MAX_REPORTS_PER_LAUNCH) continue;
      this.reportCount++;
      await this.queue.addReport(report);
      void this.flush();
    }
    return {};
  }

  /** Tries each queued report once. Resolves to false if that takes longer than `timeoutMs`. */
  flush(timeoutMs?: number): Promise<boolean> {
    // Passes run in sequence, and one that has not started yet serves every caller.
    if (!this.isPassPending) this.sending = this.sending.then(() => this.sendReports());
    this.isPassPending = true;
    return new Promise((resolve) => {
      const timer = timeoutMs ? setTimeout(() => resolve(false), timeoutMs) : undefined;
      void this.sending.then(() => {
        if (timer) clearTimeout(timer);
        resolve(true);
      });
    });
  }

  /** Continues after a failure, so that a report that is always refused blocks no other. */
  private async sendReports(): Promise<void> {
    this.isPassPending = false;
    if (this.retryTimer) clearTimeout(this.retryTimer);
    for (const report of await this.queue.listReports()) {
      if (Date.now() < this.rateLimitEndMs) break;
      const response = await this.postReport(report);
      if (response?.ok) await this.queue.removeReport(report.event_id);
      if (response?.status === TOO_MANY_REQUESTS) {
        const retryAfter = response.headers.get('Retry-After') ?? '';
        this.rateLimitEndMs = Date.now() + parseRetryAfterHeader(retryAfter);
      }
    }

    if ((await this.queue.listReports()).length === 0) {
      this.retryDelayMs = FIRST_RETRY_DELAY_MS;
    } else {
      this.retryTimer = setTimeout(() => void this.flush(), this.retryDelayMs);
      this.retryDelayMs = Math.min(this.retryDelayMs * 2, MAX_RETRY_DELAY_MS);
    }
  }

  /** Resolves to null after a network error or a timeout. */
  private async postReport(report: Report): Promise<Response | null> {
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
    try {
      const body = serializeReport(report);
      return await fetch(this.url, { method: 'POST', body, signal: controller.signal });
    } catch {
      return null;
    } finally {
      clearTimeout(timer);
    }
  }
}

function serializeReport(report: Report): string {
  // Without this setting, Sentry stores the sender's IP address with a JavaScript event.
  const event = {
    ...report,
    sdk: report.sdk && { ...report.sdk, settings: { infer_ip: 'never' } },
  };
  const headers = { event_id: report.event_id, sent_at: new Date().toISOString() };
  // The result is binary only if an item is.
  return serializeEnvelope(
    createEnvelope(headers, [[{ type: 'event' }, event]] as Envelope[1]),
  ) as string;
}
