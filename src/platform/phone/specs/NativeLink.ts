import { TurboModuleRegistry, type CodegenTypes, type TurboModule } from 'react-native';

export type Snapshot = {
  peerCount: CodegenTypes.Int32;
  bpm: number;
  beat: number;
  time: number;
};

/** Implemented in native/link. Every method is synchronous. See `LinkSession` for their contracts. */
export interface Spec extends TurboModule {
  setEnabled(isEnabled: boolean): void;
  setTempo(bpm: number): void;
  proposeTimeline(bpm: number, barLineTime: number, quantum: number): void;
  captureSnapshot(quantum: number): Snapshot;
  readonly onPeerCountChange: CodegenTypes.EventEmitter<number>;
  readonly onTempoChange: CodegenTypes.EventEmitter<number>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('Link');
