/** Keeps the platform from dimming the screen or suspending the app while it is in use. */
export interface PlaybackSession {
  setScreenAwake(isAwake: boolean): void;
  /** While false, the app releases the audio device in the background. */
  setBackgroundAudioEnabled?(isEnabled: boolean): void;
  /** Reports Stop in the system's media controls. */
  addStopListener?(listener: () => void): void;
}
