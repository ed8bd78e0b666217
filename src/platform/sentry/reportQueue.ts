import * as v from 'valibot';
import { reportSchema, type Report } from './reportSchema';

export const MAX_REPORT_COUNT = 30;
const MAX_AGE_SECONDS = 7 * 24 * 60 * 60;

/** Storage for reports only, so that they never compete with the user's records for space. */
export interface ReportStore {
  listEntries(): Promise<[id: string, json: string][]>;
  set(id: string, json: string): Promise<void>;
  remove(id: string): Promise<void>;
}

const storedReportSchema = v.pipe(v.string(), v.parseJson(), reportSchema);

/**
 * Unsent reports, in memory and mirrored to a `ReportStore`. Errors of the store are ignored: a
 * report can still be sent from memory, and an uncaught error here would cause another report.
 */
export class ReportQueue {
  private readonly reports = new Map<string, Report>();
  private readonly loading: Promise<unknown>;

  constructor(private readonly store: ReportStore) {
    this.loading = Promise.allSettled([this.loadReports()]);
  }

  async addReport(report: Report): Promise<void> {
    this.reports.set(report.event_id, report);
    await Promise.allSettled([this.store.set(report.event_id, JSON.stringify(report))]);
    await this.removeExcessReports();
  }

  async removeReport(id: string): Promise<void> {
    this.reports.delete(id);
    await Promise.allSettled([this.store.remove(id)]);
  }

  /** Returns the reports that have not expired, newest first. */
  async listReports(): Promise<Report[]> {
    await this.removeExcessReports();
    return this.sortReports();
  }

  private async loadReports(): Promise<void> {
    for (const [id, json] of await this.store.listEntries()) {
      const result = v.safeParse(storedReportSchema, json);
      if (result.success) this.reports.set(id, result.output);
      else await this.removeReport(id);
    }
  }

  private async removeExcessReports(): Promise<void> {
    await this.loading;
    for (const report of this.sortReports().filter(isExpired)) {
      await this.removeReport(report.event_id);
    }
    for (const report of this.sortReports().slice(MAX_REPORT_COUNT)) {
      await this.removeReport(report.event_id);
    }
  }

  private sortReports(): Report[] {
    return [...this.reports.values()].sort((a, b) => b.timestamp - a.timestamp);
  }
}

/** A timestamp far in the future, left by a wrong device clock, also counts as expired. */
function isExpired({ timestamp }: Report): boolean {
  return Math.abs(Date.now() / 1000 - timestamp) > MAX_AGE_SECONDS;
}
