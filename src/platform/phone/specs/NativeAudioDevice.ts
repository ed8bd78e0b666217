import { TurboModuleRegistry, type CodegenTypes, type TurboModule } from 'react-native';

export type NativeAudioStatus = {
  /** `audiobus`, `interAppAudio`, `playbackCapture` or `none`. */
  offeredProtocol: string;
  /** `audiobus`, `interAppAudio` or `none`. */
  connectedProtocol: string;
  isInHostSession: boolean;
  sampleRate: number;
  bufferFrames: number;
  canSetBufferSize: boolean;
  /** The hardware's delay after the buffer, or 0 if the system does not report it. */
  outputLatencySeconds: number;
};

export interface Spec extends TurboModule {
  getStatus(): NativeAudioStatus;
  /**
   * Offers the output to host apps and starts `onStatusChange`. The audio session must be active.
   * Later calls have no effect. An empty `audiobusApiKey` offers Inter-App Audio alone.
   */
  publishOutput(audiobusApiKey: string): void;
  setPreferredBufferFrames(frameCount: number): void;
  readonly onStatusChange: CodegenTypes.EventEmitter<NativeAudioStatus>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('AudioDevice');
