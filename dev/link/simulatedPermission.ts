import type { LocalNetworkPermission } from '../../src/ports/linkSession';

/** A local-network permission that the dev panel or a test sets. */
export class SimulatedPermission implements LocalNetworkPermission {
  private isGranted = true;
  private readonly foregroundListeners: (() => void)[] = [];

  async requestAccess(): Promise<boolean> {
    return this.isGranted;
  }

  async checkAccess(): Promise<boolean> {
    return this.isGranted;
  }

  addForegroundListener(listener: () => void): void {
    this.foregroundListeners.push(listener);
  }

  openSystemSettings(): void {
    window.alert('A phone opens its system settings here. Use the Stand-ins panel instead.');
  }

  /** Acts as a user who changes the permission in system settings and returns to the app. */
  setGranted(isGranted: boolean): void {
    this.isGranted = isGranted;
    for (const listener of this.foregroundListeners) listener();
  }
}
