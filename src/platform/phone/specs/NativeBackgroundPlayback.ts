import { TurboModuleRegistry, type CodegenTypes, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  /** Starts the foreground service, unless it is running. Android refuses this in the background. */
  startService(): void;
  stopService(): void;
  startTicker(tickerId: number, intervalMs: number): void;
  stopTicker(tickerId: number): void;
  /** The payload is the `tickerId`. */
  readonly onTick: CodegenTypes.EventEmitter<number>;
  /** Stop in the notification, or removal of the app from the recent apps. */
  readonly onStopRequest: CodegenTypes.EventEmitter<void>;
  /** A call or the removal of headphones, while the service runs. */
  readonly onInterruption: CodegenTypes.EventEmitter<void>;
}

/** Android only. On iOS this is null, and a running audio engine keeps the app and its timers alive. */
export default TurboModuleRegistry.get<Spec>('BackgroundPlayback');
