/** How a host app receives the output. An Audiobus port also serves Inter-App Audio hosts. */
type HostProtocol = 'audiobus' | 'interAppAudio';

interface DeviceBuffer {
  frameCount: number;
  sampleRate: number;
}

export interface AudioRoutingStatus {
  /** Null if only the device output is available. */
  offeredProtocol: HostProtocol | 'playbackCapture' | null;
  /** Null if no host is connected. Android does not report a playback capture. */
  connectedProtocol: HostProtocol | null;
  /** True while a host is connected, or may connect without waking the app first. */
  isInHostSession: boolean;
  /** The buffer in use, which may differ from the preferred one. */
  buffer: DeviceBuffer;
  canSetBufferSize: boolean;
}

export interface AudioRouting {
  getStatus(): AudioRoutingStatus;
  addStatusListener(listener: (status: AudioRoutingStatus) => void): void;
  /** A `frameCount` of 0 leaves the choice to the system. */
  setPreferredBufferFrames(frameCount: number): void;
}
