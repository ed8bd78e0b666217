export interface LinkSnapshot {
  peerCount: number;
  bpm: number;
  /** The beat at `time`. Its remainder modulo the quantum is the phase that all peers share. */
  beat: number;
  /** The moment of capture, in seconds on Link's clock, which is not the host clock. */
  time: number;
}

/** The system's permission to reach other devices on the local network. */
export interface LocalNetworkPermission {
  /** Prompts the user if the system allows it, and resolves to true unless access is denied. */
  requestAccess(): Promise<boolean>;
  /** Like `requestAccess`, but never repeats a prompt. */
  checkAccess(): Promise<boolean>;
  /** Reports each return to the foreground, before which the user may have changed the permission. */
  addForegroundListener(listener: () => void): void;
  openSystemSettings(): void;
}

/** An Ableton Link session. A quantum is the number of beats in a bar. */
export interface LinkSession {
  readonly permission: LocalNetworkPermission;
  /** Enabling adopts the tempo and phase of a session that already exists on the network. */
  setEnabled(isEnabled: boolean): void;
  /** Changes the tempo of every peer, within Link's range of 20–999 BPM. The beat is continuous. */
  setTempo(bpm: number): void;
  /** Sets the tempo and puts a bar line at `barLineTime` on Link's clock. Does nothing with peers. */
  proposeTimeline(bpm: number, barLineTime: number, quantum: number): void;
  captureSnapshot(quantum: number): LinkSnapshot;
  /** Neither kind of listener is called from inside another method. */
  addPeerCountListener(listener: (peerCount: number) => void): void;
  addTempoListener(listener: (bpm: number) => void): void;
}
